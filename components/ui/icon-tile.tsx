import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

type IconTileProps = { tone?: Tone } & ({ icon: IconGlyph } | { initial: string });

export function IconTile({ tone = 'primary', ...content }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {'icon' in content ? (
        <Icon icon={content.icon} color={foreground} />
      ) : (
        <Text variant="bodyBold" color={foreground} maxFontSizeMultiplier={1.5}>
          {content.initial}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
