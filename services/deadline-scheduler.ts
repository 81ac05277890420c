import type { Alarm } from '@/types/alarm';
import type { Device } from '@/types/device';
import type { Source } from '@/types/source';

function getEarliestTime(times: (number | null)[]): number | null {
  const definedTimes = times.filter((time) => time !== null);
  return definedTimes.length > 0 ? definedTimes.reduce((a, b) => Math.min(a, b)) : null;
}

/**
 * Wakes the services at the next deadline. The exact alarm covers every deadline and survives
 * process death. A JavaScript timer also covers the next timeout, because the exact-alarm
 * permission can be revoked; it exists only while an alarm sounds.
 */
export function createDeadlineScheduler(
  { backgroundRunner, clock, logger }: Device,
  onTimeout: () => void,
) {
  let timer: { time: number; cancel: () => void } | null = null;
  /** Undefined while the state of the exact alarm is unknown. */
  let scheduledTime: number | null | undefined;

  function updateTimer(time: number | null): void {
    if (timer?.time === time) return;
    timer?.cancel();
    timer = null;
    if (time === null) return;
    const handleTimer = () => {
      timer = null;
      onTimeout();
    };
    timer = { time, cancel: clock.startTimer(handleTimer, Math.max(time - clock.getTime(), 0)) };
  }

  return {
    /** Call when the exact alarm may have fired or been lost, so that it is set again. */
    invalidateSchedule(): void {
      scheduledTime = undefined;
    },

    /** Returns false when the exact alarm could not be set. */
    async updateSchedule(activeAlarms: Alarm[], sources: Source[]): Promise<boolean> {
      const timeoutTime = getEarliestTime(
        activeAlarms.map((alarm) => (alarm.state === 'sounding' ? alarm.expiresAt : null)),
      );
      updateTimer(timeoutTime);

      const time = getEarliestTime([
        timeoutTime,
        ...activeAlarms.map((alarm) => alarm.nextRepeatAt),
        ...sources.map((source) => source.heartbeatDueAt),
      ]);
      if (time === scheduledTime) return true;
      scheduledTime = time;
      try {
        await backgroundRunner.scheduleTask(time);
        return true;
      } catch (error) {
        logger.logError('scheduleTask', error);
        scheduledTime = undefined;
        return false;
      }
    },
  };
}
