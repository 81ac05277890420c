import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TEXT_VARIANTS, type TextVariant } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

/** React Native's `Text` ignores `aria-live`, so a live region needs `accessibilityLiveRegion`. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
