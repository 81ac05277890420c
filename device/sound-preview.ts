import type { AudioPlayer } from 'expo-audio';

import { BUNDLED_SOUND_URI_PREFIX } from '@/config/sounds';
import type { SoundPreview } from '@/types/system-device';

import { loadAudio } from './lazy-packages';

export function createSoundPreview(): SoundPreview {
  let player: AudioPlayer | null = null;

  function stop() {
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }

  return {
    async play(soundUri) {
      stop();
      // expo-audio opens a URI without a scheme as the raw resource of that name.
      player = loadAudio().createAudioPlayer(soundUri.replace(BUNDLED_SOUND_URI_PREFIX, ''));
      player.loop = true;
      player.play();
    },
    stop,
  };
}
