import type {
  ContactPicker,
  KeepAwake,
  Logger,
  Permissions,
  SoundLibrary,
  SystemSettings,
} from '@/types/system-device';

import { createCodedError } from './coded-error';
import type { FakeContext } from './fake-process';

export function createFakePermissions({ store }: FakeContext): Permissions {
  return {
    getStates: async () => store.getState().permissions,
    openSettings: async (name) => store.setState({ openedSettingsScreen: name }),

    async request(name) {
      const { permissions, permissionRequestResult } = store.getState();
      if (permissions[name] !== 'denied') return;
      store.setState({ permissions: { ...permissions, [name]: permissionRequestResult } });
    },
  };
}

const WATCHED_FIELDS = ['permissions', 'systemStatus', 'locale', 'isDoNotDisturbOn'] as const;

export function createFakeSystemSettings({ store, process }: FakeContext): SystemSettings {
  const changes = process.createEmitter<void>();
  store.subscribe((state, previousState) => {
    if (WATCHED_FIELDS.some((field) => state[field] !== previousState[field])) changes.emit();
  });

  return {
    getStatus: async () => store.getState().systemStatus,
    openScreen: async (screen) => store.setState({ openedSettingsScreen: screen }),
    onChange: changes.subscribe,
  };
}

export function createFakeContactPicker({ store }: FakeContext): ContactPicker {
  return { pick: async () => store.getState().contactPickerResult };
}

export function createFakeSoundLibrary({ store }: FakeContext): SoundLibrary {
  async function pickSound() {
    const result = store.getState().soundPickerResult;
    if (result === 'file_too_large') throw createCodedError(result);
    return result;
  }
  // The fake pickers copy no file, so there is none to delete.
  return { pickRingtone: pickSound, pickAudioFile: pickSound, deleteUnusedFiles: async () => {} };
}

export function createFakeKeepAwake({ store, process }: FakeContext): KeepAwake {
  function changeCount(delta: number): void {
    store.setState((state) => ({ keepAwakeCount: state.keepAwakeCount + delta }));
  }

  return {
    activate() {
      const isAlive = process.createLivenessCheck();
      changeCount(1);
      return () => {
        if (isAlive()) changeCount(-1);
      };
    },
  };
}

export function createFakeLogger({ store }: FakeContext): Logger {
  return {
    logError(operation, error) {
      store.setState((state) => ({ loggedErrors: [...state.loggedErrors, { operation, error }] }));
    },
  };
}
