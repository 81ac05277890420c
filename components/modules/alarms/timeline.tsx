import { isSameDay } from 'date-fns/isSameDay';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, TONES } from '@/config/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Alarm } from '@/types/alarm';

import { getTimelineEvents, type TimelineEvent } from './timeline-events';

export function Timeline({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const events = getTimelineEvents(alarm, t, formatter);

  function isOnSameDay(event: TimelineEvent, otherEvent: TimelineEvent | undefined) {
    return otherEvent !== undefined && isSameDay(event.time, otherEvent.time);
  }

  return (
    <View>
      {events.map((event, index) => (
        <Fragment key={index}>
          {!isOnSameDay(event, events[index - 1]) && (
            <SectionHeading style={[styles.heading, index > 0 && styles.laterHeading]}>
              {formatter.formatDate(event.time)}
            </SectionHeading>
          )}
          <TimelineRow event={event} isConnected={isOnSameDay(event, events[index + 1])} />
        </Fragment>
      ))}
    </View>
  );
}

function TimelineRow({ event, isConnected }: { event: TimelineEvent; isConnected: boolean }) {
  const { colors } = useTheme();
  const { formatTimeWithSeconds } = useFormatter();
  const { foreground, background } = TONES[event.tone];
  return (
    <View accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          <Icon icon={event.icon} color={foreground} size={16} />
        </View>
        {isConnected && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.texts, isConnected && styles.connectedTexts]}>
        <View style={styles.titleLine}>
          <Text variant="bodySemiBold" style={styles.title}>
            {event.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatTimeWithSeconds(event.time)}
          </Text>
        </View>
        {event.details.map((detail) => (
          <Text key={detail} variant="small" color="secondaryText">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 12 },
  laterHeading: { marginTop: 16 },
  row: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  marker: { padding: 8, borderRadius: RADII.pill },
  connector: { flex: 1, width: 2 },
  texts: { flex: 1, paddingTop: 4 },
  connectedTexts: { paddingBottom: 16 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
});
