import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { ALARM_COLORS } from '@/config/theme';
import { getTranslator } from '@/locales/i18n';
import type { Runtime } from '@/providers/runtime-context';

/**
 * Replaces the alarm screen after an error. It uses no provider, shared component, icon or
 * animation, because any of them may have caused the error.
 */
export function FallbackAlarmScreen({ services, device, onClose }: Runtime & { onClose(): void }) {
  const alarm = useStore(services.store, (state) => state.soundingAlarms[0]);
  const isLoading = useStore(services.store, (state) => state.status === 'loading');
  const t = getTranslator(device.localization.getLocale());

  useEffect(() => {
    if (alarm === undefined && !isLoading) onClose();
  }, [alarm, isLoading, onClose]);

  if (alarm === undefined) return <View style={styles.screen} />;

  const acknowledgeAlarm = () => {
    services.alarms
      .acknowledgeAlarms([alarm.id], 'alarm_screen')
      .catch((error: unknown) => device.logger.logError('acknowledgeAlarms', error));
  };

  return (
    <View style={styles.screen}>
      <ScrollView>
        <Text style={styles.label}>{alarm.sourceLabel}</Text>
        <Text style={styles.body}>{alarm.body}</Text>
      </ScrollView>
      <Pressable role="button" onPress={acknowledgeAlarm} style={styles.button}>
        <Text style={styles.buttonLabel}>{t('alarms.acknowledge')}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 56,
    backgroundColor: ALARM_COLORS.gradient[1],
  },
  label: { marginBottom: 16, fontSize: 20, color: ALARM_COLORS.secondaryText },
  body: { fontSize: 33, fontWeight: 'bold', color: ALARM_COLORS.text },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 88,
    borderRadius: 44,
    backgroundColor: ALARM_COLORS.button,
  },
  buttonLabel: { fontSize: 20, fontWeight: 'bold', color: ALARM_COLORS.onButton },
});
