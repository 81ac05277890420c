import bell from '@/assets/tones/bell.wav';
import chime from '@/assets/tones/chime.wav';
import pager from '@/assets/tones/pager.wav';
import siren from '@/assets/tones/siren.wav';
import twoTone from '@/assets/tones/two_tone.wav';
import type { BundledSoundId } from '@/types/sound';

export const TONE_ASSETS: Record<BundledSoundId, number> = {
  siren,
  two_tone: twoTone,
  pager,
  bell,
  chime,
};
