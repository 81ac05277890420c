import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepList } from '@/components/modules/permissions/step-list';
import { RowSection } from '@/components/modules/settings/row-section';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useReadinessFix } from '@/hooks/use-readiness-fix';
import type { Vendor } from '@/utils/vendor';

import { GuidanceRow } from './guidance-row';

const TOPICS = [
  { id: 'restart', icon: Mobile },
  { id: 'force_stop', icon: CloseCircle },
  { id: 'rcs', icon: Sms },
  { id: 'private_space', icon: Lock },
] as const;

/** Causes of a missed alarm that no Android API reports. */
export function GuidanceSection({ vendor }: { vendor?: Vendor }) {
  const { t } = useTranslation();
  const openFix = useReadinessFix();
  const family = vendor?.family ?? 'generic';
  const vendorTitle = vendor
    ? t('readiness.vendor.title', { vendorName: vendor.name })
    : t('readiness.vendor.genericTitle');

  return (
    <RowSection title={t('readiness.sections.guidance')}>
      <GuidanceRow icon={Setting2} title={vendorTitle}>
        <Text variant="small" color="secondaryText">
          {t('readiness.vendor.intro')}
        </Text>
        <StepList
          steps={[
            t(`readiness.vendor.step1.${family}`),
            t(`readiness.vendor.step2.${family}`),
            t('readiness.vendor.testStep'),
          ]}
        />
        <Button
          label={t('permissions.openAppInfo')}
          onPress={() => openFix({ type: 'system_screen', screen: 'app_details' })}
          style={styles.action}
        />
      </GuidanceRow>
      {TOPICS.map(({ id, icon }) => (
        <GuidanceRow key={id} icon={icon} title={t(`readiness.topics.${id}.title`)}>
          <Text color="secondaryText" style={styles.body}>
            {t(`readiness.topics.${id}.body`)}
          </Text>
        </GuidanceRow>
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 12 }, body: { marginBottom: 12 } });
