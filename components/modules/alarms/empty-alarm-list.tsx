import { useNavigation } from '@react-navigation/native';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { useServiceState } from '@/hooks/use-service-state';
import type { AlarmQuery } from '@/types/alarm';

export function EmptyAlarmList({ query }: { query: AlarmQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSources = useServiceState((state) => state.sources.length > 0);
  const scope = query.searchText === '' ? query.filter : 'search';
  const props = {
    icon: scope === 'open' ? TickCircle : Notification,
    title: t(`alarms.empty.${scope}.title`),
  };

  if (scope !== 'all' || hasSources) {
    return <EmptyState {...props} message={t(`alarms.empty.${scope}.message`)} />;
  }
  return (
    <EmptyState
      {...props}
      message={t('alarms.empty.noSources.message')}
      action={{
        label: t('alarms.empty.noSources.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Sources' }),
      }}
    />
  );
}
