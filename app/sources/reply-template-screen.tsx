import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { RadioRow } from '@/components/common/radio-row';
import { RowGroup } from '@/components/common/row-group';
import { OptionScreen } from '@/components/modules/sources/option-screen';
import { ReplyPreview } from '@/components/modules/sources/reply-preview';
import { TemplateFields } from '@/components/modules/sources/template-fields';
import { EMPTY_REPLY_TEMPLATE } from '@/config/source-options';
import type { SourceValues } from '@/types/source';

export function ReplyTemplateScreen() {
  const { t } = useTranslation();
  const { values, initialValues, setFieldValue } = useFormikContext<SourceValues>();
  const { replyTemplate, ackNumber } = values;
  // Restores the typed template when the user switches to "Same text" and back.
  const [previousTemplate, setPreviousTemplate] = useState(
    initialValues.replyTemplate ?? EMPTY_REPLY_TEMPLATE,
  );

  function selectSameText() {
    if (replyTemplate) setPreviousTemplate(replyTemplate);
    void setFieldValue('replyTemplate', null);
  }

  return (
    <OptionScreen
      title={t('sourceOptions.reply.title')}
      description={t('sourceOptions.reply.description')}
      paths={['replyTemplate.template', 'replyTemplate.codeMarker']}
    >
      {!ackNumber?.trim() && <Banner tone="info" message={t('sourceOptions.reply.noAckNumber')} />}
      <RowGroup role="radiogroup" aria-label={t('sourceOptions.reply.title')}>
        <RadioRow
          title={t('sourceOptions.reply.sameText')}
          subtitle={t('sourceOptions.reply.sameTextHint')}
          isSelected={replyTemplate === null}
          onPress={selectSameText}
        />
        <RadioRow
          title={t('sourceOptions.reply.customText')}
          subtitle={t('sourceOptions.reply.customTextHint')}
          isSelected={replyTemplate !== null}
          onPress={() => void setFieldValue('replyTemplate', replyTemplate ?? previousTemplate)}
        />
      </RowGroup>
      {replyTemplate && <TemplateFields replyTemplate={replyTemplate} />}
      <ReplyPreview />
    </OptionScreen>
  );
}
