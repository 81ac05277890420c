import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Draws a divider between its direct children. */
export function RowGroup({ children, ...props }: ViewProps) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <View {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
    </View>
  );
}
