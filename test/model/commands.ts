import assert from 'node:assert/strict';

import type { PhoneConditionChanges } from '@/dev/fakes/phone-state';
import type { ServiceHarness } from '@/test/support/service-harness';
import type { SourceValues } from '@/types/source';

import { CODE_MARKER, IGNORED_PHRASE, SENDER_SLOTS } from './command-arbitraries';
import { countSendAttempts, readStoredAlarms } from './invariants';
import {
  addAlarm,
  advanceModel,
  applyDueDeadlines,
  getVisibleAlarms,
  type Model,
  type ModelAlarm,
  restartHeartbeat,
} from './reference-model';

function hasReply({ smsId, source, body }: ModelAlarm): boolean {
  const hasCode = source.replyTemplate === null || body.includes(CODE_MARKER);
  return smsId !== null && source.ackNumber !== null && hasCode;
}

function acknowledgeInModel(alarm: ModelAlarm): void {
  if (alarm.phase !== 'acknowledged' && hasReply(alarm)) alarm.expectedReplyCount += 1;
  alarm.phase = 'acknowledged';
}

/** Each command acts on the real services and on the model. */
export function createCommands(harness: ServiceHarness, model: Model) {
  let smsCount = 0;

  /** `index` counts from the newest alarm. The invariants keep both lists in the same order. */
  async function selectAlarm(index: number) {
    const alarms = getVisibleAlarms(model);
    if (alarms.length === 0) return null;
    const position = -1 - (index % alarms.length);
    return {
      expected: alarms.at(position)!,
      stored: (await readStoredAlarms(harness)).at(position)!,
    };
  }

  /** A kill drops the replies that were queued but not yet passed to the sender. */
  function dropQueuedReplies(): void {
    for (const alarm of model.alarms) alarm.expectedReplyCount = countSendAttempts(harness, alarm);
  }

  function changeClock(offsetMs: number): void {
    harness.clock.setTime(harness.clock.getTime() + offsetMs);
  }

  return {
    async saveSource(slotIndex: number, values: SourceValues) {
      const previous = model.sources[slotIndex];
      const { id, createdAt } = await harness.services.sources.saveSource(
        previous?.id ?? null,
        values,
      );
      const source = { id, createdAt, values, heartbeatTime: previous?.heartbeatTime ?? null };
      const isHeartbeatUnchanged =
        previous?.values.enabled === values.enabled &&
        previous.values.heartbeatTimeoutSec === values.heartbeatTimeoutSec;
      if (!isHeartbeatUnchanged) restartHeartbeat(model, source);
      model.sources[slotIndex] = source;
    },

    async deleteSource(slotIndex: number) {
      const source = model.sources[slotIndex];
      if (source) await harness.services.sources.deleteSource(source.id);
      model.sources[slotIndex] = null;
    },

    async receiveSms(slotIndex: number, senderIndex: number, text: string) {
      const body = `${text} #${++smsCount}.`;
      const smsId = await harness.receiveSms(body, SENDER_SLOTS[slotIndex].senders[senderIndex]);
      const source = model.sources[slotIndex];
      if (!source?.values.enabled) return;
      restartHeartbeat(model, source);
      const hasFilter = source.values.bodyFilter.ignoredPhrases.length > 0;
      if (!(hasFilter && body.includes(IGNORED_PHRASE)))
        addAlarm(model, source.values, smsId, body);
    },

    receiveUnknownSms: (sender: string) => harness.receiveSms('Unrelated', sender),

    /** Acknowledges twice at once, as a double tap does. */
    async acknowledgeAlarm(index: number) {
      const alarm = await selectAlarm(index);
      if (alarm === null) return;
      await Promise.all([
        harness.acknowledgeAlarm(alarm.stored.id, 'alarm_screen'),
        harness.acknowledgeAlarm(alarm.stored.id, 'list'),
      ]);
      acknowledgeInModel(alarm.expected);
    },

    async acknowledgeAll() {
      const openAlarms = getVisibleAlarms(model).filter(({ phase }) => phase !== 'acknowledged');
      const summary = await harness.services.history.getOpenAlarmSummary('');
      assert.equal(summary.replyCount, openAlarms.filter(hasReply).length, 'replyCount');
      await harness.services.alarms.acknowledgeAlarms(summary.alarmIds, 'list');
      openAlarms.forEach(acknowledgeInModel);
    },

    async retryReply(index: number, retryCount: number) {
      for (let retryIndex = 0; retryIndex < retryCount; retryIndex++) {
        const alarm = await selectAlarm(index);
        if (alarm === null) return;
        await harness.settleAfter(harness.services.alarms.retryReply(alarm.stored.id));
        const { state, replyAttempts } = alarm.stored;
        if (state === 'ack_sms_failed' && replyAttempts < 5 && hasReply(alarm.expected)) {
          alarm.expected.expectedReplyCount += 1;
        }
      }
    },

    async deleteAlarm(index: number) {
      const alarm = await selectAlarm(index);
      if (alarm === null) return;
      const deletion = harness.services.alarms.deleteAlarm(alarm.stored.id);
      if (alarm.expected.phase === 'sounding') return assert.rejects(deletion);
      await deletion;
      alarm.expected.isDeleted = true;
    },

    async clearHistory() {
      const storedAlarms = await readStoredAlarms(harness);
      await harness.services.history.clearHistory();
      getVisibleAlarms(model).forEach((alarm, index) => {
        alarm.isDeleted = alarm.phase !== 'sounding' && !storedAlarms[index].isReplyInFlight;
      });
    },

    async advanceTime(durationMs: number) {
      await harness.clock.advance(durationMs);
      advanceModel(model, durationMs);
    },

    changeClock,

    async restartProcess(clockOffsetMs: number) {
      harness.killProcess();
      dropQueuedReplies();
      if (clockOffsetMs !== 0) changeClock(clockOffsetMs);
      await harness.services.start();
    },

    async rebootPhone(downtimeMs: number) {
      dropQueuedReplies();
      await harness.reboot(() => harness.clock.advance(downtimeMs));
      model.now += downtimeMs;
      applyDueDeadlines(model);
    },

    setConditions: (changes: PhoneConditionChanges) => harness.phone.setConditions(changes),
  };
}
