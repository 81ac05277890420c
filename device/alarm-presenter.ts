import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { AlarmPresenter } from '@/types/alarm-device';
import type { Logger } from '@/types/system-device';

import { subscribeToEvent } from './native-events';

export function createAlarmPresenter(binding: SmsAlarmBinding, logger: Logger): AlarmPresenter {
  return {
    showNotification: (notification) => binding.showNotification(notification),
    hideNotification: () => binding.hideNotification(),
    openAlarmScreen: () => binding.openAlarmScreen(),
    closeAlarmScreen: () => binding.closeAlarmScreen(),
    onAcknowledge(listener) {
      function emitAcknowledgements() {
        binding
          .takeAcknowledgedAlarmIds()
          .then((alarmIds) => alarmIds.forEach((alarmId) => listener(alarmId)))
          .catch((error) => logger.logError('takeAcknowledgedAlarmIds', error));
      }
      const unsubscribe = subscribeToEvent(binding, 'onAcknowledge', emitAcknowledgements);
      // A press that started the process was recorded before any listener existed.
      emitAcknowledgements();
      return unsubscribe;
    },
  };
}
