import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SCREEN_PADDING } from '@/config/theme';
import { useOpenAlarmCount } from '@/hooks/use-open-alarm-count';
import type { AlarmFilter } from '@/types/alarm';
import { formatCount, joinDetails } from '@/utils/alarm-text';

const FILTERS: AlarmFilter[] = ['all', 'open', 'acknowledged'];

interface FilterBarProps {
  selectedFilter: AlarmFilter;
  onSelect(filter: AlarmFilter): void;
}

export function FilterBar({ selectedFilter, onSelect }: FilterBarProps) {
  const { t } = useTranslation();
  const openAlarmCount = useOpenAlarmCount();
  return (
    <View role="radiogroup" aria-label={t('alarms.filter.label')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={joinDetails([
              t(`alarms.filter.${filter}`),
              filter === 'open' && openAlarmCount > 0 && formatCount(openAlarmCount),
            ])}
            isSelected={filter === selectedFilter}
            onPress={() => onSelect(filter)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
});
