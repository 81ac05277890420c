import { ACK_NUMBER } from '@/test/support/plant-source';
import { createServiceHarness, type ServiceHarness } from '@/test/support/service-harness';

let harness: ServiceHarness;

beforeEach(async () => {
  harness = await createServiceHarness();
});

const getFollowUps = () => harness.getPhoneState().followUpNotifications;

describe('the sounding notification', () => {
  test('shows label and body literally', async () => {
    await harness.addSource({ label: '<b>{{count}}</b> & $t(x)' });
    await harness.receiveSms('{{countText}} "high"');
    expect(harness.getPhoneState().soundingNotification).toMatchObject({
      title: '<b>{{count}}</b> & $t(x)',
      body: '{{countText}} "high"',
    });
  });

  test('counts the older alarms', async () => {
    await harness.addSource();
    await harness.receiveSms();
    await harness.receiveSms();
    await harness.clock.advance(1000);
    expect(harness.getPhoneState().soundingNotification?.title).toBe('Plant and 1 more');
  });

  test('does not launch the screen again for an older alarm', async () => {
    await harness.addSource();
    await harness.receiveSms();
    const newerAlarmId = await harness.receiveSms();
    await harness.clock.advance(1000);
    await harness.acknowledgeAlarm(newerAlarmId);
    await harness.clock.advance(1000);
    expect(harness.getPhoneState().soundingNotification?.isNewAlarm).toBe(false);
  });

  test.each([
    [10_000, false],
    [30_000, true],
  ])('%i ms into a flood, a text reopens the dismissed screen: %s', async (delayMs, expected) => {
    await harness.addSource({ durationSec: 300 });
    for (let index = 0; index < 5; index++) await harness.receiveSms();
    await harness.clock.advance(delayMs);
    await harness.phone.device.alarmPresenter.closeAlarmScreen();
    await harness.receiveSms();
    expect(harness.getPhoneState().isAlarmScreenVisible).toBe(expected);
  });

  test('follows the device language', async () => {
    await harness.addSource();
    harness.phone.setConditions({ locale: { languageTags: ['fr-FR', 'sv-SE'] } });
    await harness.receiveSms();
    expect(harness.getPhoneState().soundingNotification?.acknowledgeLabel).toBe('Kvittera');
  });
});

describe('follow-up notifications', () => {
  beforeEach(() => harness.addSource({ ackNumber: ACK_NUMBER }));

  test('a timeout leaves one with an Acknowledge action', async () => {
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(30_000);
    expect(getFollowUps()).toMatchObject([
      { alarmId, title: 'Not acknowledged: Plant', acknowledgeLabel: 'Acknowledge and reply' },
    ]);
  });

  test('acknowledging the last open alarm removes it', async () => {
    const alarmId = await harness.receiveSms();
    await harness.clock.advance(60_000);
    await harness.acknowledgeAlarm(alarmId, 'list');
    expect(getFollowUps()).toEqual([]);
  });

  test('acknowledging one of two open alarms shows the other', async () => {
    const olderAlarmId = await harness.receiveSms();
    const newerAlarmId = await harness.receiveSms();
    await harness.clock.advance(60_000);
    await harness.acknowledgeAlarm(newerAlarmId, 'list');
    expect(getFollowUps()).toMatchObject([{ alarmId: olderAlarmId }]);
  });

  test('a failed reply leaves one', async () => {
    harness.phone.setConditions({ isAirplaneModeOn: true });
    await harness.acknowledgeAlarm(await harness.receiveSms());
    expect(getFollowUps()).toMatchObject([{ title: 'SMS failed: Plant', acknowledgeLabel: null }]);
  });

  test('a reply that failed over a day ago is not counted', async () => {
    harness.phone.setConditions({ isAirplaneModeOn: true });
    await harness.acknowledgeAlarm(await harness.receiveSms());
    await harness.clock.advance(25 * 3_600_000);
    await harness.acknowledgeAlarm(await harness.receiveSms());
    expect(getFollowUps()).toMatchObject([{ title: 'SMS failed: Plant' }]);
  });
});
