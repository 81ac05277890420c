import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/config/theme';

export interface RowContentProps {
  title: string;
  icon?: IconGlyph;
  subtitle?: string;
  value?: string;
  titleColor?: ColorName;
}

export function RowContent({ title, icon, subtitle, value, titleColor }: RowContentProps) {
  return (
    <>
      {icon && <Icon icon={icon} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodySemiBold" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant="smallSemiBold"
            color="secondaryText"
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
});

const styles = StyleSheet.create({
  // `value` wraps below the titles when both do not fit on one line.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
