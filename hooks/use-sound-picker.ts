import { useTranslation } from 'react-i18next';

import { MAX_SOUND_FILE_BYTES } from '@/config/limits';
import { useRuntime } from '@/providers/runtime-context';
import type { SoundValues } from '@/types/source-editor';
import { showToast } from '@/utils/toast';

import { useAsyncAction } from './use-async-action';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type SoundPickerName = 'pickRingtone' | 'pickAudioFile';

function isFileTooLargeError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'file_too_large';
}

export function useSoundPicker(onPick: (sound: SoundValues) => void) {
  const { t } = useTranslation();
  const { soundLibrary } = useRuntime().device;

  async function pickSound(pickerName: SoundPickerName) {
    try {
      const sound = await soundLibrary[pickerName]();
      if (sound) onPick({ soundId: sound.id, soundUri: sound.uri, soundName: sound.name });
    } catch (error) {
      if (!isFileTooLargeError(error)) throw error;
      const megabytes = MAX_SOUND_FILE_BYTES / BYTES_PER_MEGABYTE;
      showToast('error', t('sources.sound.fileTooLarge', { megabytes }));
    }
  }

  return useAsyncAction('pickSound', pickSound, t('sources.sound.pickFailed'));
}
