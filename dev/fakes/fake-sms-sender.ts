import { REPLY_TIMEOUT_MS } from '@/config/limits';
import type { SmsSender } from '@/types/alarm-device';

import { createCodedError } from './coded-error';
import type { FakeContext } from './fake-process';
import type { OutgoingSms, PhoneState, SmsSendOutcome } from './phone-state';

export const LATE_SUCCESS_DELAY_MS = REPLY_TIMEOUT_MS + 15_000;

function getSendOutcome(state: PhoneState): SmsSendOutcome {
  if (state.permissions.send_sms !== 'granted') return 'permission';
  return state.isAirplaneModeOn ? 'no_service' : state.smsSendOutcome;
}

export function createFakeSmsSender({ store, systemClock, process }: FakeContext): SmsSender {
  function transmitSms(sms: OutgoingSms): void {
    store.setState((state) => ({ sentSms: [...state.sentSms, sms] }));
  }

  /** The radio transmits even after a kill, but only a live process receives the result. */
  function transmitSmsLate(sms: OutgoingSms): Promise<void> {
    const isAlive = process.createLivenessCheck();
    return new Promise((resolve) => {
      systemClock.startTimer(() => {
        transmitSms(sms);
        if (isAlive()) resolve();
      }, LATE_SUCCESS_DELAY_MS);
    });
  }

  return {
    async send(number, body, subscriptionId) {
      const sms = { number, body, subscriptionId };
      store.setState((state) => ({ attemptedSms: [...state.attemptedSms, sms] }));
      const outcome = getSendOutcome(store.getState());
      switch (outcome) {
        case 'success':
          return transmitSms(sms);
        case 'late_success':
          return transmitSmsLate(sms);
        case 'no_response':
          return new Promise(() => {});
        default:
          throw createCodedError(outcome);
      }
    },
  };
}
