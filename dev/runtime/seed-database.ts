import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { createAppProcess } from './app-process';
import type { Database } from './database';
import type { DataSet } from './launch-options';
import { createSettlingClock } from './real-time-clock';
import { SAMPLE_HISTORY, SAMPLE_SOURCES } from './sample-data';
import { createFakePhone } from '../fakes/fake-phone';

const RESPONSE_DELAY_MS = 19_000;

/** Replays the samples through the real services, on a temporary phone that starts in the past. */
export async function seedDatabase(database: Database, dataSet: DataSet, endTime: number) {
  if (dataSet === 'first_run') return;
  const clock = createSettlingClock(endTime - millisecondsInWeek, database.isBusy);
  const phone = createFakePhone({ clock, createId: () => crypto.randomUUID() });
  const services = createAppProcess(phone, database.driver).getServices();
  await services.start();
  await services.settings.completeOnboarding();
  if (dataSet === 'empty') return;

  for (const values of SAMPLE_SOURCES) await services.sources.saveSource(null, values);
  for (const { ageMinutes, response, ...input } of SAMPLE_HISTORY) {
    await clock.advance(endTime - ageMinutes * millisecondsInMinute - clock.getTime());
    phone.setConditions({ isAirplaneModeOn: response === 'acknowledge_without_service' });
    const sms = phone.receiveSms(input);
    await clock.advance(RESPONSE_DELAY_MS);
    if (sms && response !== 'none') {
      await services.alarms.acknowledgeAlarms([sms.id], 'alarm_screen');
    }
  }
  await clock.advance(endTime - clock.getTime());
}
