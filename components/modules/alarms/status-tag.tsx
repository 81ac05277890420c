import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Tag } from '@/components/ui/tag';
import { RADII } from '@/config/theme';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { useTheme } from '@/hooks/use-theme';
import type { Alarm } from '@/types/alarm';
import { getDisplayStatus, joinDetails } from '@/utils/alarm-text';
import { formatCountdown } from '@/utils/formatter';

import { STATUS_APPEARANCES } from './alarm-appearance';

export function StatusTag({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(alarm);
  if (status === 'sounding') {
    return (
      <View style={styles.container}>
        <Pulse />
        <CountdownTag alarm={alarm} />
      </View>
    );
  }
  return (
    <Tag
      label={t(`alarms.status.${status}`)}
      tone={STATUS_APPEARANCES[status].tone}
      icon={status === 'ack_sms_failed' ? Danger : undefined}
    />
  );
}

function CountdownTag({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const countdown = formatCountdown(useRemainingSeconds(alarm));
  return <Tag tone="sounding" label={joinDetails([t('alarms.status.sounding'), countdown])} />;
}

/** Reanimated skips the animation when the system asks for reduced motion. */
function Pulse() {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.05);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 700 }), -1, true));
  }, [opacity]);
  return <Animated.View style={[styles.pulse, { backgroundColor: colors.sounding }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pulse: { position: 'absolute', inset: -4, borderRadius: RADII.card + 4 },
});
