import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** Shows only `icon`; `label` remains the accessible name. */
  isLabelHidden?: boolean;
}

export function Tag({ label, tone = 'neutral', icon, isLabelHidden = false }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      {...(isLabelHidden && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.tag, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      {!isLabelHidden && (
        <Text variant="captionBold" color={foreground} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
