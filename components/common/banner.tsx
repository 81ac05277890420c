import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, TONES } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

const ICONS = { danger: Danger, warning: Warning2, success: TickCircle, info: InfoCircle };
/** The action wraps to a second line below this message width, at a font scale of 1. */
const MIN_MESSAGE_WIDTH = 180;

interface BannerProps {
  tone: keyof typeof ICONS;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, message, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        aria-live="polite"
        style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon icon={ICONS[tone]} color={foreground} size={20} />
        <Text variant="smallSemiBold" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button {...action} variant="text" color={foreground} isCompact style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: RADII.banner,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingRight: 8,
  },
  message: { flex: 1 },
  action: { marginLeft: 'auto' },
});
