import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { Source } from '@/types/source';
import { showToast } from '@/utils/toast';

interface DeleteSourceSheetProps {
  source: Pick<Source, 'id' | 'label'>;
  isOpen: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteSourceSheet({ source, isOpen, onClose, onDeleted }: DeleteSourceSheetProps) {
  const { t } = useTranslation();
  const { sources } = useRuntime().services;

  async function deleteSource() {
    await sources.deleteSource(source.id);
    showToast('success', t('sources.delete.done'));
    onClose();
    onDeleted?.();
  }
  const deletion = useAsyncAction('deleteSource', deleteSource, t('sources.delete.failed'));

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('sources.delete.title', { label: source.label })}
      message={t('sources.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
