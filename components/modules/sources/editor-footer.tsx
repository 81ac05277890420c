import { type FormikErrors, useFormikContext } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { SourceValues } from '@/types/source';

interface EditorFooterProps {
  /** Called on Save with the validation result, which is empty for valid values. */
  onValidated(errors: FormikErrors<SourceValues>): void;
}

export function EditorFooter({ onValidated }: EditorFooterProps) {
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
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

  return (
    <View style={styles.footer}>
      <Button
        label={t('sources.editor.testAlarm')}
        variant="outline"
        disabled={testAlarm.isRunning}
        onPress={testAlarm.run}
        style={styles.button}
      />
      <Button
        label={t('sources.editor.save')}
        isLoading={save.isRunning}
        onPress={save.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  // The buttons stack when their labels do not fit side by side.
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
