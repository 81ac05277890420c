import { StyleSheet, View } from 'react-native';

import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import type { IconGlyph } from './icon';

interface RingIconProps {
  icon: IconGlyph;
  size?: number;
  /** A color value; the default is the theme's primary color. */
  color?: string;
}

export function RingIcon({ icon: Glyph, size = 150, color }: RingIconProps) {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.primary;
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.ring, styles.outerRing, { backgroundColor }]} />
      <View style={[styles.ring, styles.innerRing, { backgroundColor }]} />
      <Glyph color={backgroundColor} size={Math.round(size / 3)} variant="Bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADII.pill },
  outerRing: { width: '100%', height: '100%', opacity: 0.07 },
  innerRing: { width: '70%', height: '70%', opacity: 0.12 },
});
