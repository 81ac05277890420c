import { MAX_SOUND_FILE_BYTES } from '@/config/limits';
import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { PickedSound } from '@/types/sound';
import type { SoundLibrary } from '@/types/system-device';

import { loadDocumentPicker, loadFileSystem } from './lazy-packages';

function getSoundDirectory() {
  const { Directory, Paths } = loadFileSystem();
  return new Directory(Paths.document, 'sounds');
}

export function createSoundLibrary(binding: SmsAlarmBinding, createId: () => string): SoundLibrary {
  /** An open editor may hold one of these unsaved, so they are deleted only by a later runtime. */
  const pickedIds = new Set<string>();

  /** Copies the sound, because the picker's read grant has expired by the time an alarm sounds. */
  async function importSound(source: { name: string; uri: string }): Promise<PickedSound> {
    const id = createId();
    pickedIds.add(id);
    const directory = getSoundDirectory();
    directory.create({ idempotent: true });
    const { uri } = new (loadFileSystem().File)(directory, id);
    if (!(await binding.copyContent(source.uri, uri, MAX_SOUND_FILE_BYTES))) {
      const error = new Error(`Sound file exceeds ${MAX_SOUND_FILE_BYTES} bytes`);
      throw Object.assign(error, { code: 'file_too_large' });
    }
    return { id, name: source.name, uri };
  }

  return {
    async pickRingtone() {
      const ringtone = await binding.pickRingtone();
      return ringtone === null ? null : importSound(ringtone);
    },
    async pickAudioFile() {
      const { assets } = await loadDocumentPicker().getDocumentAsync({
        type: ['audio/*', 'application/ogg'],
        copyToCacheDirectory: false,
      });
      const asset = assets?.[0];
      return asset === undefined ? null : importSound(asset);
    },
    async deleteUnusedFiles(usedUris) {
      const directory = getSoundDirectory();
      if (!directory.exists) return;
      for (const file of directory.list()) {
        const isUsed = usedUris.some((uri) => uri.endsWith(`/${file.name}`));
        if (!isUsed && !pickedIds.has(file.name)) file.delete();
      }
    },
  };
}
