import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useReadinessFix } from '@/hooks/use-readiness-fix';

import { StepList } from './step-list';

export function RestrictedSettingsCard() {
  const { t } = useTranslation();
  const openFix = useReadinessFix();
  return (
    <Card style={styles.card}>
      <Text role="heading" accessibilityLiveRegion="polite" variant="bodyBold">
        {t('permissions.restricted.title')}
      </Text>
      <Text variant="small" color="secondaryText">
        {t('permissions.restricted.intro')}
      </Text>
      <StepList
        steps={[
          t('permissions.restricted.step1'),
          t('permissions.restricted.step2'),
          t('permissions.restricted.step3'),
        ]}
      />
      <Button
        label={t('permissions.openAppInfo')}
        isCompact
        onPress={() => openFix({ type: 'system_screen', screen: 'app_details' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
