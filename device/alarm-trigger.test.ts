import type { QueuedSms } from '@/modules/sms-alarm/binding';
import { createFakeBinding, flushPromises } from '@/test/support/fake-binding';

import { createAlarmTrigger } from './alarm-trigger';

const SMS = { sender: '3315', body: 'Pump 3 fault', timestamp: 1000, subscriptionId: null };

function createHarness() {
  const queue: QueuedSms[] = [];
  const getPendingSms = jest.fn(async (afterSequence: number) =>
    queue.filter(({ sequence }) => sequence > afterSequence),
  );
  const { binding, emitEvent } = createFakeBinding({ getPendingSms });
  const logError = jest.fn();
  const trigger = createAlarmTrigger(binding, { logError });
  const listener = jest.fn();
  trigger.onIncomingSms(listener);

  return {
    trigger,
    listener,
    getPendingSms,
    logError,
    getEmittedIds: () => listener.mock.calls.map(([sms]) => sms.id),
    receiveSms(id: string) {
      queue.push({ ...SMS, id, sequence: queue.length + 1 });
      emitEvent('onPendingSms');
    },
  };
}

it('emits the pending queue, oldest first, before start resolves', async () => {
  const { trigger, listener, receiveSms } = createHarness();
  receiveSms('a');
  receiveSms('b');
  await trigger.start();

  expect(listener.mock.calls).toEqual([[{ ...SMS, id: 'a' }], [{ ...SMS, id: 'b' }]]);
});

it('emits an unconfirmed entry once across concurrent and repeated starts', async () => {
  const { trigger, getEmittedIds, receiveSms } = createHarness();
  receiveSms('a');
  await Promise.all([trigger.start(), trigger.start()]);
  await trigger.start();

  expect(getEmittedIds()).toEqual(['a']);
});

it('emits an SMS that arrives during the replay once, after the older entries', async () => {
  const { trigger, getEmittedIds, receiveSms } = createHarness();
  receiveSms('a');
  void trigger.start();
  receiveSms('b');
  await flushPromises();

  expect(getEmittedIds()).toEqual(['a', 'b']);
});

it('emits a flood of 1,000 SMS in order', async () => {
  const { trigger, getEmittedIds, receiveSms } = createHarness();
  const ids = Array.from({ length: 1000 }, (_, index) => `id-${index}`);
  await trigger.start();
  ids.forEach(receiveSms);
  await flushPromises();

  expect(getEmittedIds()).toEqual(ids);
});

it('logs a failed read and emits its entry with the next one', async () => {
  const { trigger, getEmittedIds, getPendingSms, logError, receiveSms } = createHarness();
  await trigger.start();
  getPendingSms.mockRejectedValueOnce(new Error());
  receiveSms('a');
  await flushPromises();
  receiveSms('b');
  await flushPromises();

  expect(logError).toHaveBeenCalledTimes(1);
  expect(getEmittedIds()).toEqual(['a', 'b']);
});

it('holds entries back between stop and the next start', async () => {
  const { trigger, getEmittedIds, receiveSms } = createHarness();
  await trigger.start();
  receiveSms('a');
  trigger.stop();
  await flushPromises();
  expect(getEmittedIds()).toEqual([]);

  await trigger.start();
  expect(getEmittedIds()).toEqual(['a']);
});
