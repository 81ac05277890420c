import type { Clock } from '@/types/alarm-device';

import { createEmitter, type Emitter } from './emitter';
import type { FakeClock } from './fake-clock';
import type { PhoneStore } from './phone-state';

export type BackgroundTask = () => Promise<void>;

/** The app's process: it owns the JavaScript timers, the listeners and the running tasks. */
export interface FakeProcess {
  /** Its timers are cancelled by `kill`. */
  clock: Clock;
  /** Its listeners are removed by `kill`. */
  createEmitter<Event>(): Emitter<Event>;
  /** Returns a function that is true until the next `kill`. */
  createLivenessCheck(): () => boolean;
  setBackgroundTask(task: BackgroundTask | null): void;
  runBackgroundTask(): void;
  onKill(listener: () => void): void;
  kill(): void;
}

/** The dependencies that the fakes share. */
export interface FakeContext {
  store: PhoneStore;
  /** Its timers belong to the operating system and survive `process.kill`. */
  systemClock: FakeClock;
  process: FakeProcess;
}

export function createFakeProcess(store: PhoneStore, systemClock: FakeClock): FakeProcess {
  const kills = createEmitter<void>();
  let backgroundTask: BackgroundTask | null = null;
  let killCount = 0;

  function createLivenessCheck(): () => boolean {
    const initialKillCount = killCount;
    return () => killCount === initialKillCount;
  }

  function startTimer(callback: () => void, delayMs: number): () => void {
    const cancelSystemTimer = systemClock.startTimer(() => {
      unsubscribe();
      callback();
    }, delayMs);
    const unsubscribe = kills.subscribe(cancelTimer);

    function cancelTimer(): void {
      unsubscribe();
      cancelSystemTimer();
    }
    return cancelTimer;
  }

  function changeActiveTaskCount(delta: number): void {
    store.setState((state) => ({ activeTaskCount: state.activeTaskCount + delta }));
  }

  async function runBackgroundTask(): Promise<void> {
    const isAlive = createLivenessCheck();
    // A native task never starts inside the call that requests it.
    await Promise.resolve();
    if (backgroundTask === null || !isAlive()) return;
    changeActiveTaskCount(1);
    await backgroundTask();
    if (isAlive()) changeActiveTaskCount(-1);
  }

  return {
    clock: { getTime: systemClock.getTime, getElapsedTime: systemClock.getElapsedTime, startTimer },
    createLivenessCheck,
    onKill: kills.subscribe,
    runBackgroundTask: () => void runBackgroundTask(),

    createEmitter<Event>() {
      const emitter = createEmitter<Event>();
      kills.subscribe(emitter.removeListeners);
      return emitter;
    },

    setBackgroundTask(task) {
      backgroundTask = task;
    },

    kill() {
      killCount += 1;
      kills.emit();
      store.setState({
        activeTaskCount: 0,
        isAlarmScreenVisible: false,
        keepAwakeCount: 0,
        playback: null,
        previewSoundUri: null,
        soundingNotification: null,
      });
    },
  };
}
