import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAcknowledgeAlarms } from '@/hooks/use-acknowledge-alarms';
import { useRuntime } from '@/providers/runtime-context';
import type { FollowUpResponse } from '@/types/alarm-device';
import type { RootStackParamList } from '@/types/navigation';

/** Opens the alarm of a pressed notification. `navigation` is null until it is ready. */
export function useFollowUpResponses(
  navigation: NavigationContainerRef<RootStackParamList> | null,
): void {
  const { followUpNotifier } = useRuntime().device;
  const acknowledgeAlarms = useAcknowledgeAlarms('notification');

  const handleResponse = useEffectEvent(({ alarmId, action }: FollowUpResponse) => {
    if (action === 'acknowledge') acknowledgeAlarms.run([alarmId]);
    navigation?.navigate('AlarmDetail', { alarmId });
  });

  useEffect(() => {
    if (navigation !== null) return followUpNotifier.onResponse((event) => handleResponse(event));
  }, [followUpNotifier, navigation]);
}
