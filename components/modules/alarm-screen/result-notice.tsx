import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RESULT_DURATION_MS } from '@/config/limits';
import { ALARM_COLORS, RADII } from '@/config/theme';
import { useAlarm } from '@/hooks/use-alarm';
import { useTimeout } from '@/hooks/use-timeout';
import type { Alarm } from '@/types/alarm';
import { isAlarmOpen } from '@/utils/alarm-status';
import { getDisplayStatus } from '@/utils/alarm-text';

import { getAlarmResult } from './alarm-result';
import { AlarmText } from './alarm-text';

interface ResultNoticeProps {
  acknowledgedAlarm: Alarm;
  onExpire(): void;
}

/** Confirms an acknowledgement beside the next alarm. A later failure posts a notification. */
export function ResultNotice({ acknowledgedAlarm, onExpire }: ResultNoticeProps) {
  const { t } = useTranslation();
  const alarm = useAlarm(acknowledgedAlarm.id).data ?? acknowledgedAlarm;
  const { icon: ResultIcon, backgroundColor } = getAlarmResult(alarm, t);
  useTimeout(onExpire, RESULT_DURATION_MS);

  return (
    <View accessible aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <ResultIcon color={ALARM_COLORS.text} size={22} variant="Bold" />
      <View style={styles.texts}>
        <AlarmText variant="smallBold" numberOfLines={1}>
          {t('alarmScreen.result.previous')}
        </AlarmText>
        {!isAlarmOpen(alarm) && (
          <AlarmText variant="small" numberOfLines={1}>
            {t(`alarms.status.${getDisplayStatus(alarm)}`)}
          </AlarmText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 24,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.banner,
  },
  texts: { flex: 1 },
});
