import type { ModuleEvent, SmsAlarmBinding } from '@/modules/sms-alarm/binding';

/** Returns a binding with the given functions and a working event emitter. */
export function createFakeBinding(functions: Partial<SmsAlarmBinding>) {
  const subscriptions = new Set<{ event: ModuleEvent; listener: () => void }>();
  const addListener: SmsAlarmBinding['addListener'] = (event, listener) => {
    const subscription = { event, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  };

  return {
    binding: { addListener, ...functions } as SmsAlarmBinding,
    emitEvent(event: ModuleEvent) {
      for (const subscription of subscriptions) {
        if (subscription.event === event) subscription.listener();
      }
    },
  };
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
