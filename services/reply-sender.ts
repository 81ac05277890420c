import { Mutex } from 'async-mutex';

import { REPLY_TIMEOUT_MS } from '@/config/limits';
import type { Alarm, SmsSendErrorCode } from '@/types/alarm';
import { isReplyInFlight } from '@/utils/alarm-status';

import { finishReply } from './alarm-transitions';
import type { EventQueue } from './event-queue';
import type { ServiceContext } from './service-context';

function getErrorCode(error: unknown): SmsSendErrorCode {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  return code === 'permission' || code === 'no_service' ? code : 'failed';
}

/** Sends replies one at a time, outside the event queue; each result is a new event. */
export function createReplySender(context: ServiceContext, events: EventQueue) {
  const { alarmCache, device, tasks } = context;
  const mutex = new Mutex();

  function recordResult(alarmId: string, errorCode: SmsSendErrorCode | null): Promise<void> {
    return events.runEvent(async () => {
      const alarm = await alarmCache.findAlarm(alarmId);
      if (alarm === null || alarm.state === 'ack_sms') return;
      alarmCache.updateAlarm(alarm, finishReply(alarm, errorCode, device.clock.getTime()));
    });
  }

  async function sendReply({ id, replyNumber, replyBody, subscriptionId }: Alarm): Promise<void> {
    if (replyNumber === null || replyBody === null) {
      throw new Error(`Alarm ${id} has a reply in flight but no replyNumber or replyBody`);
    }
    // A retry is obsolete when the attempt before it succeeded while it was queued.
    if ((await alarmCache.findAlarm(id).catch(() => null))?.state === 'ack_sms') return;

    const sendResult = device.smsSender
      .send(replyNumber, replyBody, subscriptionId)
      .then(() => null, getErrorCode);
    const result = await new Promise<SmsSendErrorCode | null | 'timeout'>((resolve) => {
      const cancelTimer = device.clock.startTimer(() => resolve('timeout'), REPLY_TIMEOUT_MS);
      void sendResult.then(resolve).then(cancelTimer);
    });
    if (result !== 'timeout') return recordResult(id, result);

    // Android can send after the timeout, for example once the user confirms a system prompt.
    const timeoutEvent = recordResult(id, 'failed');
    void sendResult.then((lateResult) => {
      if (lateResult === null) tasks.spawnTask('recordLateReply', () => recordResult(id, null));
    });
    return timeoutEvent;
  }

  return {
    /** Call after the event that started the replies, so that a crash cannot send one twice. */
    enqueueReplies(alarms: Alarm[]): void {
      for (const alarm of alarms.filter(isReplyInFlight)) {
        tasks.spawnTask('sendReply', () => mutex.runExclusive(() => sendReply(alarm)));
        tasks.requireHeadlessTask();
      }
    },
  };
}
