import type { TFunction } from 'i18next';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import MessageTick from 'iconsax-react-nativejs/dist/esm/MessageTick';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';

import type { IconGlyph } from '@/components/ui/icon';
import { MAX_REPLY_ATTEMPTS } from '@/config/limits';
import type { Tone } from '@/config/theme';
import type { Alarm } from '@/types/alarm';
import { getSoundingStart, isReplyInFlight } from '@/utils/alarm-status';
import { formatReplyNumber, joinDetails } from '@/utils/alarm-text';
import type { Formatter } from '@/utils/formatter';

export interface TimelineEvent {
  time: number;
  icon: IconGlyph;
  tone: Tone;
  title: string;
  details: string[];
}

/** Returns the alarm's events in the order of its life cycle. */
export function getTimelineEvents(alarm: Alarm, t: TFunction, formatter: Formatter) {
  const soundingStartedAt = getSoundingStart(alarm);
  const describeRepeat = (position: number) =>
    t('alarms.timeline.repeatCount', { position, total: alarm.maxRepeatCount });

  const events: TimelineEvent[] = [
    {
      time: alarm.receivedAt,
      icon: alarm.kind === 'sms' ? Sms : Notification,
      tone: 'primary',
      title: t(`alarms.timeline.start.${alarm.kind}`),
      details: [],
    },
  ];
  if (alarm.repeatCount > 0) {
    events.push({
      time: soundingStartedAt,
      icon: Notification,
      tone: 'primary',
      title: t('alarms.timeline.repeated'),
      details: [describeRepeat(alarm.repeatCount)],
    });
  }
  if (alarm.stoppedAt !== null && alarm.state !== 'sounding') {
    // A clock change can put `stoppedAt` outside the sounding period.
    const elapsedSec = Math.round((alarm.stoppedAt - soundingStartedAt) / 1000);
    const duration = formatter.formatDuration(Math.min(Math.max(elapsedSec, 0), alarm.durationSec));
    events.push({
      time: alarm.stoppedAt,
      icon: VolumeSlash,
      tone: 'primary',
      title: t('alarms.timeline.stopped'),
      details: [t('alarms.timeline.stoppedAfter', { duration })],
    });
  }
  if (alarm.nextRepeatAt !== null) {
    events.push({
      time: alarm.nextRepeatAt,
      icon: Clock,
      tone: 'warning',
      title: t('alarms.timeline.nextRepeat'),
      details: [describeRepeat(alarm.repeatCount + 1)],
    });
  }
  if (alarm.ackAt !== null && alarm.ackFrom !== null) {
    events.push({
      time: alarm.ackAt,
      icon: TickCircle,
      tone: 'success',
      title: t('alarms.timeline.acknowledged'),
      details: [t(`alarms.timeline.origin.${alarm.ackFrom}`)],
    });
    if (alarm.replyNumber !== null) {
      events.push({
        time: alarm.replyStartedAt ?? alarm.replyFinishedAt ?? alarm.ackAt,
        ...describeReply(alarm, t),
      });
    }
  }
  return events;
}

function describeReply(alarm: Alarm, t: TFunction): Omit<TimelineEvent, 'time'> {
  const recipient = t('alarms.timeline.recipient', { number: formatReplyNumber(alarm) });
  if (isReplyInFlight(alarm)) {
    return {
      icon: Send2,
      tone: 'neutral',
      title: t('alarms.status.sending'),
      details: [recipient],
    };
  }
  if (alarm.state === 'ack_sms') {
    const title = t('alarms.timeline.replySent');
    return { icon: MessageTick, tone: 'info', title, details: [recipient] };
  }

  const error = alarm.replyError ?? 'failed';
  const attempt =
    error !== 'missing_code' &&
    t('alarms.timeline.attempt', { position: alarm.replyAttempts, total: MAX_REPLY_ATTEMPTS });
  return {
    icon: Warning2,
    tone: 'warning',
    title: t(
      error === 'interrupted' ? 'alarms.timeline.replyInterrupted' : 'alarms.timeline.replyFailed',
    ),
    details: [recipient, joinDetails([t(`alarms.replyError.${error}`), attempt])],
  };
}
