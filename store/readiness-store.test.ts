import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import { createPermissionStates } from '@/dev/fakes/phone-state';
import type { PermissionStates } from '@/types/system-device';

import { createReadinessStore } from './readiness-store';

function createFixture() {
  const phone = createFakePhone({ clock: createFakeClock(0) });
  return { phone, device: phone.device, store: createReadinessStore(phone.device) };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

it('reads the device when observation starts', async () => {
  const { store } = createFixture();

  store.getState().observeDevice();
  await flushPromises();

  expect(store.getState()).toMatchObject({
    isLoading: false,
    permissionStates: createPermissionStates('granted'),
    deviceStatus: { alarmVolumeRatio: 1, ringerMode: 'normal' },
  });
});

it('refreshes when a system setting changes', async () => {
  const { phone, store } = createFixture();
  store.getState().observeDevice();

  phone.setConditions({ systemStatus: { batteryMode: 'restricted' } });
  await flushPromises();

  expect(store.getState().deviceStatus?.batteryMode).toBe('restricted');
});

it('refreshes when the ringer mode changes', async () => {
  const { phone, store } = createFixture();
  store.getState().observeDevice();
  await flushPromises();

  phone.setConditions({ ringerMode: 'vibrate' });
  await flushPromises();

  expect(store.getState().deviceStatus?.ringerMode).toBe('vibrate');
});

it('ignores changes after observation stops', async () => {
  const { phone, store } = createFixture();
  const stopObserving = store.getState().observeDevice();
  await flushPromises();

  stopObserving();
  phone.setConditions({ ringerMode: 'silent', systemStatus: { alarmVolumeRatio: 0 } });
  await flushPromises();

  expect(store.getState().deviceStatus).toMatchObject({
    ringerMode: 'normal',
    alarmVolumeRatio: 1,
  });
});

it('discards a response that arrives after a newer one', async () => {
  const { device, store } = createFixture();
  let resolveStaleRead!: (states: PermissionStates) => void;
  jest
    .spyOn(device.permissions, 'getStates')
    .mockReturnValueOnce(new Promise((resolve) => (resolveStaleRead = resolve)));
  const staleRefresh = store.getState().refreshStatus();
  await store.getState().refreshStatus();

  resolveStaleRead(createPermissionStates('denied'));
  await staleRefresh;

  expect(store.getState().permissionStates).toEqual(createPermissionStates('granted'));
});

it('clears only the value whose read fails', async () => {
  const { device, store } = createFixture();
  await store.getState().refreshStatus();
  jest.spyOn(device.systemSettings, 'getStatus').mockRejectedValue(new Error('binder failure'));

  await store.getState().refreshStatus();

  expect(store.getState()).toMatchObject({
    deviceStatus: null,
    permissionStates: createPermissionStates('granted'),
  });
});

it('logs a failed read', async () => {
  const { device, phone, store } = createFixture();
  const error = new Error('binder failure');
  jest.spyOn(device.permissions, 'getStates').mockRejectedValue(error);

  await store.getState().refreshStatus();

  expect(phone.store.getState().loggedErrors).toEqual([
    { operation: 'readPermissionStates', error },
  ]);
});
