import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { MIN_TARGET_SIZE, SCREEN_PADDING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  headerAction?: ReactNode;
  /** False leaves scrolling and padding to `children`, as a virtualized list requires. */
  isScrollable?: boolean;
}

export function TabScreen({
  title,
  subtitle,
  headerAction,
  isScrollable = true,
  children,
}: TabScreenProps) {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {subtitle}
        </View>
        {headerAction}
      </View>
      {isScrollable ? (
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      ) : (
        children
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 16,
    paddingBottom: 4,
  },
  titles: { flex: 1, minHeight: MIN_TARGET_SIZE },
  content: { flexGrow: 1, gap: 16, padding: SCREEN_PADDING, paddingTop: 4 },
});
