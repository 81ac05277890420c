import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { SmsSendErrorCode } from '@/types/alarm';
import type { SmsSender } from '@/types/alarm-device';

/** `Activity.RESULT_OK`. */
const RESULT_OK = -1;
/** Radio off, no service, radio not available, and the radio layer's form of the last. */
const NO_SERVICE_RESULT_CODES = [2, 4, 9, 100];

function createSendError(code: SmsSendErrorCode, message: string, cause?: unknown): Error {
  return Object.assign(new Error(message, { cause }), { code });
}

export function createSmsSender(binding: SmsAlarmBinding): SmsSender {
  return {
    async send(number, body, subscriptionId) {
      const resultCode = await binding.sendSms(number, body, subscriptionId).catch((error) => {
        const code = error?.code === 'ERR_SMS_PERMISSION' ? 'permission' : 'failed';
        throw createSendError(code, 'SmsManager did not accept the SMS', error);
      });
      if (resultCode === RESULT_OK) return;
      const code = NO_SERVICE_RESULT_CODES.includes(resultCode) ? 'no_service' : 'failed';
      throw createSendError(code, `SmsManager reported resultCode ${resultCode}`);
    },
  };
}
