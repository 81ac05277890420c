import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the Escape key call `BackHandler` listeners, which react-native-web does not support. */
export function connectBackGesture(): void {
  const listeners = new Set<BackListener>();

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

  document.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    // As on Android, the newest listener runs first, and one that returns true consumes the event.
    [...listeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
  });
}
