import { SOURCE_NUMBER } from '@/test/support/plant-source';
import {
  createServiceHarness,
  type ServiceHarness,
  START_TIME,
} from '@/test/support/service-harness';

const SMS_COUNT = 1000;
const SMS_INTERVAL_MS = 60;
const DURATION_MS = 30_000;

describe('1,000 SMS in a minute, left to time out', () => {
  let harness: ServiceHarness;
  const notificationTimes: number[] = [];

  beforeAll(async () => {
    harness = await createServiceHarness();
    await harness.addSource();
    harness.setInterceptor((name, call) => {
      if (/\.show/.test(name)) notificationTimes.push(harness.clock.getElapsedTime());
      return call();
    });
    for (let index = 0; index < SMS_COUNT; index++) {
      await harness.receiveSms(`Fault ${index}`);
      await harness.clock.advance(SMS_INTERVAL_MS);
    }
    await harness.clock.advance(2 * DURATION_MS);
  });

  test('each is stored and stops at its own deadline', async () => {
    const rows = await harness.driver.execute('SELECT body, stopped_at FROM alarms', []);
    expect(rows).toEqual(
      Array.from({ length: SMS_COUNT }, (_, index) => [
        `Fault ${index}`,
        START_TIME + index * SMS_INTERVAL_MS + DURATION_MS,
      ]),
    );
  });

  test("notification updates stay under Android's limit of 5 per second", () => {
    const countsPerSecond = notificationTimes.map(
      (start) => notificationTimes.filter((time) => time >= start && time < start + 1000).length,
    );
    expect(Math.max(...countsPerSecond)).toBe(2);
  });

  test('one notification remains', () => {
    expect(harness.getPhoneState().followUpNotifications).toMatchObject([
      { title: 'Not acknowledged: Plant and 99+ more', body: 'Fault 999' },
    ]);
  });
});

test('an acknowledgement is processed before a backlog of SMS', async () => {
  const harness = await createServiceHarness();
  await harness.addSource();
  const alarmId = await harness.receiveSms();
  for (let index = 0; index < 100; index++)
    harness.phone.receiveSms({ sender: SOURCE_NUMBER, body: '' });
  await harness.services.alarms.acknowledgeAlarms([alarmId], 'alarm_screen');
  expect(harness.getPhoneState().pendingSms.length).toBeGreaterThan(95);
});

test('a backlog of SMS renders its first and its last alarm only', async () => {
  const harness = await createServiceHarness();
  await harness.addSource();
  const renderedCounts = new Set<number>();
  harness.services.store.subscribe(({ soundingAlarms }) =>
    renderedCounts.add(soundingAlarms.length),
  );
  for (let index = 0; index < 100; index++)
    harness.phone.receiveSms({ sender: SOURCE_NUMBER, body: '' });
  await harness.clock.advance(0);
  expect([...renderedCounts]).toEqual([1, 100]);
});
