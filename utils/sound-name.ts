import type { TFunction } from 'i18next';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import type { SoundValues } from '@/types/source-editor';

export function getSoundName(sound: SoundValues, t: TFunction): string {
  const bundledId = BUNDLED_SOUND_IDS.find((soundId) => soundId === sound.soundId);
  if (bundledId) return t(`sources.sound.names.${bundledId}`);
  return sound.soundName || t('sources.sound.audioFile');
}
