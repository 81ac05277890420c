import type { Locator } from '@playwright/test';

import { HOLD_DURATION_MS } from '@/config/limits';

const SWIPE_DISTANCE_PX = 160;
const SWIPE_STEP_COUNT = 8;

/** Touches the centre of `target`. A mouse drag would also fire the `onPress` of a row. */
export async function startTouch(target: Locator) {
  // A trial tap waits until the target is visible, stable and not covered.
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (box === null) throw new Error('startTouch requires a visible target');
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });

  return {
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

/** The release is timed by the page, so a slow machine cannot end the hold early. */
export async function holdButton(button: Locator, durationMs = HOLD_DURATION_MS + 250) {
  const touch = await startTouch(button);
  await button
    .page()
    .evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), durationMs);
  await touch.release();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const touch = await startTouch(row);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await touch.moveTo((-SWIPE_DISTANCE_PX * step) / SWIPE_STEP_COUNT);
  }
  await touch.release();
}
