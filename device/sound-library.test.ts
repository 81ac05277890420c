import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { MAX_SOUND_FILE_BYTES } from '@/config/limits';
import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import { createFakeBinding } from '@/test/support/fake-binding';

import { createSoundLibrary } from './sound-library';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const RINGTONE = { name: 'Argon', uri: 'content://media/internal/audio/media/12' };
const directory = new Directory(Paths.document, 'sounds');

function createHarness(id: string, functions: Partial<SmsAlarmBinding> = {}) {
  const { binding } = createFakeBinding({
    pickRingtone: async () => RINGTONE,
    copyContent: jest.fn(async (_sourceUri, destinationUri) => {
      new File(destinationUri).create();
      return true;
    }),
    ...functions,
  });
  return { binding, library: createSoundLibrary(binding, () => id) };
}

const getFileNames = () => directory.list().map((file) => file.name);

afterEach(() => {
  if (directory.exists) directory.delete();
});

it("copies a picked ringtone into the app's files", async () => {
  const { binding, library } = createHarness('a');
  const { uri } = new File(directory, 'a');

  await expect(library.pickRingtone()).resolves.toEqual({ id: 'a', name: 'Argon', uri });
  expect(binding.copyContent).toHaveBeenCalledWith(RINGTONE.uri, uri, MAX_SOUND_FILE_BYTES);
});

it('resolves with null when the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(createHarness('a').library.pickAudioFile()).resolves.toBeNull();
});

it('rejects a file above the size limit with file_too_large', async () => {
  const assets = [{ ...RINGTONE, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const { library } = createHarness('a', { copyContent: async () => false });

  await expect(library.pickAudioFile()).rejects.toMatchObject({ code: 'file_too_large' });
});

it('deletes only the unused files of an earlier runtime', async () => {
  const usedSound = await createHarness('used').library.pickRingtone();
  await createHarness('unused').library.pickRingtone();
  const { library } = createHarness('unsaved');
  await library.pickRingtone();
  await library.deleteUnusedFiles([usedSound?.uri ?? '', 'bundled:siren']);

  expect(getFileNames().sort()).toEqual(['unsaved', 'used']);
});
