import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface NotePanelProps {
  caption: string;
  body: string;
  maxLineCount?: number;
}

/** A muted box for a preview, an example or a quoted SMS. */
export function NotePanel({ caption, body, maxLineCount }: NotePanelProps) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.muted }]}>
      <Text variant="smallSemiBold" color="secondaryText">
        {caption}
      </Text>
      <Text numberOfLines={maxLineCount}>{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: 4, padding: 14, borderRadius: RADII.banner } });
