import type { Icon as IconGlyph } from 'iconsax-react-nativejs';

import { type ColorName, ROW_ICON_SIZE } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export type { IconGlyph };

interface IconProps {
  icon: IconGlyph;
  color?: ColorName;
  size?: number;
  variant?: 'Bold' | 'Linear';
}

export function Icon({
  icon: Glyph,
  color = 'primary',
  size = ROW_ICON_SIZE,
  variant = 'Bold',
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph color={colors[color]} size={size} variant={variant} style={{ flexShrink: 0 }} />;
}
