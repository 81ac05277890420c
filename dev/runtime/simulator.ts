import { millisecondsInMinute } from 'date-fns/constants';

import { localization } from '@/device/localization';

import { createAppProcess } from './app-process';
import { openDatabase } from './database';
import { type DataSet, relaunchPreview, takeLaunchOptions } from './launch-options';
import { addPickerDialogs } from './pickers';
import { createRealTimeClock } from './real-time-clock';
import { loadSavedState, persistPhone } from './saved-state';
import { seedDatabase } from './seed-database';
import { createFakePhone } from '../fakes/fake-phone';
import type { SmsInput } from '../fakes/fake-sms-receiver';
import { createPermissionStates } from '../fakes/phone-state';

export const FLOOD_SMS_COUNT = 1000;

export type Simulator = Awaited<ReturnType<typeof createSimulator>>;

/** Restores the saved phone or sets up a new one, then opens the app on it. */
export async function createSimulator() {
  const { dataSet, startTime } = takeLaunchOptions();
  const savedState = loadSavedState();
  const database = await openDatabase({ isErased: savedState === null });
  if (savedState === null) await seedDatabase(database, dataSet, startTime);

  const time = savedState ? Date.now() + savedState.timeOffsetMs : startTime;
  const { clock, ...timeControls } = createRealTimeClock(time, database.isBusy);
  const { phone, pickerStore } = addPickerDialogs(
    createFakePhone({ clock, createId: () => crypto.randomUUID() }),
  );
  phone.store.setState(
    savedState?.phoneState ?? {
      locale: localization.getLocale(),
      permissions: createPermissionStates(dataSet === 'first_run' ? 'denied' : 'granted'),
      // The app writes the filter at start, so an SMS that arrives sooner must not be dropped.
      senderFilterEntries: null,
    },
  );
  const discardPhone = persistPhone(phone);
  const appProcess = createAppProcess(phone, database.driver);
  appProcess.openApp();

  /** Delivers `FLOOD_SMS_COUNT` numbered copies of the SMS over one minute. */
  function startFlood({ sender, body }: SmsInput): void {
    const intervalMs = millisecondsInMinute / FLOOD_SMS_COUNT;
    for (let index = 0; index < FLOOD_SMS_COUNT; index += 1) {
      const sms = { sender, body: `${body} (${index + 1})` };
      clock.startTimer(() => phone.receiveSms(sms), index * intervalMs);
    }
  }

  function resetPhone(newDataSet: DataSet): void {
    discardPhone();
    relaunchPreview(newDataSet);
  }

  return { phone, clock, appProcess, pickerStore, startFlood, resetPhone, ...timeControls };
}
