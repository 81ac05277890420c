import type { FakePhone } from '../fakes/fake-phone';
import type { PhoneState } from '../fakes/phone-state';

const STORAGE_KEY = 'rousebell-preview';

/** The fields that survive a page reload, which simulates a process restart. */
const SAVED_FIELDS = [
  'isLocked',
  'ringerMode',
  'isDoNotDisturbOn',
  'isAirplaneModeOn',
  'permissions',
  'permissionRequestResult',
  'systemStatus',
  'locale',
  'smsSendOutcome',
  'isStorageFull',
  'isDatabaseOpenFailing',
  'pendingSms',
  'senderFilterEntries',
  'followUpNotifications',
  'sentSms',
] satisfies (keyof PhoneState)[];

interface SavedState {
  phoneState: Partial<PhoneState>;
  /** Simulated time minus real time. */
  timeOffsetMs: number;
}

export function loadSavedState(): SavedState | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as SavedState | null;
}

/** Saves the phone whenever the page unloads. Returns a function that discards it instead. */
export function persistPhone({ store, device }: FakePhone): () => void {
  function saveState(): void {
    const state = store.getState();
    const savedState: SavedState = {
      phoneState: Object.fromEntries(SAVED_FIELDS.map((field) => [field, state[field]])),
      timeOffsetMs: device.clock.getTime() - Date.now(),
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(savedState));
  }

  saveState();
  window.addEventListener('pagehide', saveState);
  return () => {
    window.removeEventListener('pagehide', saveState);
    localStorage.removeItem(STORAGE_KEY);
  };
}
