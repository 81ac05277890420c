import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/types/alarm-device';
import type { Device } from '@/types/device';
import type { DeviceStatus } from '@/types/readiness';
import type { PermissionStates } from '@/types/system-device';

interface ReadinessState {
  /** True until the first read settles. */
  isLoading: boolean;
  /** Null while loading and after a failed read, as is `deviceStatus`. */
  permissionStates: PermissionStates | null;
  deviceStatus: DeviceStatus | null;
  /** Reads the device again. Never rejects. */
  refreshStatus(): Promise<void>;
  /** Refreshes now and on every device change, until the returned function is called. */
  observeDevice(): Unsubscribe;
}

export type ReadinessStore = ReturnType<typeof createReadinessStore>;

export function createReadinessStore({
  logger,
  permissions,
  ringer,
  systemSettings,
}: Pick<Device, 'logger' | 'permissions' | 'ringer' | 'systemSettings'>) {
  let latestRequestId = 0;

  async function readDeviceStatus(): Promise<DeviceStatus> {
    return { ...(await systemSettings.getStatus()), ringerMode: ringer.getMode() };
  }

  async function readOrNull<Value>(operation: string, read: () => Promise<Value>) {
    try {
      return await read();
    } catch (error) {
      logger.logError(operation, error);
      return null;
    }
  }

  return createStore<ReadinessState>((set, get) => ({
    isLoading: true,
    permissionStates: null,
    deviceStatus: null,

    async refreshStatus() {
      const requestId = ++latestRequestId;
      const [permissionStates, deviceStatus] = await Promise.all([
        readOrNull('readPermissionStates', () => permissions.getStates()),
        readOrNull('readDeviceStatus', readDeviceStatus),
      ]);
      if (requestId === latestRequestId) set({ isLoading: false, permissionStates, deviceStatus });
    },

    observeDevice() {
      const startRefresh = () => void get().refreshStatus();
      const subscriptions = [systemSettings.onChange(startRefresh), ringer.onChange(startRefresh)];
      startRefresh();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  }));
}
