import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake, Logger } from '@/types/system-device';

/** expo-keep-awake rejects without a current activity; AlarmActivity sets its own window flag. */
export function createKeepAwake(logger: Logger): KeepAwake {
  let activationCount = 0;
  return {
    activate() {
      const tag = `alarm-${++activationCount}`;
      activateKeepAwakeAsync(tag).catch((error) => logger.logError('activateKeepAwake', error));
      return () => {
        deactivateKeepAwake(tag).catch((error) => logger.logError('deactivateKeepAwake', error));
      };
    },
  };
}
