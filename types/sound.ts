export type BundledSoundId = 'siren' | 'two_tone' | 'pager' | 'bell' | 'chime';

/** A ringtone or audio file, copied into the app's files. */
export interface PickedSound {
  id: string;
  name: string;
  uri: string;
}
