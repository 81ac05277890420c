import type { Locator, Page } from '@playwright/test';

import { HOLD_DURATION_MS } from '@/config/limits';

import { waitForStableLayout } from './layout';

const SWIPE_DISTANCE_PX = 160;
const SWIPE_STEP_COUNT = 8;
const FLING_TIMEOUT_MS = 200;

/** Touches the centre of `target`. A mouse drag would also fire the `onPress` of a row. */
export async function startTouch(target: Locator) {
  // A trial tap waits until the target is visible, stable and not covered.
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (box === null) throw new Error('startTouch requires a visible target');
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });

  return {
    page,
    async moveTo(offsetX: number): Promise<void> {
      const touchPoints = [{ x: origin.x + offsetX, y: origin.y }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    },
    async release(): Promise<void> {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/** Uses the page's own timers, so a slow machine cannot end a hold before the app times it. */
function waitInPage(page: Page, durationMs: number): Promise<void> {
  return page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    durationMs,
  );
}

export async function holdButton(button: Locator, durationMs = HOLD_DURATION_MS + 250) {
  const { page, release } = await startTouch(button);
  await waitInPage(page, durationMs);
  await release();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const { page, moveTo, release } = await startTouch(row);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await moveTo((-SWIPE_DISTANCE_PX * step) / SWIPE_STEP_COUNT);
  }
  // A release in motion starts a fling, and Chromium drops the tap that interrupts a fling.
  await waitInPage(page, FLING_TIMEOUT_MS);
  await release();
  await waitForStableLayout(page);
}
