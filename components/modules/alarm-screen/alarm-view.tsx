import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ALARM_COLORS } from '@/config/theme';
import type { AlarmStack } from '@/hooks/use-alarm-stack';
import { useFormatter } from '@/hooks/use-formatter';
import type { Alarm } from '@/types/alarm';
import { getAcknowledgeLabel, getDisplayedBody, joinDetails } from '@/utils/alarm-text';
import { formatSender } from '@/utils/sender';

import { AlarmText } from './alarm-text';
import { Countdown } from './countdown';
import { DismissLink } from './dismiss-link';
import { HoldButton } from './hold-button';
import { StackHeader } from './stack-header';

/** A shorter screen, such as a small phone or landscape, uses the smaller type. */
const MIN_REGULAR_HEIGHT = 640;

interface AlarmViewProps {
  alarm: Alarm;
  stack: AlarmStack;
  /** Shown below the body. */
  notice: ReactNode;
  onHoldChange(isHolding: boolean): void;
  onAcknowledge(): void;
  onDismiss(): void;
}

export function AlarmView({
  alarm,
  stack,
  notice,
  onHoldChange,
  onAcknowledge,
  onDismiss,
}: AlarmViewProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isLandscape, setIsLandscape] = useState(false);
  const [isCompact, setIsCompact] = useState(false);

  function updateLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setIsLandscape(layout.width > layout.height);
    setIsCompact(layout.height < MIN_REGULAR_HEIGHT);
  }

  return (
    <LinearGradient colors={ALARM_COLORS.gradient} onLayout={updateLayout} style={styles.fill}>
      <SafeAreaView style={[styles.fill, isLandscape && styles.landscape]}>
        <View style={[styles.fill, styles.message]}>
          <StackHeader kind={alarm.kind} stack={stack} />
          <ScrollView
            key={alarm.id}
            persistentScrollbar
            fadingEdgeLength={32}
            contentContainerStyle={[styles.scrollContent, !isCompact && styles.regularContent]}
          >
            <View>
              <AlarmText role="heading" variant="bodyBold" style={!isCompact && styles.label}>
                {alarm.sourceLabel}
              </AlarmText>
              <AlarmText variant="bodySemiBold" color="secondaryText">
                {joinDetails([
                  formatSender(alarm.sender),
                  formatTime(alarm.receivedAt),
                  alarm.repeatCount > 0 &&
                    t('alarms.timeline.repeatCount', {
                      position: alarm.repeatCount,
                      total: alarm.maxRepeatCount,
                    }),
                ])}
              </AlarmText>
            </View>
            <AlarmText variant={isCompact ? 'title' : 'alarm'} isScrollable>
              {getDisplayedBody(alarm, t)}
            </AlarmText>
          </ScrollView>
          {notice}
        </View>
        <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
          <Countdown alarm={alarm} isSounding={stack.index >= 0} />
          <View style={styles.actions}>
            <HoldButton
              label={getAcknowledgeLabel(alarm, t)}
              onHoldChange={onHoldChange}
              onComplete={onAcknowledge}
            />
            <DismissLink onPress={onDismiss} />
          </View>
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' },
  message: { paddingTop: 12 },
  scrollContent: { gap: 12, paddingHorizontal: 24, paddingVertical: 8 },
  regularContent: { gap: 28, paddingTop: 20 },
  label: { fontSize: 24, lineHeight: 31 },
  controls: { justifyContent: 'flex-end', gap: 20, paddingHorizontal: 24, paddingVertical: 8 },
  landscapeControls: { width: '46%', gap: 10, paddingLeft: 0 },
  actions: { gap: 6 },
});
