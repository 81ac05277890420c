import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { Alarm } from '@/types/alarm';
import { showToast } from '@/utils/toast';

export function DeleteAlarmButton({ alarm, onDeleted }: { alarm: Alarm; onDeleted(): void }) {
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSounding = alarm.state === 'sounding';
  const deleteAlarm = useAsyncAction(
    'deleteAlarm',
    async () => {
      setIsSheetOpen(false);
      await alarms.deleteAlarm(alarm.id);
      onDeleted();
    },
    // A repeat can start while the sheet is open.
    t(isSounding ? 'alarms.delete.sounding' : 'alarms.delete.failed'),
  );

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        color="danger"
        disabled={deleteAlarm.isRunning}
        onPress={() =>
          isSounding ? showToast('error', t('alarms.delete.sounding')) : setIsSheetOpen(true)
        }
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={t('alarms.delete.title')}
        message={t('alarms.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteAlarm.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
