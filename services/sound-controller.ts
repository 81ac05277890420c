import { shallow } from 'zustand/vanilla/shallow';

import type { Alarm } from '@/types/alarm';
import type { RingerMode } from '@/types/alarm-device';
import type { Device } from '@/types/device';

import type { AlarmCache } from './alarm-cache';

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

export function createSoundController(device: Device, alarmCache: AlarmCache) {
  const { alarmPlayer, clock, logger, ringer } = device;
  const mutedAlarmIds = new Set<string>();
  /** The latest player call. Null while the player's state is unknown. */
  let currentCall: { playback: Playback | null; completion: Promise<void> } | null = null;

  function applyPlayback(playback: Playback | null): Promise<void> {
    if (playback === null) return alarmPlayer.stop();
    const { soundUri, vibrate, overrideSilent, expiresAt } = playback;
    const stopAfterMs = Math.max(expiresAt - clock.getTime(), 0);
    return alarmPlayer.play(soundUri, { vibrate, overrideSilent, stopAfterMs });
  }

  /** Makes the player agree with the sounding alarms. Returns false when its call failed. */
  async function updateSound(): Promise<boolean> {
    try {
      const alarms = alarmCache.getSoundingAlarms().filter(({ id }) => !mutedAlarmIds.has(id));
      const playback = selectPlayback(alarms, ringer.getMode());
      if (currentCall === null || !shallow(playback, currentCall.playback)) {
        currentCall = { playback, completion: applyPlayback(playback) };
      }
      await currentCall.completion;
      return true;
    } catch (error) {
      logger.logError('updateSound', error);
      currentCall = null;
      return false;
    }
  }

  return {
    updateSound,

    /** Silences alarms without waiting for the running event. Returns the function that undoes it. */
    muteAlarms(alarmIds: string[]): () => void {
      for (const alarmId of alarmIds) mutedAlarmIds.add(alarmId);
      void updateSound();
      return () => alarmIds.forEach((alarmId) => mutedAlarmIds.delete(alarmId));
    },
  };
}
