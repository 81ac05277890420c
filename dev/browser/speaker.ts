import { Asset } from 'expo-asset';

import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import type { BundledSoundId } from '@/types/sound';

import { TONE_ASSETS } from './tone-assets';
import type { PhoneState, PhoneStore } from '../fakes/phone-state';

const FALLBACK_SOUND_ID = 'siren';
/** The tones are mastered for a phone speaker, and are too loud for headphones at full gain. */
const MAX_GAIN = 0.4;

/** The URI of a sample picked sound also contains the ID of the bundled tone that it plays. */
export function getAudibleSoundId(state: PhoneState): BundledSoundId | null {
  const soundUri = state.playback?.soundUri ?? state.previewSoundUri;
  if (soundUri === null) return state.isWatchdogSounding ? FALLBACK_SOUND_ID : null;
  return BUNDLED_SOUND_IDS.find((soundId) => soundUri.includes(soundId)) ?? FALLBACK_SOUND_ID;
}

/** Plays the phone's current sound. Web Audio loops without the gap of an `audio` element. */
export function connectSpeaker(store: PhoneStore): void {
  const context = new AudioContext();
  const output = new GainNode(context);
  output.connect(context.destination);
  let source: AudioBufferSourceNode | undefined;

  async function playSound(soundId: BundledSoundId | null): Promise<void> {
    source?.disconnect();
    if (soundId === null) return;
    const newSource = new AudioBufferSourceNode(context, { loop: true });
    source = newSource;
    newSource.connect(output);
    const response = await fetch(Asset.fromModule(TONE_ASSETS[soundId]).uri);
    newSource.buffer = await context.decodeAudioData(await response.arrayBuffer());
    newSource.start();
  }

  store.subscribe((state, previousState) => {
    output.gain.value = MAX_GAIN * state.systemStatus.alarmVolumeRatio;
    const soundId = getAudibleSoundId(state);
    if (soundId !== getAudibleSoundId(previousState)) void playSound(soundId);
  });
  // A browser suspends the context until the first user gesture.
  document.addEventListener('click', () => void context.resume(), { once: true, capture: true });
}
