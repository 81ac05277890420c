import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { SCREEN_PADDING } from '@/config/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useOnIncrease } from '@/hooks/use-on-increase';
import type { Alarm } from '@/types/alarm';
import { isAlarmOpen } from '@/utils/alarm-status';

import { AlarmRow } from './alarm-row';

interface ListItem {
  alarm: Alarm;
  /** Set on the first alarm of each day. */
  dayHeading: string | null;
}

/** The list's default would keep a new alarm scrolled out of view above the first row. */
const CONTENT_POSITION = { disabled: true };

interface AlarmListProps {
  alarms: Alarm[];
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached(): void;
}

export function AlarmList({ alarms, header, footer, onEndReached }: AlarmListProps) {
  const { formatDay } = useFormatter();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  // Reveals a new alarm. Removing the first row lowers the time, and keeps the scroll offset.
  useOnIncrease(alarms[0]?.receivedAt ?? 0, () => listRef.current?.scrollToTop());

  const items = useMemo(
    () =>
      alarms.map((alarm, index) => {
        const newerAlarm = alarms[index - 1];
        const isFirstOfDay = !newerAlarm || !isSameDay(newerAlarm.receivedAt, alarm.receivedAt);
        return { alarm, dayHeading: isFirstOfDay ? formatDay(alarm.receivedAt) : null };
      }),
    [alarms, formatDay],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ alarm }) => alarm.id}
      getItemType={({ alarm }) => (isAlarmOpen(alarm) ? 'open' : 'closed')}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  return (
    <View style={styles.item}>
      {item.dayHeading !== null && (
        <SectionHeading style={styles.heading}>{item.dayHeading}</SectionHeading>
      )}
      <AlarmRow alarm={item.alarm} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12 },
  heading: { marginTop: 6, marginBottom: 10 },
});
