import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import CallIncoming from 'iconsax-react-nativejs/dist/esm/CallIncoming';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { TabScreen } from '@/components/common/tab-screen';
import { DeleteSourceSheet } from '@/components/modules/sources/delete-source-sheet';
import { SourceCard } from '@/components/modules/sources/source-card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SCREEN_PADDING, SHADOWS } from '@/config/theme';
import { useOnIncrease } from '@/hooks/use-on-increase';
import { useServiceState } from '@/hooks/use-service-state';
import type { Source } from '@/types/source';

const ADD_BUTTON_SIZE = 60;

export function SourcesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sources = useServiceState((state) => state.sources);
  // `source` outlives `isOpen`, so that the sheet keeps its title while it closes.
  const [deletion, setDeletion] = useState<{ source: Source; isOpen: boolean }>();

  const listRef = useRef<FlashListRef<Source>>(null);
  // A new source is appended, possibly below the visible cards.
  useOnIncrease(sources.length, () => listRef.current?.scrollToEnd());

  const openEditor = useCallback(
    (sourceId: string | null) => navigation.navigate('SourceEditor', { sourceId }),
    [navigation],
  );
  const requestDeletion = useCallback(
    (source: Source) => setDeletion({ source, isOpen: true }),
    [],
  );

  return (
    <TabScreen
      title={t('common.tabs.Sources')}
      subtitle={
        <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {t('sources.list.subtitle')}
        </Text>
      }
      isScrollable={false}
    >
      {sources.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon={CallIncoming}
            title={t('sources.list.emptyTitle')}
            message={t('sources.list.emptyMessage')}
            action={{ label: t('sources.list.addFirst'), onPress: () => openEditor(null) }}
          />
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={sources}
          keyExtractor={(source) => source.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <SourceCard source={item} onEdit={openEditor} onDelete={requestDeletion} />
            </View>
          )}
          contentContainerStyle={styles.content}
        />
      )}
      {sources.length > 0 && (
        <IconButton
          icon={Add}
          label={t('sources.list.add')}
          variant="fill"
          iconSize={30}
          onPress={() => openEditor(null)}
          style={styles.addButton}
        />
      )}
      {deletion && (
        <DeleteSourceSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: ADD_BUTTON_SIZE + SCREEN_PADDING },
  empty: { flexGrow: 1, padding: SCREEN_PADDING },
  item: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  addButton: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    boxShadow: SHADOWS.floating,
  },
});
