import { type FormikErrors, useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { SourceValues } from '@/types/source';

/** The buttons stack below this width, at a font scale of 1. */
const MIN_BUTTON_WIDTH = 130;

interface EditorFooterProps {
  /** Called on Save with the validation result, which is empty for valid values. */
  onValidated(errors: FormikErrors<SourceValues>): void;
}

export function EditorFooter({ onValidated }: EditorFooterProps) {
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
  const { fontScale } = useWindowDimensions();
  const { values, validateForm, submitForm } = useFormikContext<SourceValues>();
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  async function saveSource() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    Keyboard.dismiss();
    try {
      onValidated(await validateForm());
      await submitForm();
    } finally {
      isSavingRef.current = false;
    }
  }

  async function startTestAlarm() {
    Keyboard.dismiss();
    await alarms.startTestAlarm(values);
  }

  const save = useAsyncAction('saveSource', saveSource, t('sources.editor.saveFailed'));
  const testAlarm = useAsyncAction(
    'startTestAlarm',
    startTestAlarm,
    t('sources.editor.testFailed'),
  );
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  return (
    <View style={styles.footer}>
      <Button
        label={t('sources.editor.testAlarm')}
        variant="outline"
        disabled={testAlarm.isRunning}
        onPress={testAlarm.run}
        style={buttonStyle}
      />
      <Button
        label={t('sources.editor.save')}
        isLoading={save.isRunning}
        onPress={save.run}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
});
