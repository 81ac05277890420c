import type { ModuleEvent, SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { Unsubscribe } from '@/types/alarm-device';

export function subscribeToEvent(
  binding: SmsAlarmBinding,
  event: ModuleEvent,
  listener: () => void,
): Unsubscribe {
  const subscription = binding.addListener(event, listener);
  return () => subscription.remove();
}
