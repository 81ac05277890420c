import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALARM_COLORS, RADII } from '@/config/theme';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import type { Alarm } from '@/types/alarm';
import { formatCountdown } from '@/utils/formatter';

import { AlarmText } from './alarm-text';

export function Countdown({ alarm, isSounding }: { alarm: Alarm; isSounding: boolean }) {
  const { t } = useTranslation();
  const secondsUntilExpiry = useRemainingSeconds(alarm);
  const remainingSec = isSounding ? secondsUntilExpiry : 0;

  return (
    <View accessible role="timer" style={styles.countdown}>
      <View style={styles.labels}>
        <AlarmText color="secondaryText" style={styles.label}>
          {t(isSounding ? 'alarmScreen.countdown' : 'alarmScreen.timedOut')}
        </AlarmText>
        <AlarmText variant="display" style={styles.time}>
          {formatCountdown(remainingSec)}
        </AlarmText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * remainingSec) / alarm.durationSec}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  label: { flex: 1, paddingBottom: 4 },
  time: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: RADII.pill, backgroundColor: ALARM_COLORS.track },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: ALARM_COLORS.text },
});
