import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { Button } from '@/components/ui/button';
import { useAcknowledgeAlarms } from '@/hooks/use-acknowledge-alarms';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { OpenAlarmSummary } from '@/types/services';

/** Acknowledges the alarms that the confirmation counted, never one that arrives afterwards. */
export function AcknowledgeAllButton({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const { history } = useRuntime().services;
  const [summary, setSummary] = useState<OpenAlarmSummary>({ alarmIds: [], replyCount: 0 });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const acknowledgeAlarms = useAcknowledgeAlarms('list');
  const openSheet = useAsyncAction('getOpenAlarmSummary', async () => {
    setSummary(await history.getOpenAlarmSummary(searchText));
    setIsSheetOpen(true);
  });

  return (
    <>
      <Button
        label={t('alarms.acknowledgeAll.action')}
        variant="outline"
        icon={TickCircle}
        isCompact
        isLoading={openSheet.isRunning || acknowledgeAlarms.isRunning}
        onPress={openSheet.run}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={t('alarms.acknowledgeAll.title', { count: summary.alarmIds.length })}
        message={
          summary.replyCount > 0
            ? t('alarms.acknowledgeAll.replies', { count: summary.replyCount })
            : t('alarms.acknowledgeAll.noReplies')
        }
        confirmLabel={t('alarms.acknowledge')}
        onConfirm={() => {
          acknowledgeAlarms.run(summary.alarmIds);
          setIsSheetOpen(false);
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
