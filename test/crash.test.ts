/** Kills the process at each database and device call of an operation, then boots the phone. */

import { ACK_NUMBER, PLANT_SOURCE, SOURCE_NUMBER } from '@/test/support/plant-source';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

interface Scenario {
  arrange?: (harness: ServiceHarness) => Promise<unknown>;
  /** The clock then advances by 1 s, so a deadline alone can be the operation. */
  act?: (harness: ServiceHarness) => unknown;
  whileOff?: (harness: ServiceHarness) => unknown;
  /** Returns what the test observes after the boot. */
  observe: (harness: ServiceHarness) => Promise<unknown>;
}

/** Returns the distinct observations over all crash points, each before and after its call. */
async function collectOutcomes({ arrange, act, whileOff, observe }: Scenario) {
  const outcomes = new Map<string, unknown>();
  for (let crashPoint = 0, hasCrashed = true; hasCrashed; crashPoint++) {
    const harness = await createServiceHarness();
    await arrange?.(harness);

    let pointCount = 0;
    hasCrashed = false;
    const passPoint = () => {
      if (pointCount++ !== crashPoint) return;
      hasCrashed = true;
      harness.phone.setBackgroundTask(null);
      harness.killProcess();
    };
    harness.setInterceptor(async (_name, call) => {
      passPoint();
      return hasCrashed ? undefined : call().finally(passPoint);
    });
    void act?.(harness);
    await harness.clock.advance(1000);
    harness.setInterceptor((_name, call) => call());

    if (hasCrashed) {
      await harness.reboot(() => whileOff?.(harness));
      const outcome = await observe(harness);
      outcomes.set(JSON.stringify(outcome), outcome);
    }
    harness.driver.close();
  }
  return [...outcomes.values()];
}

async function observeAlarms(harness: ServiceHarness) {
  const { playback, pendingSms } = harness.getPhoneState();
  const states = (await harness.getAlarms()).map((alarm) => alarm.state);
  return { states, isPlaying: playback !== null, pendingCount: pendingSms.length };
}

/** Acknowledges again, as a user would if the alarm resumed, and reports the sends. */
async function observeReplies(harness: ServiceHarness) {
  const alarms = await harness.getAlarms();
  await harness.services.alarms.acknowledgeAlarms(
    alarms.map(({ id }) => id),
    'list',
  );
  await harness.clock.advance(60_000);
  const states = (await harness.getAlarms()).map((alarm) => alarm.state).join();
  return `${states}: ${harness.getPhoneState().sentSms.length} sent`;
}

const ONE_SOUNDING_ALARM = { states: ['sounding'], isPlaying: true, pendingCount: 0 };
const receiveSms = ({ phone }: ServiceHarness) =>
  phone.receiveSms({ sender: SOURCE_NUMBER, body: 'Fault' });
const getAlarmIds = async (harness: ServiceHarness) =>
  (await harness.getAlarms()).map(({ id }) => id);

test('changing a number: an SMS from the stored number rings, even before the boot', async () => {
  const outcomes = await collectOutcomes({
    arrange: (harness) => harness.addSource(),
    act({ services }) {
      const [{ id }] = services.store.getState().sources;
      return services.sources.saveSource(id, { ...PLANT_SOURCE, phoneNumber: 'PLANT-A' });
    },
    async observe(harness) {
      return (await harness.getAlarms()).map(({ sender }) => sender).join();
    },
    async whileOff(harness) {
      await harness.receiveSms('Old number', SOURCE_NUMBER);
      await harness.receiveSms('New number', 'PLANT-A');
    },
  });
  expect(outcomes).toEqual([SOURCE_NUMBER, 'PLANT-A']);
});

test('receiving: the SMS gives one sounding alarm', async () => {
  const outcomes = await collectOutcomes({
    arrange: (harness) => harness.addSource(),
    act: receiveSms,
    observe: observeAlarms,
  });
  expect(outcomes).toEqual([ONE_SOUNDING_ALARM]);
});

test('receiving on a cold start: the SMS gives one sounding alarm', async () => {
  const outcomes = await collectOutcomes({
    arrange: (harness) => harness.addSource().then(harness.killProcess),
    act: receiveSms,
    observe: observeAlarms,
  });
  expect(outcomes).toEqual([ONE_SOUNDING_ALARM]);
});

test('receiving before a long downtime: the alarm has played by the end of the boot', async () => {
  let hasPlayed = false;
  const outcomes = await collectOutcomes({
    async arrange(harness) {
      hasPlayed = false;
      harness.phone.store.subscribe(({ playback }) => (hasPlayed ||= playback !== null));
      await harness.addSource();
    },
    act: receiveSms,
    whileOff: ({ clock }) => clock.advance(600_000),
    observe: async () => ({ hasPlayed }),
  });
  expect(outcomes).toEqual([{ hasPlayed: true }]);
});

test('receiving an ignored SMS: it is listed once', async () => {
  const outcomes = await collectOutcomes({
    arrange: (harness) =>
      harness.addSource({ bodyFilter: { requiredPhrases: [], ignoredPhrases: ['fault'] } }),
    act: receiveSms,
    async observe({ services }) {
      const [{ id }] = services.store.getState().sources;
      return (await services.history.getIgnoredSms(id)).length;
    },
  });
  expect(outcomes).toEqual([1]);
});

test('acknowledging: the reply is sent at most once, and never lost silently', async () => {
  const outcomes = await collectOutcomes({
    arrange: (harness) =>
      harness.addSource({ ackNumber: ACK_NUMBER }).then(() => harness.receiveSms()),
    act: async (harness) =>
      harness.services.alarms.acknowledgeAlarms(await getAlarmIds(harness), 'alarm_screen'),
    observe: observeReplies,
  });
  expect(outcomes.sort()).toEqual([
    'ack_sms: 1 sent',
    'ack_sms_failed: 0 sent',
    'ack_sms_failed: 1 sent',
  ]);
});

test('retrying: the reply is sent at most once, and never lost silently', async () => {
  const outcomes = await collectOutcomes({
    async arrange(harness) {
      await harness.addSource({ ackNumber: ACK_NUMBER });
      harness.phone.setConditions({ isAirplaneModeOn: true });
      await harness.acknowledgeAlarm(await harness.receiveSms());
      harness.phone.setConditions({ isAirplaneModeOn: false });
    },
    act: async (harness) => harness.services.alarms.retryReply((await getAlarmIds(harness))[0]),
    observe: observeReplies,
  });
  expect(outcomes.sort()).toEqual([
    'ack_sms: 1 sent',
    'ack_sms_failed: 0 sent',
    'ack_sms_failed: 1 sent',
  ]);
});

test('repeating: the alarm sounds again and counts one repeat', async () => {
  const outcomes = await collectOutcomes({
    async arrange(harness) {
      await harness.addSource({ repeatIntervalSec: 60 });
      await harness.receiveSms();
      await harness.clock.advance(89_500);
    },
    observe: async (harness) => ({
      ...(await observeAlarms(harness)),
      repeatCount: (await harness.getAlarms())[0].repeatCount,
    }),
  });
  expect(outcomes).toEqual([{ ...ONE_SOUNDING_ALARM, repeatCount: 1 }]);
});

test('missing a heartbeat: the outage gives one sounding alarm', async () => {
  const outcomes = await collectOutcomes({
    async arrange(harness) {
      await harness.addSource({ heartbeatTimeoutSec: 60 });
      await harness.clock.advance(59_500);
    },
    observe: observeAlarms,
  });
  expect(outcomes).toEqual([ONE_SOUNDING_ALARM]);
});
