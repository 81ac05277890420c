import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { PermissionWarning } from '@/components/modules/permissions/permission-warning';
import { MAX_REPLY_ATTEMPTS } from '@/config/limits';
import type { Alarm } from '@/types/alarm';
import { canRetryReply, isAlarmOpen } from '@/utils/alarm-status';
import { formatReplyNumber, getDisplayStatus } from '@/utils/alarm-text';

/** Tells the user what an acknowledgement will send, or what to do when a retry cannot help. */
export function ReplyAdvice({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();

  if (isAlarmOpen(alarm) && alarm.replyNumber !== null) {
    const number = formatReplyNumber(alarm);
    return <Banner tone="info" message={t('alarms.detail.replyNumber', { number })} />;
  }
  if (getDisplayStatus(alarm) !== 'ack_sms_failed') return null;

  if (!canRetryReply(alarm)) {
    const message =
      alarm.replyError === 'missing_code'
        ? t('alarms.detail.missingCode')
        : t('alarms.detail.attemptsExhausted', { total: MAX_REPLY_ATTEMPTS });
    return <Banner tone="warning" message={message} />;
  }
  return <PermissionWarning name="send_sms" message={t('alarms.detail.permissionMissing')} />;
}
