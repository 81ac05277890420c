import { Mutex } from 'async-mutex';

import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { AlarmTrigger, IncomingSms, Unsubscribe } from '@/types/alarm-device';
import type { Logger } from '@/types/system-device';

import { subscribeToEvent } from './native-events';

export function createAlarmTrigger(binding: SmsAlarmBinding, logger: Logger): AlarmTrigger {
  const listeners = new Set<(sms: IncomingSms) => void>();
  // Serialized reads share `lastSequence`, so each entry is emitted once and in queue order.
  const readMutex = new Mutex();
  let lastSequence = 0;
  let unsubscribe: Unsubscribe | null = null;

  function emitNewEntries(): Promise<void> {
    return readMutex.runExclusive(async () => {
      const entries = await binding.getPendingSms(lastSequence);
      if (unsubscribe === null) return;
      for (const { sequence, ...sms } of entries) {
        lastSequence = sequence;
        listeners.forEach((listener) => listener(sms));
      }
    });
  }

  return {
    onIncomingSms(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      unsubscribe ??= subscribeToEvent(binding, 'onPendingSms', () => {
        emitNewEntries().catch((error) => logger.logError('readPendingSms', error));
      });
      return emitNewEntries();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
    confirmSms: (id) => binding.confirmSms(id),
    suspendWatchdog: (id) => binding.suspendWatchdog(id),
  };
}
