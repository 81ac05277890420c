import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet, and returns the function that unregisters it. */
export const SheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the bottom sheets, and hides `children` from TalkBack while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
