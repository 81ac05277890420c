import { useNavigation } from '@react-navigation/native';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwipeCard } from '@/components/common/swipe-card';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAcknowledgeAlarms } from '@/hooks/use-acknowledge-alarms';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Alarm } from '@/types/alarm';
import { isAlarmOpen } from '@/utils/alarm-status';
import { getDisplayedBody, getDisplayStatus, joinDetails } from '@/utils/alarm-text';
import { formatSender } from '@/utils/sender';

import { STATUS_APPEARANCES } from './alarm-appearance';
import { StatusTag } from './status-tag';

export const AlarmRow = memo(function AlarmRow({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  const acknowledgeAlarms = useAcknowledgeAlarms('list');

  const status = getDisplayStatus(alarm);
  const time = formatTime(alarm.receivedAt);
  // A blank line would occupy one of the two lines of the preview.
  const body = getDisplayedBody(alarm, t).replace(/\n\s*\n/g, '\n');
  const origin = joinDetails([
    formatSender(alarm.sender),
    alarm.kind !== 'sms' && t(`alarms.kind.${alarm.kind}`),
  ]);

  const cardProps = {
    // A fixed name keeps TalkBack from announcing every tick of the countdown.
    'aria-label': [alarm.sourceLabel, t(`alarms.status.${status}`), time, body, origin].join(', '),
    style: [styles.card, status === 'sounding' && { borderColor: colors.sounding }],
    onPress: () => navigation.navigate('AlarmDetail', { alarmId: alarm.id }),
  };

  const content = (
    <>
      <IconTile {...STATUS_APPEARANCES[status]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyBold" numberOfLines={2} style={styles.label}>
            {alarm.sourceLabel}
          </Text>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </View>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {origin}
        </Text>
        <Text numberOfLines={2} style={styles.body}>
          {body}
        </Text>
        <View style={styles.tags}>
          <StatusTag alarm={alarm} />
          {alarm.nextRepeatAt !== null && (
            <Tag label={t('alarms.list.repeatAt', { time: formatTime(alarm.nextRepeatAt) })} />
          )}
        </View>
      </View>
    </>
  );

  if (!isAlarmOpen(alarm)) return <Card {...cardProps}>{content}</Card>;
  return (
    <SwipeCard
      key={alarm.id}
      {...cardProps}
      action={{
        label: t('alarms.acknowledge'),
        icon: TickCircle,
        onPress: () => acknowledgeAlarms.run([alarm.id]),
      }}
    >
      {content}
    </SwipeCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
  body: { marginTop: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 8 },
});
