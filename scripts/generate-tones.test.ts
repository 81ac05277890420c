import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import type { BundledSoundId } from '@/types/sound';

const FULL_SCALE = 0x8000;
const FRAME_LENGTH = 240;
const SPEAKER_FREQUENCIES_HZ = Array.from({ length: 36 }, (_, index) => 500 + 100 * index);

function readTone(soundId: BundledSoundId) {
  const waveFile = new WaveFile(readFileSync(join(__dirname, `../assets/tones/${soundId}.wav`)));
  const { sampleRate } = waveFile.fmt as { sampleRate: number };
  return { sampleRate, samples: Array.from(waveFile.getSamples(), (value) => value / FULL_SCALE) };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getPeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the mean power in each 100 Hz bin of `SPEAKER_FREQUENCIES_HZ`, over 10 ms frames. */
function getPowerSpectrum(soundId: BundledSoundId): number[] {
  const { sampleRate, samples } = readTone(soundId);
  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  const frames = Array.from({ length: frameCount }, (_, index) =>
    samples.slice(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
  );
  return SPEAKER_FREQUENCIES_HZ.map((frequencyHz) => {
    const phaseStep = (2 * Math.PI * frequencyHz) / sampleRate;
    const cosines = Array.from({ length: FRAME_LENGTH }, (_, index) => Math.cos(phaseStep * index));
    const sines = Array.from({ length: FRAME_LENGTH }, (_, index) => Math.sin(phaseStep * index));
    const powers = frames.map(
      (frame) => getDotProduct(frame, cosines) ** 2 + getDotProduct(frame, sines) ** 2,
    );
    return (2 * sumValues(powers)) / FRAME_LENGTH ** 2 / frameCount;
  });
}

function getDotProduct(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

function getCosineSimilarity(left: number[], right: number[]): number {
  return (
    getDotProduct(left, right) / Math.sqrt(getDotProduct(left, left) * getDotProduct(right, right))
  );
}

describe.each(BUNDLED_SOUND_IDS)('tone %s', (soundId) => {
  it('has no discontinuity at the loop boundary', () => {
    const { samples } = readTone(soundId);
    const boundarySamples = [...samples.slice(-FRAME_LENGTH), ...samples.slice(0, 2)];

    expect(getPeak(boundarySamples)).toBeLessThan(0.01);
  });

  it('peaks near full scale without clipping', () => {
    expect(getPeak(readTone(soundId).samples)).toBeCloseTo(0.9, 2);
  });

  it('exceeds -9 dBFS RMS between 500 Hz and 4 kHz', () => {
    const levelDb = 10 * Math.log10(sumValues(getPowerSpectrum(soundId)));

    expect(levelDb).toBeGreaterThan(-9);
  });

  it('has a spectrum unlike that of every other tone', () => {
    const spectrum = getPowerSpectrum(soundId);
    const similarities = BUNDLED_SOUND_IDS.filter((otherId) => otherId !== soundId).map((otherId) =>
      getCosineSimilarity(spectrum, getPowerSpectrum(otherId)),
    );

    expect(Math.max(...similarities)).toBeLessThan(0.75);
  });
});
