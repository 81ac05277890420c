import { useFormikContext } from 'formik';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { RegisterField } from '@/hooks/use-error-scroll';
import { useRuntime } from '@/providers/runtime-context';
import type { SourceValues } from '@/types/source';
import { parseNumber } from '@/utils/sender';

import { FormTextField } from './form-text-field';

export function SenderSection({ registerField }: { registerField: RegisterField }) {
  const { t } = useTranslation();
  const { contactPicker } = useRuntime().device;
  const { values, touched, setValues, setTouched } = useFormikContext<SourceValues>();
  const senderInputRef = useRef<TextInput>(null);
  // Android's phone pad has no letters, so an alphanumeric sender needs the text keyboard.
  const [hasTextKeyboard, setHasTextKeyboard] = useState(
    values.phoneNumber !== '' && parseNumber(values.phoneNumber) === null,
  );

  async function pickContact() {
    const contact = await contactPicker.pick();
    if (contact === null) return;
    const label = values.label.trim() === '' ? contact.name : values.label;
    await setValues({ ...values, label, phoneNumber: contact.number });
    await setTouched({ ...touched, label: true, phoneNumber: true }, false);
  }
  const contactPick = useAsyncAction('pickContact', pickContact, t('sources.editor.contactFailed'));

  function toggleKeyboard() {
    setHasTextKeyboard(!hasTextKeyboard);
    senderInputRef.current?.focus();
  }

  return (
    <>
      <View ref={registerField('label')} collapsable={false}>
        <FormTextField
          path="label"
          label={t('sources.editor.label')}
          placeholder={t('sources.editor.labelPlaceholder')}
          icon={Tag}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => senderInputRef.current?.focus()}
        />
      </View>
      <View ref={registerField('phoneNumber')} collapsable={false}>
        <FormTextField
          ref={senderInputRef}
          path="phoneNumber"
          label={t('sources.editor.phoneNumber')}
          icon={Call}
          keyboardType={hasTextKeyboard ? 'default' : 'phone-pad'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            <Button
              label={t('sources.editor.pickContact')}
              variant="text"
              isCompact
              disabled={contactPick.isRunning}
              onPress={contactPick.run}
            />
          }
        />
        <Button
          label={t(hasTextKeyboard ? 'sources.editor.useDigits' : 'sources.editor.useLetters')}
          variant="text"
          isCompact
          onPress={toggleKeyboard}
          style={styles.keyboardButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The margins offset the button's own padding, so that its text aligns with the field.
  keyboardButton: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -8, marginBottom: -12 },
});
