import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export interface CardProps extends PropsWithChildren<ViewProps> {
  /** Makes the card a button. */
  onPress?(): void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View {...props} style={cardStyle} />;

  // The pressed state is opaque because a swipe action can lie behind the card.
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && { backgroundColor: colors.muted }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 15, borderWidth: 1, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
