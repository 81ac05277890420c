import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/config/theme';
import { type HapticType, useHaptics } from '@/hooks/use-haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticType;
  onPress(): void;
}

/** Base of every control: button role, minimum target size and pressed feedback. */
export function Touchable({ style, disabled, haptic, onPress, ...props }: TouchableProps) {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
