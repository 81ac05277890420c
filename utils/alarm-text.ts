import type { TFunction } from 'i18next';

import { MAX_DISPLAYED_COUNT } from '@/config/limits';
import type { Alarm, AlarmState } from '@/types/alarm';

import { isReplyInFlight } from './alarm-status';
import { formatSender } from './sender';

export type DisplayStatus = AlarmState | 'sending';

export function getDisplayStatus(alarm: Alarm): DisplayStatus {
  return isReplyInFlight(alarm) ? 'sending' : alarm.state;
}

/** Uses no-break spaces, so that the number stays on one line inside a sentence. */
export function formatReplyNumber(alarm: Alarm): string {
  return formatSender(alarm.replyNumber ?? '').replaceAll(' ', '\u00A0');
}

export function getDisplayedBody({ body }: Pick<Alarm, 'body'>, t: TFunction): string {
  return body.trim() || t('alarms.emptyBody');
}

export function getAcknowledgeLabel(alarm: Alarm, t: TFunction): string {
  return t(alarm.replyNumber === null ? 'alarms.acknowledge' : 'alarms.acknowledgeAndReply');
}

/** Joins the non-empty `details` into one line. */
export function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
