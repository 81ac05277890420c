import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

import { RowContent, type RowContentProps, rowStyles } from './row-content';

/** `trailing` wraps to a second line below this content width, at a font scale of 1. */
const MIN_CONTENT_WIDTH = 188;

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  disabled?: boolean;
  /** The default is true for a row that has `onPress` and no `trailing`. */
  hasChevron?: boolean;
  /** A tag, an icon or a control, outside the row's own target. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, disabled, hasChevron, trailing, ...content }: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const contentStyle = [
    rowStyles.row,
    styles.content,
    { flexBasis: MIN_CONTENT_WIDTH * fontScale },
  ];

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={contentStyle}>
          <RowContent {...content} />
          {(hasChevron ?? !trailing) && (
            <Icon icon={ArrowRight2} color="secondaryText" size={18} variant="Linear" />
          )}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          <RowContent {...content} />
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  content: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', paddingVertical: 4 },
});
