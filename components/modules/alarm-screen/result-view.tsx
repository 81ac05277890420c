import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RingIcon } from '@/components/ui/ring-icon';
import { ALARM_COLORS } from '@/config/theme';

import type { AlarmResult } from './alarm-result';
import { AlarmText } from './alarm-text';

/** `children` are the actions at the bottom. */
export function ResultView({ result, children }: PropsWithChildren<{ result: AlarmResult }>) {
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: result.backgroundColor }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <RingIcon icon={result.icon} size={160} color={ALARM_COLORS.text} />
        <View accessible role="alert" aria-live="assertive" style={styles.texts}>
          <AlarmText variant="title" align="center">
            {result.title}
          </AlarmText>
          <AlarmText variant="large" align="center" isScrollable>
            {result.message}
          </AlarmText>
        </View>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24, padding: 24 },
  texts: { alignSelf: 'stretch', gap: 8 },
  actions: { paddingBottom: 8 },
});
