import type { Device } from '@/types/device';
import type { SqlDriver } from '@/types/sql-driver';

export type CallInterceptor = (name: string, call: () => Promise<unknown>) => Promise<unknown>;

type Adapter = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** The asynchronous device methods that the services call. */
const INTERCEPTED_METHODS = {
  alarmPlayer: ['play', 'stop'],
  alarmPresenter: ['showNotification', 'hideNotification'],
  alarmTrigger: ['start', 'confirmSms', 'suspendWatchdog'],
  backgroundRunner: ['startTask', 'scheduleTask'],
  exportStorage: ['createFile', 'deleteFiles'],
  followUpNotifier: ['show', 'dismiss'],
  senderFilter: ['setEntries'],
  smsSender: ['send'],
  soundLibrary: ['deleteUnusedFiles'],
};

/** Routes each call through `intercept` under a name such as "alarmPlayer.play". */
export function interceptDevice(device: Device, intercept: CallInterceptor): Device {
  const adapters = Object.entries(INTERCEPTED_METHODS).map(([adapterName, methodNames]) => {
    const adapter = device[adapterName as keyof Device] as unknown as Adapter;
    const methods = methodNames.map((methodName) => [
      methodName,
      (...args: unknown[]) =>
        intercept(`${adapterName}.${methodName}`, () => adapter[methodName]!(...args)),
    ]);
    return [adapterName, { ...adapter, ...Object.fromEntries(methods) }];
  });
  return { ...device, ...Object.fromEntries(adapters) };
}

/** Routes each statement through `intercept` under a name such as "sql.insert". */
export function interceptDriver(driver: SqlDriver, intercept: CallInterceptor): SqlDriver {
  return {
    execute(sql, parameters) {
      const keyword = /\w+/.exec(sql)?.[0].toLowerCase();
      const call = () => driver.execute(sql, parameters);
      return intercept(`sql.${keyword}`, call) as ReturnType<typeof call>;
    },
  };
}
