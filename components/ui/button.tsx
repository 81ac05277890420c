import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'style' | 'aria-label'
> {
  label: string;
  variant?: 'fill' | 'outline' | 'text';
  /** `danger` marks a destructive action. */
  color?: ColorName;
  icon?: IconGlyph;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'fill',
  color = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const contentColor = variant === 'fill' ? 'onPrimary' : color;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      haptic="press"
    >
      <View
        style={[
          styles.pill,
          isCompact ? styles.compact : styles.regular,
          variant === 'fill' && { backgroundColor: colors[color] },
          variant === 'outline' && { borderWidth: 1.5, borderColor: colors[color] },
          variant === 'text' && styles.text,
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[contentColor]} />}
        {!isLoading && icon && <Icon icon={icon} color={contentColor} variant="Linear" size={20} />}
        <Text
          variant={isCompact ? 'smallBold' : 'bodyBold'}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  regular: { flexGrow: 1, minHeight: 56, paddingHorizontal: 20 },
  compact: { minHeight: 40, paddingHorizontal: 17 },
  text: { paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
