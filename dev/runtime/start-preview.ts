import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { loadAsync } from 'expo-font';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSimulator, type Simulator } from './simulator';
import { connectBackGesture } from '../browser/back-gesture';
import { connectDownloads } from '../browser/downloads';
import { applyFontSize } from '../browser/large-font';
import { suppressClickAfterDrag } from '../browser/mouse-drag';
import { connectSpeaker } from '../browser/speaker';
import { acquireTabLock } from '../browser/tab-lock';

export type StartupState =
  | { status: 'loading' | 'locked_by_other_tab' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; simulator: Simulator };

declare global {
  interface Window {
    /** Set once the preview has started. The end-to-end tests drive the phone through it. */
    simulator: Simulator;
  }
}

export function startPreview(): StoreApi<StartupState> {
  const store = createStore<StartupState>(() => ({ status: 'loading' }));

  async function startSimulator(): Promise<void> {
    await acquireTabLock(() => store.setState({ status: 'locked_by_other_tab' }));
    const [simulator] = await Promise.all([
      createSimulator(),
      loadAsync({ Quicksand_500Medium, Quicksand_600SemiBold, Quicksand_700Bold }),
    ]);
    applyFontSize();
    suppressClickAfterDrag();
    connectBackGesture();
    connectSpeaker(simulator.phone.store);
    connectDownloads(simulator.phone.store);
    window.simulator = simulator;
    store.setState({ status: 'ready', simulator });
  }

  startSimulator().catch((error: unknown) => store.setState({ status: 'failed', error }));
  return store;
}
