import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable, type TouchableProps } from './touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export interface SwitchProps extends Pick<TouchableProps, 'style' | 'accessibilityHint'> {
  /** Accessible name. */
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** `children` precede the track inside the same target. */
export function Switch({
  label,
  value,
  onValueChange,
  children,
  ...props
}: PropsWithChildren<SwitchProps>) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      {...props}
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      onPress={() => onValueChange(!value)}
    >
      {children}
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.control }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.background }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
