import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getAlarmResult } from '@/components/modules/alarm-screen/alarm-result';
import { AlarmView } from '@/components/modules/alarm-screen/alarm-view';
import { DismissLink } from '@/components/modules/alarm-screen/dismiss-link';
import { ResultNotice } from '@/components/modules/alarm-screen/result-notice';
import { ResultView } from '@/components/modules/alarm-screen/result-view';
import { TIMED_OUT_DISPLAY_MS } from '@/config/alarm-screen';
import { RESULT_DURATION_MS } from '@/config/limits';
import { ALARM_COLORS } from '@/config/theme';
import { useAlarm } from '@/hooks/use-alarm';
import { useAlarmStack } from '@/hooks/use-alarm-stack';
import { useServiceState } from '@/hooks/use-service-state';
import { useTimeout } from '@/hooks/use-timeout';
import { useRuntime } from '@/providers/runtime-context';
import type { Alarm } from '@/types/alarm';
import { isAlarmOpen, isReplyInFlight } from '@/utils/alarm-status';

export function AlarmScreen({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { services, device } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const status = useServiceState((state) => state.status);
  const [isHolding, setIsHolding] = useState(false);
  const [acknowledgedAlarm, setAcknowledgedAlarm] = useState<Alarm | null>(null);
  const stack = useAlarmStack(isHolding);
  const hasSoundingAlarms = stack.soundingCount > 0;

  // Once nothing sounds, only the history knows what became of the alarm on screen.
  const storedAlarm = useAlarm(hasSoundingAlarms ? null : (stack.alarm?.id ?? null)).data;
  const alarm = storedAlarm ?? stack.alarm;
  const isAcknowledged =
    alarm !== undefined && (alarm.id === acknowledgedAlarm?.id || !isAlarmOpen(alarm));

  function getCloseDelay(): number | null {
    if (hasSoundingAlarms || isHolding) return null;
    if (alarm === undefined) return status === 'ready' ? 0 : null;
    if (!isAcknowledged) return TIMED_OUT_DISPLAY_MS;
    return isReplyInFlight(alarm) ? null : RESULT_DURATION_MS;
  }
  useTimeout(onClose, getCloseDelay());

  useEffect(() => {
    if (hasSoundingAlarms) return device.keepAwake.activate();
  }, [device, hasSoundingAlarms]);

  function acknowledgeAlarm(heldAlarm: Alarm) {
    // The fallback shows the alarm again with a plain button, so a failure cannot pass unseen.
    services.alarms.acknowledgeAlarms([heldAlarm.id], 'alarm_screen').catch(showBoundary);
    setAcknowledgedAlarm(heldAlarm);
  }

  if (alarm === undefined && status !== 'failed') {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={ALARM_COLORS.text}
        style={styles.loading}
      />
    );
  }

  if (alarm === undefined) {
    const result = {
      icon: Danger,
      backgroundColor: ALARM_COLORS.results.warning,
      title: t('common.databaseError.title'),
      message: t('alarmScreen.databaseError'),
    };
    return (
      <ResultView result={result}>
        <DismissLink onPress={onClose} />
      </ResultView>
    );
  }

  if (isAcknowledged && !hasSoundingAlarms) {
    return (
      <ResultView result={getAlarmResult(alarm, t)}>
        <DismissLink onPress={onClose} />
      </ResultView>
    );
  }

  return (
    <AlarmView
      alarm={alarm}
      stack={stack}
      notice={
        acknowledgedAlarm !== null &&
        acknowledgedAlarm.id !== alarm.id && (
          <ResultNotice
            key={acknowledgedAlarm.id}
            acknowledgedAlarm={acknowledgedAlarm}
            onExpire={() => setAcknowledgedAlarm(null)}
          />
        )
      }
      onHoldChange={setIsHolding}
      onAcknowledge={() => acknowledgeAlarm(alarm)}
      onDismiss={onClose}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, backgroundColor: ALARM_COLORS.gradient[1] },
});
