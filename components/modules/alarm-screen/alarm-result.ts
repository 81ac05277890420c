import type { TFunction } from 'i18next';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import MessageTick from 'iconsax-react-nativejs/dist/esm/MessageTick';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';

import type { IconGlyph } from '@/components/ui/icon';
import { ALARM_COLORS } from '@/config/theme';
import type { Alarm } from '@/types/alarm';
import { canRetryReply, isReplyInFlight } from '@/utils/alarm-status';
import { formatReplyNumber } from '@/utils/alarm-text';

export interface AlarmResult {
  icon: IconGlyph;
  backgroundColor: string;
  title: string;
  message: string;
}

/** Describes an acknowledged alarm. An `alarm` that is still open yields no claim about a reply. */
export function getAlarmResult(alarm: Alarm, t: TFunction): AlarmResult {
  const { success, info, warning, neutral } = ALARM_COLORS.results;
  const title = t('alarmScreen.result.acknowledged');
  const number = formatReplyNumber(alarm);

  if (isReplyInFlight(alarm)) {
    return { icon: Send2, backgroundColor: neutral, title, message: t('alarms.status.sending') };
  }
  if (alarm.state === 'ack_sms') {
    const message = t('alarmScreen.result.sent', { number });
    return { icon: MessageTick, backgroundColor: info, title, message };
  }
  if (alarm.state === 'ack_sms_failed') {
    const reason = t(`alarms.replyError.${alarm.replyError ?? 'failed'}`);
    return {
      icon: Danger,
      backgroundColor: warning,
      title: t('alarmScreen.result.failed'),
      message: canRetryReply(alarm) ? t('alarmScreen.result.retryHint', { reason }) : reason,
    };
  }
  const hasReply = alarm.replyNumber !== null;
  return {
    icon: TickCircle,
    backgroundColor: hasReply ? neutral : success,
    title,
    message: t(hasReply ? 'alarmScreen.result.stopped' : 'alarmScreen.result.phone'),
  };
}
