import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { IgnoredSms } from '@/types/source';
import { getDisplayedBody } from '@/utils/alarm-text';

import { NotePanel } from './note-panel';

interface SmsListProps {
  title: string;
  summary: string;
  messages: Pick<IgnoredSms, 'id' | 'body' | 'receivedAt'>[];
  maxLineCount?: number;
}

export function SmsList({ title, summary, messages, maxLineCount }: SmsListProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <View style={styles.list}>
      <SectionHeading>{title}</SectionHeading>
      <Text variant="small" accessibilityLiveRegion="polite">
        {summary}
      </Text>
      {messages.map(({ id, body, receivedAt }) => (
        <NotePanel
          key={id}
          caption={t('sourceOptions.receivedAt', { time: formatDateTime(receivedAt) })}
          body={getDisplayedBody({ body }, t)}
          maxLineCount={maxLineCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, marginTop: 8 } });
