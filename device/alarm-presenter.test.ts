import { createFakeBinding, flushPromises } from '@/test/support/fake-binding';

import { createAlarmPresenter } from './alarm-presenter';

function createHarness() {
  const alarmIds: string[] = [];
  const { binding, emitEvent } = createFakeBinding({
    takeAcknowledgedAlarmIds: async () => alarmIds.splice(0),
  });
  return {
    presenter: createAlarmPresenter(binding, { logError: jest.fn() }),
    pressAcknowledge(alarmId: string) {
      alarmIds.push(alarmId);
      emitEvent('onAcknowledge');
    },
  };
}

it('reports a press that preceded the subscription', async () => {
  const { presenter, pressAcknowledge } = createHarness();
  const listener = jest.fn();
  pressAcknowledge('a');
  presenter.onAcknowledge(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['a']]);
});

it('reports each later press once', async () => {
  const { presenter, pressAcknowledge } = createHarness();
  const listener = jest.fn();
  presenter.onAcknowledge(listener);
  pressAcknowledge('a');
  pressAcknowledge('b');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['a'], ['b']]);
});
