import { Text, type TextProps } from '@/components/ui/text';
import { MAX_CONTROL_FONT_SCALE } from '@/config/alarm-screen';
import { ALARM_COLORS } from '@/config/theme';

interface AlarmTextProps extends Omit<TextProps, 'color'> {
  color?: 'text' | 'secondaryText' | 'onButton';
  /** False limits the font scale to `MAX_CONTROL_FONT_SCALE`. */
  isScrollable?: boolean;
}

export function AlarmText({ color = 'text', isScrollable, style, ...props }: AlarmTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isScrollable ? undefined : MAX_CONTROL_FONT_SCALE}
      {...props}
      style={[{ color: ALARM_COLORS[color] }, style]}
    />
  );
}
