import type { AlarmPlayer, Ringer, RingerMode } from '@/types/alarm-device';
import type { SoundPreview } from '@/types/system-device';

import type { FakeContext } from './fake-process';
import type { PhoneState } from './phone-state';

export function createFakeAlarmPlayer({ store, process }: FakeContext): AlarmPlayer {
  let cancelStopTimer: (() => void) | undefined;

  function stopPlayback(): void {
    cancelStopTimer?.();
    store.setState({ playback: null });
  }

  return {
    stop: async () => stopPlayback(),

    async play(soundUri, options) {
      cancelStopTimer?.();
      cancelStopTimer = process.clock.startTimer(stopPlayback, options.stopAfterMs);
      store.setState({ playback: { soundUri, ...options } });
    },
  };
}

function getRingerMode(state: PhoneState): RingerMode {
  return state.isDoNotDisturbOn ? 'silent' : state.ringerMode;
}

export function createFakeRinger({ store, process }: FakeContext): Ringer {
  const changes = process.createEmitter<void>();
  store.subscribe((state, previousState) => {
    if (getRingerMode(state) !== getRingerMode(previousState)) changes.emit();
  });
  return { getMode: () => getRingerMode(store.getState()), onChange: changes.subscribe };
}

export function createFakeSoundPreview({ store }: FakeContext): SoundPreview {
  return {
    play: async (soundUri) => store.setState({ previewSoundUri: soundUri }),
    stop: () => store.setState({ previewSoundUri: null }),
  };
}
