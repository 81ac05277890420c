import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { Text, type TextProps } from '@/components/ui/text';
import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Alarm } from '@/types/alarm';
import { getDisplayedBody } from '@/utils/alarm-text';
import { formatSender } from '@/utils/sender';

import { ReplyAdvice } from './reply-advice';
import { StatusTag } from './status-tag';
import { Timeline } from './timeline';

export function AlarmDetails({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const isSourceDeleted = alarm.sourceId === null && alarm.kind !== 'test';
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.source}>
          <Text variant="heading">{alarm.sourceLabel}</Text>
          <Text selectable variant="small" color="secondaryText">
            {formatSender(alarm.sender)}
          </Text>
          {isSourceDeleted && (
            <Text variant="small" color="secondaryText">
              {t('alarms.detail.sourceDeleted')}
            </Text>
          )}
        </View>
        <StatusTag alarm={alarm} />
      </View>
      <BodyBox variant="large">{getDisplayedBody(alarm, t)}</BodyBox>
      <Timeline alarm={alarm} />
      <ReplyAdvice alarm={alarm} />
      {alarm.replyBody ? (
        <View style={styles.reply}>
          <SectionHeading>{t('alarms.detail.replyBody')}</SectionHeading>
          <BodyBox>{alarm.replyBody}</BodyBox>
        </View>
      ) : null}
    </>
  );
}

function BodyBox(props: Pick<TextProps, 'variant' | 'children'>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.muted }]}>
      <Text selectable {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  source: { flexGrow: 1, flexShrink: 1 },
  reply: { gap: 8 },
  box: { padding: 18, borderRadius: RADII.card },
});
