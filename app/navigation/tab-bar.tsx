import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CallIncoming from 'iconsax-react-nativejs/dist/esm/CallIncoming';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlarmNotices } from '@/components/common/alarm-notices';
import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/config/alarm-screen';
import { RADII } from '@/config/theme';
import { useOpenAlarmCount } from '@/hooks/use-open-alarm-count';
import { useTheme } from '@/hooks/use-theme';
import type { TabParamList } from '@/types/navigation';
import { formatCount } from '@/utils/alarm-text';

const TAB_ICONS: Record<keyof TabParamList, IconGlyph> = {
  Alarms: Notification,
  Sources: CallIncoming,
  Settings: Setting2,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const openAlarmCount = useOpenAlarmCount();

  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <AlarmNotices />
      <View role="tablist" style={[styles.tabs, { borderTopColor: colors.border }]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabParamList}
            isSelected={index === state.index}
            badgeCount={name === 'Alarms' ? openAlarmCount : 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'secondaryText';
  const label = t(`common.tabs.${name}`);
  const badge = formatCount(badgeCount);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={
        badgeCount > 0 ? t('common.openAlarmCount', { count: badgeCount, value: badge }) : undefined
      }
      haptic="selection"
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        icon={TAB_ICONS[name]}
        color={color}
        size={25}
        variant={isSelected ? 'Bold' : 'Linear'}
      />
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
      {badgeCount > 0 && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors.sounding, borderColor: colors.background },
          ]}
        >
          <Text
            variant="captionBold"
            color="onSounding"
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: 12, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 12, paddingBottom: 8 },
  badge: {
    position: 'absolute',
    top: 4,
    left: '52%',
    minWidth: 20,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
