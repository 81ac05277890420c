/** An independent statement of the alarm rules, in monotonic time and without storage. */

import type { SourceValues } from '@/types/source';

export interface ModelSource {
  id: string;
  createdAt: number;
  values: SourceValues;
  heartbeatTime: number | null;
}

export interface ModelAlarm {
  /** Null for a heartbeat alarm. */
  smsId: string | null;
  body: string;
  source: SourceValues;
  phase: 'sounding' | 'not_acknowledged' | 'acknowledged';
  startTime: number;
  repeatCount: number;
  isDeleted: boolean;
  /** Replies requested by an acknowledgement or a retry, less those dropped by a kill. */
  expectedReplyCount: number;
}

export interface Model {
  now: number;
  /** Indexed by sender slot. */
  sources: (ModelSource | null)[];
  alarms: ModelAlarm[];
}

export function addAlarm(model: Model, source: SourceValues, smsId: string | null, body: string) {
  model.alarms.push({
    smsId,
    body,
    source,
    phase: 'sounding',
    startTime: model.now,
    repeatCount: 0,
    isDeleted: false,
    expectedReplyCount: 0,
  });
}

export function restartHeartbeat(model: Model, source: ModelSource): void {
  const { enabled, heartbeatTimeoutSec } = source.values;
  source.heartbeatTime =
    enabled && heartbeatTimeoutSec ? model.now + heartbeatTimeoutSec * 1000 : null;
}

export function getVisibleAlarms(model: Model): ModelAlarm[] {
  return model.alarms.filter((alarm) => !alarm.isDeleted);
}

function getDeadline({ phase, source, startTime, repeatCount }: ModelAlarm): number {
  const stopTime = startTime + source.durationSec * 1000;
  if (phase === 'sounding') return stopTime;
  if (phase === 'acknowledged' || repeatCount >= source.maxRepeatCount) return Infinity;
  return stopTime + (source.repeatIntervalSec ?? Infinity) * 1000;
}

export function applyDueDeadlines(model: Model): void {
  for (const alarm of getVisibleAlarms(model)) {
    if (alarm.phase === 'sounding' && getDeadline(alarm) <= model.now) {
      alarm.phase = 'not_acknowledged';
    }
    if (alarm.phase === 'not_acknowledged' && getDeadline(alarm) <= model.now) {
      alarm.phase = 'sounding';
      alarm.startTime = model.now;
      alarm.repeatCount += 1;
    }
  }
  // Simultaneous heartbeat alarms are raised in the order in which their sources were created.
  const sources = model.sources.filter((source) => source !== null);
  for (const source of sources.sort((a, b) => a.createdAt - b.createdAt)) {
    if ((source.heartbeatTime ?? Infinity) <= model.now) {
      addAlarm(model, source.values, null, '');
      source.heartbeatTime = null;
    }
  }
}

/** Advances the time of a running phone, deadline by deadline. */
export function advanceModel(model: Model, durationMs: number): void {
  const endTime = model.now + durationMs;
  while (model.now < endTime) {
    model.now = Math.min(
      endTime,
      ...getVisibleAlarms(model).map(getDeadline),
      ...model.sources.map((source) => source?.heartbeatTime ?? Infinity),
    );
    applyDueDeadlines(model);
  }
}
