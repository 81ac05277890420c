import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import { getTranslator } from '@/locales/i18n';
import { createServices } from '@/services';
import type { AckOrigin, Alarm, AlarmQuery } from '@/types/alarm';
import type { Services } from '@/types/services';
import type { SourceValues } from '@/types/source';

import { type CallInterceptor, interceptDevice, interceptDriver } from './call-interceptor';
import { PLANT_SOURCE, SOURCE_NUMBER } from './plant-source';
import { createSqlJsDriver } from './sql-js-driver';

export const START_TIME = Date.UTC(2027, 0, 11, 3, 12);

export type ServiceHarness = Awaited<ReturnType<typeof createServiceHarness>>;

/** Runs the real services on real SQLite and a fake phone. Every helper settles before it returns. */
export async function createServiceHarness() {
  const clock = createFakeClock(START_TIME);
  const phone = createFakePhone({ clock });
  const driver = await createSqlJsDriver();
  /** Names of the database and device calls, in order. */
  const callLog: string[] = [];
  let interceptor: CallInterceptor = (_name, call) => call();
  let currentProcess: { services: Services; isAlive: boolean } | null = null;

  function startProcess() {
    // The calls of a killed process have no effect and never return.
    const intercept: CallInterceptor = async (name, call) => {
      if (!process.isAlive) return new Promise(() => {});
      callLog.push(name);
      const result = await interceptor(name, call);
      return process.isAlive ? result : new Promise(() => {});
    };
    const services = createServices({
      device: interceptDevice(phone.device, intercept),
      openSqlDriver: async () => interceptDriver(await phone.openSqlDriver(driver), intercept),
      getTranslator: () => getTranslator(phone.device.localization.getLocale()),
    });
    const process = { services, isAlive: true };
    return process;
  }

  function getServices(): Services {
    currentProcess ??= startProcess();
    return currentProcess.services;
  }

  function killProcess(): void {
    if (currentProcess) currentProcess.isAlive = false;
    currentProcess = null;
    phone.killProcess();
    // Closing a connection rolls back its open transaction; this one is reused instead.
    driver.execute('ROLLBACK', []).catch(() => {});
  }

  async function settleAfter<Result>(action: Promise<Result> | Result): Promise<Result> {
    const result = await action;
    await clock.advance(0);
    return result;
  }

  const runBackgroundTask = () => getServices().runBackgroundTask();
  phone.setBackgroundTask(runBackgroundTask);
  await settleAfter(getServices().start());

  return {
    clock,
    phone,
    driver,
    callLog,
    killProcess,
    settleAfter,
    getPhoneState: phone.store.getState,

    get services() {
      return getServices();
    },

    setInterceptor(nextInterceptor: CallInterceptor): void {
      interceptor = nextInterceptor;
    },

    /** Makes the next `callCount` calls named `callName` reject. */
    failCalls(callName: string, callCount = Infinity): void {
      interceptor = (name, call) =>
        name === callName && callCount-- > 0 ? Promise.reject(new Error(`${name} failed`)) : call();
    },

    delayCalls(callName: string, delayMs: number): void {
      interceptor = async (name, call) => {
        if (name === callName)
          await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
        return call();
      };
    },

    /** Turns the phone off, runs `whileOff`, and boots it. */
    async reboot(whileOff: () => unknown = () => undefined): Promise<void> {
      phone.setBackgroundTask(null);
      killProcess();
      await whileOff();
      phone.setBackgroundTask(runBackgroundTask);
      await settleAfter(phone.reboot());
    },

    addSource(values: Partial<SourceValues> = {}) {
      return settleAfter(getServices().sources.saveSource(null, { ...PLANT_SOURCE, ...values }));
    },

    /** Returns the ID of the queue entry, or an empty string if the phone dropped the SMS. */
    receiveSms(body = 'Pump 3 fault', sender = SOURCE_NUMBER): Promise<string> {
      return settleAfter(phone.receiveSms({ sender, body })?.id ?? '');
    },

    acknowledgeAlarm(alarmId: string, origin: AckOrigin = 'alarm_screen'): Promise<void> {
      return settleAfter(getServices().alarms.acknowledgeAlarms([alarmId], origin));
    },

    getAlarm(alarmId: string): Promise<Alarm | null> {
      return getServices().history.getAlarm(alarmId);
    },

    /** Returns the first page. */
    async getAlarms(query: Partial<AlarmQuery> = {}): Promise<Alarm[]> {
      const fullQuery: AlarmQuery = { filter: 'all', searchText: '', ...query };
      return (await getServices().history.getAlarmPage(fullQuery, null)).alarms;
    },
  };
}
