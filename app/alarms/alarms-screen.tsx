import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { LoadingState } from '@/components/common/loading-state';
import { TabScreen } from '@/components/common/tab-screen';
import { AcknowledgeAllButton } from '@/components/modules/alarms/acknowledge-all-button';
import { AlarmList } from '@/components/modules/alarms/alarm-list';
import { EmptyAlarmList } from '@/components/modules/alarms/empty-alarm-list';
import { FilterBar } from '@/components/modules/alarms/filter-bar';
import { SearchField } from '@/components/modules/alarms/search-field';
import { ReadinessStatus } from '@/components/modules/readiness/readiness-status';
import { SmsPermissionBanner } from '@/components/modules/readiness/sms-permission-banner';
import { IconButton } from '@/components/ui/icon-button';
import { SCREEN_PADDING } from '@/config/theme';
import { useAlarmList } from '@/hooks/use-alarm-list';
import type { AlarmQuery } from '@/types/alarm';

export function AlarmsScreen() {
  const { t } = useTranslation();
  const { query, alarms, status, hasMore, setQuery, loadNextPage, reloadAlarms } = useAlarmList();
  const [isSearching, setIsSearching] = useState(false);
  const isHistoryEmpty =
    status === 'ready' && alarms.length === 0 && query.filter === 'all' && !isSearching;
  const retryAction = { label: t('common.retry'), onPress: () => void reloadAlarms() };

  function changeQuery({
    filter = query.filter,
    searchText = query.searchText,
  }: Partial<AlarmQuery>) {
    if (filter !== query.filter || searchText !== query.searchText) {
      void setQuery({ filter, searchText });
    }
  }

  function closeSearch() {
    setIsSearching(false);
    changeQuery({ searchText: '' });
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <SmsPermissionBanner />
      {status === 'failed' && (
        <Banner tone="danger" message={t('alarms.list.loadFailed')} action={retryAction} />
      )}
      {query.filter === 'open' && <AcknowledgeAllButton searchText={query.searchText} />}
    </View>
  );

  return (
    <TabScreen
      title={t('common.tabs.Alarms')}
      subtitle={<ReadinessStatus />}
      headerAction={
        !isHistoryEmpty &&
        !isSearching && (
          <IconButton
            icon={SearchNormal1}
            label={t('alarms.search.label')}
            onPress={() => setIsSearching(true)}
          />
        )
      }
      isScrollable={false}
    >
      {isSearching && (
        <SearchField onSearch={(searchText) => changeQuery({ searchText })} onClose={closeSearch} />
      )}
      {!isHistoryEmpty && (
        <FilterBar selectedFilter={query.filter} onSelect={(filter) => changeQuery({ filter })} />
      )}
      {alarms.length > 0 ? (
        <AlarmList
          alarms={alarms}
          header={listHeader}
          footer={hasMore && status === 'ready' ? <LoadingState /> : null}
          onEndReached={() => void loadNextPage()}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          <SmsPermissionBanner />
          {status === 'loading' && <LoadingState />}
          {status === 'ready' && <EmptyAlarmList query={query} />}
          {status === 'failed' && (
            <EmptyState
              icon={Danger}
              title={t('alarms.list.loadFailed')}
              message={t('alarms.list.loadFailedMessage')}
              action={retryAction}
            />
          )}
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 2 },
  placeholder: { flexGrow: 1, padding: SCREEN_PADDING, paddingTop: 4 },
});
