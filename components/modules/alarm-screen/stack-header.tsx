import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { ALARM_COLORS, MIN_TARGET_SIZE, RADII } from '@/config/theme';
import type { AlarmStack } from '@/hooks/use-alarm-stack';
import type { AlarmKind } from '@/types/alarm';

import { AlarmText } from './alarm-text';

export function StackHeader({ kind, stack }: { kind: AlarmKind; stack: AlarmStack }) {
  const { t } = useTranslation();
  const { index, soundingCount, selectIndex } = stack;
  const isSounding = index >= 0;
  const BadgeIcon = isSounding ? Notification : Clock;

  return (
    <View style={styles.header}>
      <View style={styles.badge}>
        <BadgeIcon color={ALARM_COLORS.onButton} size={16} variant="Bold" />
        <AlarmText variant="smallBold" color="onButton" numberOfLines={1} style={styles.badgeLabel}>
          {t(isSounding ? `alarms.kind.${kind}` : 'alarms.status.not_acknowledged')}
        </AlarmText>
      </View>
      {isSounding && soundingCount > 1 && (
        <View aria-live="polite" style={styles.pager}>
          <Touchable
            aria-label={t('alarmScreen.previous')}
            disabled={index === 0}
            onPress={() => selectIndex(index - 1)}
            style={styles.arrow}
          >
            <ArrowLeft2 color={ALARM_COLORS.text} size={20} />
          </Touchable>
          <AlarmText variant="bodySemiBold">
            {t('alarmScreen.position', { position: index + 1, total: soundingCount })}
          </AlarmText>
          <Touchable
            aria-label={t('alarmScreen.next')}
            disabled={index === soundingCount - 1}
            onPress={() => selectIndex(index + 1)}
            style={styles.arrow}
          >
            <ArrowRight2 color={ALARM_COLORS.text} size={20} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 24,
    paddingRight: 10,
  },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: ALARM_COLORS.button,
  },
  badgeLabel: { flexShrink: 1 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  arrow: { alignItems: 'center' },
});
