import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { AlarmNotices } from './alarm-notices';

/** Space between the caret and the footer, which keeps a field's error visible. */
const CARET_MARGIN = 56;

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen without a tab bar. Its children are 16 dp apart. */
export function Screen({ header, footer, scrollRef, children }: ScreenProps) {
  const { colors } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      {header}
      <AlarmNotices style={styles.notices} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.background, borderTopColor: colors.border },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notices: { marginBottom: 12 },
  content: { flexGrow: 1, gap: 16, padding: SCREEN_PADDING, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, borderTopWidth: 1 },
});
