import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import type { BundledSoundId } from '@/types/sound';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/tones');
const SAMPLE_RATE_HZ = 24_000;
/** -0.9 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_SAMPLE_VALUE = 0.9 * 0x7fff;
const FADE_SEC = 0.005;

/** A sine component: a multiple of the base frequency, and its amplitude. */
type Overtone = [ratio: number, amplitude: number];

const SQUARE_WAVE: Overtone[] = [1, 3, 5, 7].map((ratio) => [ratio, 1 / ratio]);
const STRUCK_METAL: Overtone[] = [
  [1, 1],
  [1.51, 0.45],
  [2.32, 0.6],
  [3.17, 0.25],
];
const CHIME_BAR: Overtone[] = [
  [1, 1],
  [2, 0.4],
  [3, 0.15],
];

interface Tone {
  /** Includes a silent tail, which also hides the gap that some players leave between loops. */
  durationSec: number;
  getSample(timeSec: number): number;
}

function sumOvertones(overtones: Overtone[], cycleCount: number): number {
  return overtones.reduce(
    (sum, [ratio, amplitude]) => sum + amplitude * Math.sin(2 * Math.PI * ratio * cycleCount),
    0,
  );
}

/** Returns 1 from 0 to `lengthSec` and 0 outside, with a fade at each edge to prevent a click. */
function getGateGain(timeSec: number, lengthSec: number): number {
  return Math.max(0, Math.min(1, timeSec / FADE_SEC, (lengthSec - timeSec) / FADE_SEC));
}

/** Phone speakers reproduce little below 500 Hz, so every base frequency is above that. */
const TONES: Record<BundledSoundId, Tone> = {
  // Three rising sweeps from 700 Hz to 1,610 Hz.
  siren: {
    durationSec: 2.25,
    getSample(timeSec) {
      const sweepTimeSec = timeSec % 0.75;
      const cycleCount = 700 * sweepTimeSec + 650 * sweepTimeSec ** 2;
      return getGateGain(sweepTimeSec, 0.7) * sumOvertones(SQUARE_WAVE, cycleCount);
    },
  },
  // 520 Hz is the square-wave frequency that fire alarms use in bedrooms.
  two_tone: {
    durationSec: 2,
    getSample(timeSec) {
      const frequencyHz = timeSec % 1 < 0.5 ? 780 : 520;
      return getGateGain(timeSec % 0.5, 0.47) * sumOvertones(SQUARE_WAVE, frequencyHz * timeSec);
    },
  },
  // Bursts of four beeps near the peak of hearing sensitivity.
  pager: {
    durationSec: 2,
    getSample(timeSec) {
      const gain = getGateGain(timeSec % 1, 0.72) * getGateGain((timeSec % 1) % 0.18, 0.13);
      return gain * Math.sin(2 * Math.PI * 2750 * timeSec);
    },
  },
  // An electric bell with 20 strikes a second, then its decay.
  bell: {
    durationSec: 2,
    getSample(timeSec) {
      const strikeAgeSec = timeSec < 1.5 ? timeSec % 0.05 : timeSec - 1.45;
      const level = 1.6 * Math.exp(-12 * strikeAgeSec);
      const sample = Math.tanh(level * sumOvertones(STRUCK_METAL, 1180 * timeSec));
      return getGateGain(timeSec, 1.95) * sample;
    },
  },
  // A rising A major arpeggio, saturated so that its decay stays loud.
  chime: {
    durationSec: 1.8,
    getSample(timeSec) {
      const sum = [880, 1109, 1319, 1760].reduce((total, frequencyHz, index) => {
        const noteAgeSec = timeSec - 0.24 * index;
        const level = getGateGain(noteAgeSec, 1) * Math.exp(-4 * noteAgeSec);
        return total + level * sumOvertones(CHIME_BAR, frequencyHz * noteAgeSec);
      }, 0);
      return Math.tanh(2.4 * sum);
    },
  },
};

function encodeTone({ durationSec, getSample }: Tone): Uint8Array {
  const samples = Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const pcmSamples = samples.map((sample) => Math.round((sample / peak) * PEAK_SAMPLE_VALUE));

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  return waveFile.toBuffer();
}

for (const soundId of BUNDLED_SOUND_IDS) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${soundId}.wav`), encodeTone(TONES[soundId]));
}
