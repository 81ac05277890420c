import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LoadingState } from '@/components/common/loading-state';
import { StackScreen } from '@/components/common/stack-screen';
import { AlarmDetails } from '@/components/modules/alarms/alarm-details';
import { DeleteAlarmButton } from '@/components/modules/alarms/delete-alarm-button';
import { Button } from '@/components/ui/button';
import { useAcknowledgeAlarms } from '@/hooks/use-acknowledge-alarms';
import { useAlarm } from '@/hooks/use-alarm';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { RootScreenProps } from '@/types/navigation';
import { canRetryReply, isAlarmOpen, isReplyInFlight } from '@/utils/alarm-status';
import { getAcknowledgeLabel } from '@/utils/alarm-text';

export function AlarmDetailScreen({ route, navigation }: RootScreenProps<'AlarmDetail'>) {
  const { alarmId } = route.params;
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
  const { status, data: alarm, retry } = useAlarm(alarmId);
  const acknowledgeAlarms = useAcknowledgeAlarms('detail');
  const retryReply = useAsyncAction('retryReply', () => alarms.retryReply(alarmId));

  if (!alarm) {
    return (
      <StackScreen title={t('alarms.kind.sms')}>
        {status === 'loading' && <LoadingState />}
        {status === 'failed' && (
          <EmptyState
            icon={Danger}
            title={t('alarms.detail.loadFailed')}
            message={t('alarms.list.loadFailedMessage')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        {status === 'ready' && (
          <EmptyState
            icon={Trash}
            title={t('alarms.detail.deleted.title')}
            message={t('alarms.detail.deleted.message')}
          />
        )}
      </StackScreen>
    );
  }

  const renderAction = () => {
    if (isAlarmOpen(alarm)) {
      return (
        <Button
          label={getAcknowledgeLabel(alarm, t)}
          isLoading={acknowledgeAlarms.isRunning}
          onPress={() => acknowledgeAlarms.run([alarmId])}
        />
      );
    }
    if (!isReplyInFlight(alarm) && !canRetryReply(alarm)) return null;
    return (
      <Button
        label={t(isReplyInFlight(alarm) ? 'alarms.status.sending' : 'alarms.detail.retry')}
        icon={Refresh2}
        isLoading={retryReply.isRunning || isReplyInFlight(alarm)}
        onPress={retryReply.run}
      />
    );
  };

  return (
    <StackScreen
      title={t(`alarms.kind.${alarm.kind}`)}
      headerAction={<DeleteAlarmButton alarm={alarm} onDeleted={navigation.goBack} />}
      footer={renderAction()}
    >
      <AlarmDetails alarm={alarm} />
    </StackScreen>
  );
}
