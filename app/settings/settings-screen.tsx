import { useNavigation } from '@react-navigation/native';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { TabScreen } from '@/components/common/tab-screen';
import { ReadinessCard } from '@/components/modules/readiness/readiness-card';
import { ClearHistoryRow } from '@/components/modules/settings/clear-history-row';
import { ExportRow } from '@/components/modules/settings/export-row';
import { RetentionRow } from '@/components/modules/settings/retention-row';
import { RowSection } from '@/components/modules/settings/row-section';
import { APP_VERSION } from '@/config/app-version';
import { PERMISSION_NAMES } from '@/config/permissions';
import { usePermissions } from '@/hooks/use-readiness';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { states } = usePermissions();
  const permissionSummary = states
    ? t('settings.grantedCount', {
        grantedCount: PERMISSION_NAMES.filter((name) => states[name] === 'granted').length,
        totalCount: PERMISSION_NAMES.length,
      })
    : undefined;

  return (
    <TabScreen title={t('settings.title')}>
      <View style={styles.status}>
        <ReadinessCard />
        <ListRow
          icon={ShieldTick}
          title={t('permissions.title')}
          value={permissionSummary}
          onPress={() => navigation.navigate('Permissions')}
        />
      </View>
      <RowSection title={t('settings.history')}>
        <RetentionRow />
        <ExportRow />
        <ClearHistoryRow />
      </RowSection>
      <RowSection title={t('settings.app')}>
        <ListRow icon={Global} title={t('settings.language')} value={t('settings.followsDevice')} />
        <ListRow icon={InfoCircle} title={t('settings.version')} value={APP_VERSION} />
      </RowSection>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ status: { gap: 8 } });
