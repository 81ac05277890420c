import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import type { IconGlyph } from '@/components/ui/icon';
import { RingIcon } from '@/components/ui/ring-icon';
import { Text } from '@/components/ui/text';

const MAX_ICON_SIZE = 150;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

/** Grows to fill its parent, which must scroll for large font scales. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <RingIcon icon={icon} size={Math.min(MAX_ICON_SIZE, height / 5)} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 12 },
  title: { marginTop: 14 },
  action: { minWidth: 210, maxWidth: '100%', marginTop: 18 },
});
