import type { Page } from '@playwright/test';
import path from 'node:path';

import { HOLD_DURATION_MS } from '@/config/limits';
import { SAMPLE_SMS } from '@/dev/runtime/sample-data';

import { SCENARIOS } from '../scenarios';
import { test } from '../support/fixtures';
import { enlargeFonts } from '../support/font-scale';
import { startTouch } from '../support/gestures';
import { waitForStableLayout } from '../support/layout';
import type { PhoneDriver } from '../support/phone-driver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Projects that also capture German, whose words are the longest. */
const GERMAN_PROJECTS = ['light', 'small'];

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${fileName}.png`),
    style: '.simulator-button { visibility: hidden }',
  });
}

/** Scrolls the app's scroll views to one edge. Resolves with true if any of them moved. */
function scrollToEdge(page: Page, edge: 'start' | 'end'): Promise<boolean> {
  return page.evaluate((isEnd) => {
    const scrollViews = [...document.querySelectorAll('.window:not([inert]) div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    const offsets = scrollViews.map((element) => element.scrollTop);
    for (const element of scrollViews) element.scrollTop = isEnd ? element.scrollHeight : 0;
    return scrollViews.some((element, index) => element.scrollTop !== offsets[index]);
  }, edge === 'end');
}

async function captureVariants(phone: PhoneDriver, stateName: string): Promise<void> {
  const { page } = phone;

  async function captureVariant(suffix: string): Promise<void> {
    await waitForStableLayout(page);
    await saveScreenshot(page, stateName + suffix);
  }

  await waitForStableLayout(page);
  await scrollToEdge(page, 'start');
  await captureVariant('');
  if (GERMAN_PROJECTS.includes(test.info().project.name)) {
    await phone.setConditions({ locale: { languageTags: ['de-DE'] } });
    await captureVariant('.german');
    await phone.setConditions({ locale: { languageTags: ['en-GB'] } });
  }
  if (await scrollToEdge(page, 'end')) {
    await captureVariant('.scrolled');
    await scrollToEdge(page, 'start');
  }
}

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ page, phone, app }, { project }) => {
    if (project.name === 'large-font') await enlargeFonts(page);
    await runScenario({ phone, app, capture: (stateName) => captureVariants(phone, stateName) });
  });
}

test('hold in progress', { tag: '@themes-only' }, async ({ page, phone, app }) => {
  await phone.openApp('samples');
  await app.raiseAlarm(SAMPLE_SMS.body);
  await startTouch(app.holdTarget);
  await page.waitForTimeout(HOLD_DURATION_MS / 3);
  await saveScreenshot(page, 'alarm-holding');
});

test('simulator', { tag: '@themes-only' }, async ({ page, phone }) => {
  await phone.openApp('samples');
  await phone.setConditions({ isLocked: true, permissions: { full_screen_intent: 'denied' } });
  await phone.receiveSms(SAMPLE_SMS.sender, SAMPLE_SMS.body);
  await phone.notifications.getByText(SAMPLE_SMS.body).waitFor();
  await captureVariants(phone, 'simulator-lock-screen');
  await phone.setConditions({ isLocked: false, permissions: { full_screen_intent: 'granted' } });
  await captureVariants(phone, 'simulator-heads-up');
  await phone.notifications.getByRole('button', { name: 'Hide' }).tap();
  await page.setViewportSize({ width: 1440, height: 900 });
  await captureVariants(phone, 'simulator-wide');
});
