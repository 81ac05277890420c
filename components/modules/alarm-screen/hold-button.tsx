import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { HOLD_DURATION_MS } from '@/config/limits';
import { ALARM_COLORS } from '@/config/theme';
import { useHaptics } from '@/hooks/use-haptics';
import { useRuntime } from '@/providers/runtime-context';

import { AlarmText } from './alarm-text';

const HEIGHT = 88;
const PRESS_RETENTION_OFFSET = 60;
// The fill reports progress: with reduced motion it would jump to full and invite a release.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  onHoldChange(isHolding: boolean): void;
  /** Called at most once per press, with the callback that was current when the press began. */
  onComplete(): void;
}

export function HoldButton({ label, onHoldChange, onComplete }: HoldButtonProps) {
  const { t } = useTranslation();
  const { clock } = useRuntime().device;
  const playHaptic = useHaptics();
  const holdRef = useRef<{ cancelTimer(): void; onComplete(): void }>(null);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEffect(
    () => () => {
      holdRef.current?.cancelTimer();
      onHoldChange(false);
    },
    [onHoldChange],
  );

  function startHold() {
    holdRef.current?.cancelTimer();
    // Pressable cancels `onLongPress` once the finger moves 10 dp; this timer covers that case.
    holdRef.current = { cancelTimer: clock.startTimer(completeHold, HOLD_DURATION_MS), onComplete };
    onHoldChange(true);
    playHaptic('press');
    progress.set(withTiming(1, FILL_TIMING));
  }

  function endHold() {
    holdRef.current?.cancelTimer();
    holdRef.current = null;
    onHoldChange(false);
    progress.set(0);
  }

  function completeHold() {
    if (holdRef.current === null) return;
    holdRef.current.onComplete();
    endHold();
    playHaptic('confirmation');
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={() => onComplete()}
      delayLongPress={HOLD_DURATION_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startHold}
      onPressOut={endHold}
      onLongPress={completeHold}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <AlarmText variant="heading" color="onButton" align="center">
        {label}
      </AlarmText>
      <AlarmText variant="smallSemiBold" color="onButton" align="center">
        {t('alarmScreen.holdHint')}
      </AlarmText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: HEIGHT / 2,
    backgroundColor: ALARM_COLORS.button,
    overflow: 'hidden',
    userSelect: 'none',
  },
  fill: {
    ...StyleSheet.absoluteFill,
    backgroundColor: ALARM_COLORS.buttonProgress,
    transformOrigin: 'left',
  },
});
