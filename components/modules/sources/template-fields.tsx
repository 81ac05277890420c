import { useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioRow } from '@/components/common/radio-row';
import { RowGroup } from '@/components/common/row-group';
import { SectionHeading } from '@/components/common/section-heading';
import { Button } from '@/components/ui/button';
import { CODE_POSITIONS } from '@/config/source-options';
import type { ReplyTemplate, SourceValues } from '@/types/source';
import {
  hasCodePlaceholder,
  insertPlaceholder,
  needsCodeMarker,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type TextSelection,
} from '@/utils/reply-template';

import { FormTextField } from './form-text-field';

export function TemplateFields({ replyTemplate }: { replyTemplate: ReplyTemplate }) {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext<SourceValues>();
  const selectionRef = useRef<TextSelection>(undefined);
  const { template, codePosition } = replyTemplate;

  function addPlaceholder(name: PlaceholderName) {
    void setFieldValue(
      'replyTemplate.template',
      insertPlaceholder(template, name, selectionRef.current),
    );
    selectionRef.current = undefined;
  }

  return (
    <>
      <View style={styles.template}>
        <FormTextField
          path="replyTemplate.template"
          label={t('sourceOptions.reply.template')}
          placeholder="ACK {code}"
          hint={t('sourceOptions.reply.templateHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSelectionChange={({ nativeEvent }) => (selectionRef.current = nativeEvent.selection)}
        />
        <View style={styles.placeholders}>
          {PLACEHOLDER_NAMES.map((name) => (
            <Button
              key={name}
              label={`{${name}}`}
              aria-label={t('sourceOptions.reply.insert', { placeholder: `{${name}}` })}
              icon={Add}
              variant="outline"
              isCompact
              onPress={() => addPlaceholder(name)}
            />
          ))}
        </View>
      </View>
      {hasCodePlaceholder(template) && (
        <View>
          <SectionHeading>{t('sourceOptions.reply.codeHeading')}</SectionHeading>
          <RowGroup role="radiogroup" aria-label={t('sourceOptions.reply.codeHeading')}>
            {CODE_POSITIONS.map((position) => (
              <RadioRow
                key={position}
                title={t(`sourceOptions.reply.positions.${position}`)}
                isSelected={position === codePosition}
                onPress={() => void setFieldValue('replyTemplate.codePosition', position)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {needsCodeMarker(replyTemplate) && (
        <FormTextField
          path="replyTemplate.codeMarker"
          label={t('sourceOptions.reply.marker')}
          hint={t('sourceOptions.reply.markerHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  template: { gap: 4 },
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
