import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/config/alarm-screen';
import { SCREEN_PADDING } from '@/config/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServiceState } from '@/hooks/use-service-state';
import { useTheme } from '@/hooks/use-theme';
import { useRuntime } from '@/providers/runtime-context';

import { Banner } from './banner';

/** Full-width bars for unsaved alarms and for the way back to the alarm screen. */
export function AlarmNotices({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { alarmPresenter } = useRuntime().device;
  const unsavedCount = useServiceState((state) => state.unsavedAlarmCount);
  const soundingCount = useServiceState((state) => state.soundingAlarms.length);
  const openAlarmScreen = useAsyncAction('openAlarmScreen', () => alarmPresenter.openAlarmScreen());
  const textProps = { color: 'onSounding', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;

  if (unsavedCount === 0 && soundingCount === 0) return null;
  return (
    <View style={style}>
      {unsavedCount > 0 && (
        <Banner
          tone="warning"
          message={t('common.unsavedAlarms', { count: unsavedCount })}
          style={styles.banner}
        />
      )}
      {soundingCount > 0 && (
        <Touchable
          onPress={openAlarmScreen.run}
          style={[styles.bar, { backgroundColor: colors.sounding }]}
        >
          <Icon icon={Notification} color="onSounding" />
          <Text {...textProps} variant="bodyBold" style={styles.title}>
            {t('common.soundingBar.title', { count: soundingCount })}
          </Text>
          <Text {...textProps} variant="smallBold">
            {t('common.soundingBar.action')}
          </Text>
          <Icon icon={ArrowRight2} color="onSounding" size={18} variant="Linear" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SCREEN_PADDING, borderRadius: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 52,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { flex: 1, marginHorizontal: 6 },
});
