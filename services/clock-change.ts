import type { Database } from '@/database';
import type { Device } from '@/types/device';
import type { BootRecord } from '@/types/settings';

/** A smaller difference is the time between the two clock reads. */
const TOLERANCE_MS = 250;

/**
 * Detects changes of the wall clock by comparing it with the monotonic clock. The reference is
 * stored, so a change is also detected when it happens between two processes of one boot.
 */
export function createClockChangeDetector(
  { clock, getBootId, logger }: Device,
  database: Database,
) {
  const getBootTime = () => Math.round(clock.getTime() - clock.getElapsedTime());
  let bootTime = getBootTime();
  let storedRecord: BootRecord | null = null;

  return {
    /** Returns true when the phone has rebooted since `record` was stored. */
    restoreRecord(record: BootRecord | null): boolean {
      const isSameBoot = record?.bootId === getBootId();
      if (isSameBoot) {
        storedRecord = record;
        bootTime = record.bootTime;
      }
      return record !== null && !isSameBoot;
    },

    /** Returns how far the wall clock was moved since the last call, or 0. */
    takeClockOffset(): number {
      const offsetMs = getBootTime() - bootTime;
      if (Math.abs(offsetMs) < TOLERANCE_MS) return 0;
      bootTime += offsetMs;
      return offsetMs;
    },

    /** Call before the shifted deadlines are written, so that a crash cannot shift them twice. */
    async flushRecord(): Promise<void> {
      if (storedRecord?.bootTime === bootTime) return;
      const record = { bootId: getBootId(), bootTime };
      try {
        await database.settings.saveBootRecord(record);
        storedRecord = record;
      } catch (error) {
        logger.logError('saveBootRecord', error);
      }
    },
  };
}
