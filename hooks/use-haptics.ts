import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { useCallback } from 'react';

import { useRuntime } from '@/providers/runtime-context';

// These constants exist on Android 8. View haptics also leave an alarm's vibration running.
const HAPTIC_TYPES = {
  selection: AndroidHaptics.Clock_Tick,
  press: AndroidHaptics.Virtual_Key,
  confirmation: AndroidHaptics.Long_Press,
};

export type HapticType = keyof typeof HAPTIC_TYPES;

export function useHaptics(): (type: HapticType) => void {
  const { logger } = useRuntime().device;
  return useCallback(
    (type) => {
      performAndroidHapticsAsync(HAPTIC_TYPES[type]).catch((error: unknown) =>
        logger.logError('playHaptic', error),
      );
    },
    [logger],
  );
}
