import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import MessageTick from 'iconsax-react-nativejs/dist/esm/MessageTick';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { PermissionWarning } from '@/components/modules/permissions/permission-warning';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { RegisterField } from '@/hooks/use-error-scroll';
import type { SourceValues } from '@/types/source';
import type { SourceEditorNavigation } from '@/types/source-editor';
import { parseNumber } from '@/utils/sender';

import { FormTextField } from './form-text-field';
import { OptionRow } from './option-row';

export function ReplySection({ registerField }: { registerField: RegisterField }) {
  const { t } = useTranslation();
  const navigation = useNavigation<SourceEditorNavigation>();
  const { values, setFieldValue } = useFormikContext<SourceValues>();
  const isSenderNumber = parseNumber(values.phoneNumber) !== null;
  const isSenderName = !isSenderNumber && /\p{L}/u.test(values.phoneNumber);

  function setAckNumber(text: string) {
    void setFieldValue('ackNumber', text === '' ? null : text);
  }

  return (
    <View style={styles.section}>
      <SectionHeading>{t('sources.editor.replySection')}</SectionHeading>
      <View ref={registerField('ackNumber')} collapsable={false}>
        <FormTextField
          path="ackNumber"
          label={t('sources.editor.ackNumber')}
          icon={Send2}
          keyboardType="phone-pad"
          autoComplete="off"
          hint={isSenderName ? t('sources.editor.senderNameHint') : undefined}
          onChangeText={setAckNumber}
          trailing={
            <Button
              label={t('sources.editor.sameAsSender')}
              variant="text"
              isCompact
              disabled={!isSenderNumber}
              onPress={() => setAckNumber(values.phoneNumber)}
            />
          }
        />
      </View>
      <Text variant="small" color="secondaryText">
        {t(
          values.replyTemplate
            ? 'sources.editor.templateDisclaimer'
            : 'sources.editor.echoDisclaimer',
        )}
      </Text>
      {values.ackNumber?.trim() ? (
        <PermissionWarning name="send_sms" message={t('sources.editor.needsSendPermission')} />
      ) : null}
      <OptionRow
        names={['replyTemplate']}
        registerField={registerField}
        icon={MessageTick}
        title={t('sourceOptions.reply.title')}
        value={values.replyTemplate?.template ?? t('sourceOptions.reply.sameText')}
        onPress={() => navigation.navigate('ReplyTemplate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
