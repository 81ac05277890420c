import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { SectionHeading } from '@/components/common/section-heading';
import { TextField } from '@/components/common/text-field';
import { useReplyPreview } from '@/hooks/use-option-previews';
import type { SourceValues } from '@/types/source';

import { NotePanel } from './note-panel';

export function ReplyPreview() {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext<SourceValues>();
  const [sampleBody, setSampleBody] = useState<string | null>(null);
  const { body, isLatestBody, replyBody } = useReplyPreview(values.replyTemplate, sampleBody);

  function renderResult() {
    if (errors.replyTemplate)
      return <Banner tone="info" message={t('sourceOptions.reply.incomplete')} />;
    if (body.trim() === '') return null;
    if (replyBody === null)
      return <Banner tone="warning" message={t('sourceOptions.reply.missingCode')} />;
    return <NotePanel caption={t('sourceOptions.reply.result')} body={replyBody} />;
  }

  return (
    <View style={styles.preview}>
      <SectionHeading>{t('sourceOptions.reply.preview')}</SectionHeading>
      <TextField
        label={t('sourceOptions.reply.sample')}
        placeholder={t('sourceOptions.reply.samplePlaceholder')}
        hint={isLatestBody ? t('sourceOptions.reply.latestHint') : undefined}
        value={body}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setSampleBody}
      />
      {renderResult()}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: 10 } });
