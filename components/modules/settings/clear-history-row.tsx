import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { ListRow } from '@/components/common/list-row';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import { showToast } from '@/utils/toast';

export function ClearHistoryRow() {
  const { t } = useTranslation();
  const { history } = useRuntime().services;
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearHistory() {
    await history.clearHistory();
    setIsConfirming(false);
    showToast('success', t('settings.clear.done'));
  }

  const action = useAsyncAction('clearHistory', clearHistory, t('settings.clear.failed'));
  return (
    <>
      <ListRow
        icon={Trash}
        title={t('settings.clear.title')}
        titleColor="danger"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('settings.clear.confirmTitle')}
        message={t('settings.clear.confirmMessage')}
        confirmLabel={t('settings.clear.confirm')}
        isDestructive
        isLoading={action.isRunning}
        onConfirm={action.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
