import { createFakeClock } from './fake-clock';
import { createFakePhone } from './fake-phone';

const SMS = { sender: 'PLANT-A', body: 'Pump 3 fault' };

async function createListeningPhone() {
  const clock = createFakeClock(0);
  const phone = createFakePhone({ clock });
  const task = jest.fn(async () => {});
  phone.setBackgroundTask(task);
  await phone.device.senderFilter.setEntries([{ pattern: 'plant-a', overrideSilent: true }]);
  return { ...phone, clock, task };
}

test('the sender filter must match the whole sender', async () => {
  const { receiveSms } = await createListeningPhone();

  expect(receiveSms({ ...SMS, sender: 'PLANT-AB' })).toBeNull();
});

test('an unconfirmed entry is emitted once per process', async () => {
  const { device, receiveSms, killProcess } = await createListeningPhone();
  const listener = jest.fn();
  receiveSms(SMS);

  for (let processIndex = 0; processIndex < 2; processIndex += 1) {
    device.alarmTrigger.onIncomingSms(listener);
    await device.alarmTrigger.start();
    await device.alarmTrigger.start();
    killProcess();
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

test('the watchdog sounds for an entry that is unconfirmed for 10 s', async () => {
  const { store, clock, receiveSms } = await createListeningPhone();
  receiveSms(SMS);

  await clock.advance(10_000);

  expect(store.getState().isWatchdogSounding).toBe(true);
});

test('a kill cancels JavaScript timers', async () => {
  const { device, clock, killProcess } = await createListeningPhone();
  device.clock.startTimer(jest.fn(), 10);

  killProcess();

  expect(clock.getTimerCount()).toBe(0);
});

test('a scheduled task runs after a kill', async () => {
  const { device, clock, task, killProcess } = await createListeningPhone();
  await device.backgroundRunner.scheduleTask(500);

  killProcess();
  await clock.advance(500);

  expect(task).toHaveBeenCalledTimes(1);
});
