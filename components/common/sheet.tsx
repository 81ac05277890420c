import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { RADII, SCREEN_PADDING } from '@/config/theme';
import { useBackGesture } from '@/hooks/use-back-gesture';
import { useTheme } from '@/hooks/use-theme';
import { SheetContext } from '@/providers/sheet-provider';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose(): void;
}

/** `children` render in a portal at the root, so they cannot read a screen's own contexts. */
export function Sheet(props: SheetProps) {
  // A notification can open another screen, which the portal would cover.
  const isOpen = useIsFocused() && props.isOpen;
  // Each opening mounts a new modal, which stays mounted for its closing animation.
  const [opening, setOpening] = useState({ isOpen: false, count: 0 });
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + Number(isOpen) });
  return opening.count > 0 ? <SheetModal key={opening.count} {...props} isOpen={isOpen} /> : null;
}

function SheetModal({ isOpen, title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(SheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  useBackGesture(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const unregisterSheet = registerSheet?.();
    return () => {
      isOpenRef.current = false;
      unregisterSheet?.();
      modal?.dismiss();
    };
  }, [isOpen, registerSheet]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SCREEN_PADDING}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={{ backgroundColor: colors.card }}
      onDismiss={() => {
        if (isOpenRef.current) onClose();
      }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-hidden={!isOpen}
          style={[styles.content, { paddingBottom: insets.bottom + 16 }, !isOpen && styles.closing]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle have English accessibility labels.
function Background({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.control }]} />;
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  closing: { pointerEvents: 'none' },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, margin: 10, borderRadius: 2, opacity: 0.5 },
});
