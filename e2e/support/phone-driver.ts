import type { Page } from '@playwright/test';

import type { PhoneConditionChanges, PhoneState } from '@/dev/fakes/phone-state';
import type { DataSet } from '@/dev/runtime/launch-options';
import type {} from '@/dev/runtime/start-preview';
import { PLANT_SOURCE } from '@/test/support/plant-source';
import type { SourceValues } from '@/types/source';

/** 03:12 in the browser's time zone, which the Playwright configuration sets to UTC. */
const START_TIME = Date.UTC(2027, 0, 11, 3, 12);

export type PhoneDriver = ReturnType<typeof createPhoneDriver>;

/** Operates the simulated phone around the app. */
export function createPhoneDriver(page: Page) {
  async function waitForStart(): Promise<void> {
    await page.waitForFunction(() =>
      window.simulator?.appProcess
        .getServices()
        .store.getState()
        .status.match(/ready|failed/),
    );
  }

  return {
    page,
    app: page.getByTestId('main-root'),
    alarmScreen: page.getByTestId('alarm-root'),
    notifications: page.getByRole('region', { name: 'Notifications' }),
    waitForStart,

    async openApp(dataSet: DataSet): Promise<void> {
      // Disconnects fast refresh, so that a file edit cannot reload the page during a test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.goto(`/?data=${dataSet}&time=${START_TIME}`);
      await waitForStart();
    },

    async reloadApp(): Promise<void> {
      await page.reload();
      await waitForStart();
    },

    async receiveSms(sender: string, body: string): Promise<void> {
      await page.evaluate((sms) => void window.simulator.phone.receiveSms(sms), { sender, body });
    },

    setConditions(changes: PhoneConditionChanges): Promise<void> {
      return page.evaluate((values) => window.simulator.phone.setConditions(values), changes);
    },

    getState<Field extends keyof PhoneState>(field: Field): Promise<PhoneState[Field]> {
      return page.evaluate((name) => window.simulator.phone.store.getState()[name as Field], field);
    },

    skipTime(durationMs: number): Promise<void> {
      return page.evaluate((value) => window.simulator.skipTime(value), durationMs);
    },

    setTimePaused(isPaused: boolean): Promise<void> {
      return page.evaluate((value) => window.simulator.setTimePaused(value), isPaused);
    },

    /** Saves `PLANT_SOURCE` with `values`, without the editor. */
    async addSource(values: Partial<SourceValues> = {}): Promise<void> {
      await page.evaluate(
        (source) => window.simulator.appProcess.getServices().sources.saveSource(null, source),
        { ...PLANT_SOURCE, ...values },
      );
    },
  };
}
