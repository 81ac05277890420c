import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADII, ROW_ICON_SIZE } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { RowContent, type RowContentProps, rowStyles } from './row-content';

interface RadioRowProps extends Pick<RowContentProps, 'title' | 'subtitle'> {
  isSelected: boolean;
  onPress(): void;
  /** A control outside the row's own target. */
  trailing?: ReactNode;
}

export function RadioRow({ isSelected, onPress, trailing, ...content }: RadioRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        onPress={onPress}
        style={[rowStyles.row, styles.content]}
      >
        <View
          style={[
            styles.indicator,
            isSelected
              ? { borderWidth: 7, borderColor: colors.primary }
              : { borderWidth: 1.5, borderColor: colors.control },
          ]}
        />
        <RowContent {...content} />
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: { flex: 1 },
  indicator: { width: ROW_ICON_SIZE, height: ROW_ICON_SIZE, borderRadius: RADII.pill },
  trailing: { paddingVertical: 6 },
});
