import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { ListRow } from '@/components/common/list-row';
import { RadioRow } from '@/components/common/radio-row';
import { RowGroup } from '@/components/common/row-group';
import { Sheet } from '@/components/common/sheet';
import { Text } from '@/components/ui/text';
import { RETENTION_DAY_OPTIONS } from '@/config/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServiceState } from '@/hooks/use-service-state';
import { useRuntime } from '@/providers/runtime-context';

export function RetentionRow() {
  const { t } = useTranslation();
  const { settings } = useRuntime().services;
  const currentDays = useServiceState((state) => state.settings.retentionDays);
  const [openSheet, setOpenSheet] = useState<'options' | 'confirmation' | null>(null);
  const [pendingChange, setPendingChange] = useState({ retentionDays: 0, expiredCount: 0 });
  const closeSheet = () => setOpenSheet(null);

  async function saveRetention(retentionDays: number | null) {
    await settings.setRetentionDays(retentionDays);
    closeSheet();
  }

  async function selectRetention(retentionDays: number | null) {
    if (retentionDays === currentDays) return closeSheet();
    if (retentionDays === null) return saveRetention(null);
    const expiredCount = await settings.countExpiredAlarms(retentionDays);
    if (expiredCount === 0) return saveRetention(retentionDays);
    setPendingChange({ retentionDays, expiredCount });
    setOpenSheet('confirmation');
  }

  const errorMessage = t('settings.retention.failed');
  const selectAction = useAsyncAction('selectRetention', selectRetention, errorMessage);
  const saveAction = useAsyncAction('saveRetention', saveRetention, errorMessage);

  function formatRetention(retentionDays: number | null): string {
    return retentionDays === null
      ? t('settings.retention.forever')
      : t('settings.retention.days', { count: retentionDays });
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={t('settings.retention.title')}
        value={formatRetention(currentDays)}
        onPress={() => setOpenSheet('options')}
      />
      <Sheet
        isOpen={openSheet === 'options'}
        title={t('settings.retention.title')}
        onClose={closeSheet}
      >
        <Text variant="small" color="secondaryText">
          {t('settings.retention.hint')}
        </Text>
        <RowGroup role="radiogroup" aria-label={t('settings.retention.title')}>
          {[...RETENTION_DAY_OPTIONS, null].map((retentionDays) => (
            <RadioRow
              key={String(retentionDays)}
              title={formatRetention(retentionDays)}
              isSelected={retentionDays === currentDays}
              onPress={() => selectAction.run(retentionDays)}
            />
          ))}
        </RowGroup>
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'confirmation'}
        title={t('settings.retention.confirmTitle', { count: pendingChange.expiredCount })}
        message={t('settings.retention.confirmMessage', pendingChange)}
        confirmLabel={t('settings.retention.confirm')}
        isDestructive
        isLoading={saveAction.isRunning}
        onConfirm={() => saveAction.run(pendingChange.retentionDays)}
        onClose={closeSheet}
      />
    </>
  );
}
