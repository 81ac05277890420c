import type { AlarmTrigger, IncomingSms } from '@/types/alarm-device';

import type { FakeContext } from './fake-process';
import { isSenderAccepted } from './fake-sender-filter';
import { createFakeWatchdog } from './fake-watchdog';

export interface SmsInput {
  sender: string;
  body: string;
  subscriptionId?: number | null;
}

export function createFakeSmsReceiver(context: FakeContext, createId: () => string) {
  const { store, systemClock, process } = context;
  const watchdog = createFakeWatchdog(context);
  const incomingSms = process.createEmitter<IncomingSms>();
  const emittedIds = new Set<string>();
  let isStarted = false;

  process.onKill(() => {
    isStarted = false;
    emittedIds.clear();
    // A suspension lasts for the lifetime of the process.
    for (const { id } of store.getState().pendingSms) watchdog.watchEntry(id);
  });

  function emitOnce(sms: IncomingSms): void {
    if (!isStarted || emittedIds.has(sms.id)) return;
    emittedIds.add(sms.id);
    incomingSms.emit(sms);
  }

  /** Returns the queue entry, or null when the permission or the sender filter drops the SMS. */
  function receiveSms({ sender, body, subscriptionId = null }: SmsInput): IncomingSms | null {
    const { permissions, senderFilterEntries, pendingSms } = store.getState();
    if (permissions.receive_sms !== 'granted') return null;
    if (!isSenderAccepted(senderFilterEntries, sender)) return null;

    const sms = { id: createId(), sender, body, subscriptionId, timestamp: systemClock.getTime() };
    store.setState({ pendingSms: [...pendingSms, sms] });
    watchdog.watchEntry(sms.id);
    emitOnce(sms);
    process.runBackgroundTask();
    return sms;
  }

  const alarmTrigger: AlarmTrigger = {
    onIncomingSms: incomingSms.subscribe,

    async start() {
      if (isStarted) return;
      isStarted = true;
      store.getState().pendingSms.forEach(emitOnce);
    },

    stop() {
      isStarted = false;
    },

    async confirmSms(id) {
      watchdog.unwatchEntry(id);
      emittedIds.delete(id);
      store.setState((state) => ({ pendingSms: state.pendingSms.filter((sms) => sms.id !== id) }));
    },

    async suspendWatchdog(id) {
      watchdog.unwatchEntry(id);
    },
  };

  return { alarmTrigger, receiveSms };
}
