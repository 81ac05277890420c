import * as fc from 'fast-check';

import { createDatabase } from '@/database';
import {
  acknowledgeAlarm,
  createAlarm,
  expireAlarm,
  finishReply,
} from '@/services/alarm-transitions';
import type { Alarm } from '@/types/alarm';
import type { Source } from '@/types/source';
import type { SqlDriver } from '@/types/sql-driver';

import { PLANT_SOURCE, SOURCE_NUMBER } from './plant-source';
import { START_TIME } from './service-harness';

const ALARM_INTERVAL_MS = 600_000;
const BATCH_SIZE = 500;
const WORDS =
  'pump tank boiler freezer Överhettning presión Störung high low fault level 92% 🔥 -11.5 °C door';

/** Returns `count` varied SMS bodies, the same for each `seed`. */
export function generateBodies(count: number, seed: number): string[] {
  const words = fc.array(fc.constantFrom(...WORDS.split(' ')), { minLength: 2, maxLength: 30 });
  return fc.sample(words, { numRuns: count, seed }).map((body) => body.join(' '));
}

/** `outcome` is 0 to 9: a tenth stays open, and a tenth of the replies fail. */
function closeAlarm(alarm: Alarm, outcome: number): Alarm {
  if (outcome === 0) return expireAlarm(alarm);
  const ackAt = alarm.receivedAt + 5000;
  const acknowledged = acknowledgeAlarm(alarm, 'alarm_screen', ackAt);
  if (acknowledged.replyStartedAt === null) return acknowledged;
  return finishReply(acknowledged, outcome === 1 ? 'no_service' : null, ackAt + 1000);
}

/** Inserts a seeded history that ends just before `START_TIME`. Alarm IDs end in their index. */
export async function insertGeneratedAlarms(
  driver: SqlDriver,
  alarmCount: number,
  sources: Source[] = [],
): Promise<void> {
  const database = createDatabase(async () => driver);
  await database.open();
  const outcomes = fc.sample(fc.noBias(fc.nat(9)), { numRuns: alarmCount, seed: 1 });

  // Two in five of the newest alarms are open, so a page of each filter is full at any size.
  const getOutcome = (index: number) =>
    alarmCount - index <= 100 && index % 5 < 2 ? 0 : (outcomes[index] ?? 0);

  const alarms = generateBodies(alarmCount, 1).map((body, index) => {
    const source: Source | undefined = sources[index % sources.length];
    const receivedAt = START_TIME - (alarmCount - index) * ALARM_INTERVAL_MS;
    const origin = {
      id: `generated-${index}`,
      kind: 'sms' as const,
      sourceId: source?.id ?? null,
      sender: source?.normalizedNumber ?? SOURCE_NUMBER,
      body,
      subscriptionId: 1,
      receivedAt,
    };
    return closeAlarm(createAlarm(origin, source ?? PLANT_SOURCE, receivedAt), getOutcome(index));
  });
  for (let offset = 0; offset < alarmCount; offset += BATCH_SIZE) {
    await database.alarms.upsertAlarms(alarms.slice(offset, offset + BATCH_SIZE));
  }
}
