import { StyleSheet } from 'react-native';

import { type ColorName, RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'style'> {
  icon: IconGlyph;
  /** Accessible name. */
  label: string;
  variant?: 'outline' | 'fill' | 'plain';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color = 'primary',
  iconSize,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        variant === 'fill' && { backgroundColor: colors[color] },
        style,
      ]}
    >
      <Icon
        icon={icon}
        color={variant === 'fill' ? 'onPrimary' : color}
        size={iconSize}
        variant="Linear"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.pill },
});
