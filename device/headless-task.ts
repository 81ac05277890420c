import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { Logger } from '@/types/system-device';

const LEASE_RENEWAL_INTERVAL_MS = 15_000;

/**
 * Wraps `runTask` for the foreground service. The service stops when its lease expires, so it
 * cannot outlive a JavaScript runtime that has stalled.
 */
export function createHeadlessTask(
  binding: SmsAlarmBinding,
  logger: Logger,
  runTask: () => Promise<void>,
): () => Promise<void> {
  // Each SMS of a flood starts a run, so concurrent runs share one timer.
  let runCount = 0;
  let renewalTimer: ReturnType<typeof setInterval> | undefined;

  function renewLease() {
    binding.renewTaskLease().catch((error) => logger.logError('renewTaskLease', error));
  }

  return async () => {
    if (runCount++ === 0) renewalTimer = setInterval(renewLease, LEASE_RENEWAL_INTERVAL_MS);
    try {
      await runTask();
    } finally {
      if (--runCount === 0) clearInterval(renewalTimer);
    }
  };
}
