import { expect, type Locator } from '@playwright/test';

import { RESULT_DURATION_MS } from '@/config/limits';
import { PLANT_SOURCE, SOURCE_NUMBER } from '@/test/support/plant-source';
import type { SourceValues } from '@/types/source';

import { holdButton } from './gestures';
import { waitForStableLayout } from './layout';
import type { PhoneDriver } from './phone-driver';

type Name = string | RegExp;

/** Playwright's own check spans two frames, so it can tap the wrong row of an opening sheet. */
async function tapWhenStable(target: Locator): Promise<void> {
  await target.waitFor();
  await waitForStableLayout(target.page());
  await target.tap();
}

/** Finds and operates the app's controls by role and name, as TalkBack does. */
export function createAppActions(phone: PhoneDriver) {
  const { app, alarmScreen } = phone;
  const holdTarget = alarmScreen.getByRole('button', { name: /^Acknowledge/ });

  function getButton(name: Name): Locator {
    return app.getByRole('button', { name, exact: true });
  }

  async function openTab(name: 'Alarms' | 'Sources' | 'Settings'): Promise<void> {
    await app.getByRole('tab', { name }).tap();
  }

  async function dismissAlarmScreen(): Promise<void> {
    await alarmScreen.getByText('Dismiss screen').tap();
    await expect(alarmScreen).toBeHidden();
  }

  async function raiseAlarm(body: string, sender = SOURCE_NUMBER): Promise<void> {
    await phone.receiveSms(sender, body);
    await expect(holdTarget).toBeVisible();
  }

  return {
    holdTarget,
    getButton,
    openTab,
    raiseAlarm,
    dismissAlarmScreen,

    getText: (text: Name) => app.getByText(text, { exact: true }).filter({ visible: true }),
    getField: (name: Name) => app.getByRole('textbox', { name, exact: true }),
    /** A row's name is "<label>, <status>, <time>, <body>, <sender>". */
    getAlarmRows: (status = '') => getButton(new RegExp(`^[^,]+, ${status}[^,]*, \\d\\d:\\d\\d, `)),
    press: (name: Name) => getButton(name).tap(),
    pressInSheet: (name: Name) =>
      tapWhenStable(app.getByRole('dialog').getByRole('button', { name })),
    selectOption: (name: Name) => tapWhenStable(app.getByRole('radio', { name })),
    toggleSwitch: (name: Name) => app.getByRole('switch', { name, exact: true }).tap(),

    /** Opens an empty app that has `PLANT_SOURCE` with `values`. */
    async openWithSource(values: Partial<SourceValues> = {}): Promise<void> {
      await phone.openApp('empty');
      await phone.addSource(values);
    },

    async openSourceEditor(label: string): Promise<void> {
      await openTab('Sources');
      await getButton(new RegExp(label)).getByText(label).tap();
    },

    async fillNewSource(label: string, phoneNumber: string): Promise<void> {
      await openTab('Sources');
      await getButton(/^Add (source|your first number)$/).tap();
      await app.getByRole('textbox', { name: 'Label' }).fill(label);
      await app.getByRole('textbox', { name: 'Phone number' }).fill(phoneNumber);
    },

    /** Holds the button of the only sounding alarm, and waits until the screen has closed. */
    async acknowledgeAlarm(): Promise<void> {
      await holdButton(holdTarget);
      await expect(alarmScreen.getByText(/^Acknowledged/)).toBeVisible();
      await phone.skipTime(RESULT_DURATION_MS);
      await expect(alarmScreen).toBeHidden();
    },

    /** Leaves one Not acknowledged alarm of `PLANT_SOURCE` in the list. */
    async missAlarm(body: string): Promise<void> {
      await raiseAlarm(body);
      await dismissAlarmScreen();
      await phone.skipTime(PLANT_SOURCE.durationSec * 1000);
    },

    expectPlayback: () => expect.poll(() => phone.getState('playback')),
    expectSentBodies: () =>
      expect.poll(async () => (await phone.getState('sentSms')).map(({ body }) => body)),
  };
}

export type AppActions = ReturnType<typeof createAppActions>;
