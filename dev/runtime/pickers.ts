import { createStore } from 'zustand/vanilla';

import { SAMPLE_CONTACTS, SAMPLE_SOUNDS } from './sample-data';
import type { FakePhone } from '../fakes/fake-phone';
import type { PhoneConditionChanges } from '../fakes/phone-state';

interface PickerOption {
  label: string;
  result: PhoneConditionChanges;
}

export interface OpenPicker {
  title: string;
  options: PickerOption[];
  /** Null cancels the picker. */
  select(option: PickerOption | null): void;
}

const CONTACT_OPTIONS = SAMPLE_CONTACTS.map<PickerOption>((contact) => ({
  label: `${contact.name} · ${contact.number}`,
  result: { contactPickerResult: contact },
}));
const RINGTONE_OPTIONS = SAMPLE_SOUNDS.map<PickerOption>((sound) => ({
  label: sound.name,
  result: { soundPickerResult: sound },
}));
const AUDIO_FILE_OPTIONS: PickerOption[] = [
  ...RINGTONE_OPTIONS,
  { label: 'Long recording (48 MB)', result: { soundPickerResult: 'file_too_large' } },
];

/** Returns `phone` with pickers that ask for their result in a dialog. */
export function addPickerDialogs(phone: FakePhone) {
  const { contactPicker, soundLibrary } = phone.device;
  const pickerStore = createStore<OpenPicker | null>(() => null);

  async function showPicker(title: string, options: PickerOption[]): Promise<void> {
    const option = await new Promise<PickerOption | null>((select) => {
      pickerStore.setState({ title, options, select });
    });
    pickerStore.setState(null);
    phone.setConditions(option?.result ?? { contactPickerResult: null, soundPickerResult: null });
  }

  const device = {
    ...phone.device,
    contactPicker: { pick: () => showPicker('Contacts', CONTACT_OPTIONS).then(contactPicker.pick) },
    soundLibrary: {
      ...soundLibrary,
      pickRingtone: () => showPicker('Ringtones', RINGTONE_OPTIONS).then(soundLibrary.pickRingtone),
      pickAudioFile: () => showPicker('Files', AUDIO_FILE_OPTIONS).then(soundLibrary.pickAudioFile),
    },
  };
  return { phone: { ...phone, device }, pickerStore };
}
