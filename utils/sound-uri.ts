import { BUNDLED_SOUND_URI_PREFIX } from '@/config/sounds';
import type { SourceValues } from '@/types/source';

/** Returns the URI that `AlarmPlayer.play` and `SoundPreview.play` accept. */
export function getSoundUri(sound: Pick<SourceValues, 'soundId' | 'soundUri'>): string {
  return sound.soundUri ?? BUNDLED_SOUND_URI_PREFIX + sound.soundId;
}
