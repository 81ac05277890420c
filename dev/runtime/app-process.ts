import { createStore } from 'zustand/vanilla';

import { getTranslator } from '@/locales/i18n';
import { createServices } from '@/services';
import type { Services } from '@/types/services';
import type { SqlDriver } from '@/types/sql-driver';

import type { FakePhone } from '../fakes/fake-phone';

/** The native player restarts a process that dies during playback after this delay. */
const RECOVERY_DELAY_MS = 15_000;

interface AppProcessState {
  /** Null while the process is dead. */
  services: Services | null;
  /** True while the main activity exists. A headless start leaves it false. */
  isAppOpen: boolean;
}

export type AppProcess = ReturnType<typeof createAppProcess>;

/** Does on a fake phone what `index.ts` and Android do on a real one: one `Services` a process. */
export function createAppProcess(phone: FakePhone, driver: SqlDriver) {
  const { device } = phone;
  const store = createStore<AppProcessState>(() => ({ services: null, isAppOpen: false }));

  /** Starts the process if it is dead. */
  function getServices(): Services {
    const runningServices = store.getState().services;
    if (runningServices) return runningServices;
    const services = createServices({
      device,
      openSqlDriver: () => phone.openSqlDriver(driver),
      getTranslator: () => getTranslator(device.localization.getLocale()),
    });
    store.setState({ services });
    void services.start();
    return services;
  }

  function openApp(): void {
    getServices();
    store.setState({ isAppOpen: true });
  }

  function killApp(): void {
    const { playback, scheduledTaskTime } = phone.store.getState();
    const recoveryTime = Math.min(
      device.clock.getTime() + RECOVERY_DELAY_MS,
      scheduledTaskTime ?? Infinity,
    );
    if (playback !== null) void device.backgroundRunner.scheduleTask(recoveryTime);
    phone.killProcess();
    store.setState({ services: null, isAppOpen: false });
  }

  function rebootPhone(): void {
    killApp();
    phone.reboot();
  }

  phone.setBackgroundTask(() => getServices().runBackgroundTask());
  return { store, getServices, openApp, killApp, rebootPhone };
}
