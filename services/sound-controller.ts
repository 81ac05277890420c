import { shallow } from 'zustand/vanilla/shallow';

import type { Alarm } from '@/types/alarm';
import type { RingerMode } from '@/types/alarm-device';
import type { Device } from '@/types/device';

interface Playback {
  alarmId: string;
  /** Null vibrates without sound. */
  soundUri: string | null;
  vibrate: boolean;
  overrideSilent: boolean;
  expiresAt: number;
}

/** The newest audible alarm plays. A muted alarm never takes the sound from an older one. */
function selectPlayback(soundingAlarms: Alarm[], ringerMode: RingerMode): Playback | null {
  const audibleAlarm = soundingAlarms.find(
    (alarm) => alarm.overrideSilent || ringerMode === 'normal',
  );
  const alarm =
    audibleAlarm ?? soundingAlarms.find(({ vibrate }) => vibrate && ringerMode === 'vibrate');
  if (alarm === undefined) return null;
  return {
    alarmId: alarm.id,
    soundUri: audibleAlarm ? alarm.soundUri : null,
    vibrate: alarm.vibrate,
    overrideSilent: alarm.overrideSilent,
    expiresAt: alarm.expiresAt,
  };
}

export function createSoundController({ alarmPlayer, clock, logger, ringer }: Device) {
  /** Undefined while the player's state is unknown: at startup and after a failed call. */
  let currentPlayback: Playback | null | undefined;

  function applyPlayback(playback: Playback | null): Promise<void> {
    if (playback === null) return alarmPlayer.stop();
    const { soundUri, vibrate, overrideSilent, expiresAt } = playback;
    const stopAfterMs = Math.max(expiresAt - clock.getTime(), 0);
    return alarmPlayer.play(soundUri, { vibrate, overrideSilent, stopAfterMs });
  }

  return {
    /** `soundingAlarms` is newest first. Returns false when the player call failed. */
    async updateSound(soundingAlarms: Alarm[]): Promise<boolean> {
      try {
        const playback = selectPlayback(soundingAlarms, ringer.getMode());
        if (!shallow(playback, currentPlayback)) await applyPlayback(playback);
        currentPlayback = playback;
        return true;
      } catch (error) {
        logger.logError('updateSound', error);
        currentPlayback = undefined;
        return false;
      }
    },
  };
}
