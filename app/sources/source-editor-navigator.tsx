import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/common/confirmation-sheet';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSourceForm } from '@/hooks/use-source-form';
import { SourceEditorContext } from '@/providers/source-editor-context';
import type { RootScreenProps } from '@/types/navigation';
import type { SourceEditorParamList } from '@/types/source-editor';

import { BodyFilterScreen } from './body-filter-screen';
import { DurationScreen } from './duration-screen';
import { HeartbeatScreen } from './heartbeat-screen';
import { RepeatScreen } from './repeat-screen';
import { ReplyTemplateScreen } from './reply-template-screen';
import { SenderPatternsScreen } from './sender-patterns-screen';
import { SourceFormScreen } from './source-form-screen';

const Stack = createNativeStackNavigator<SourceEditorParamList>();

/** All screens edit one form; nothing is stored before Save. */
export function SourceEditorNavigator({ route }: RootScreenProps<'SourceEditor'>) {
  const { t } = useTranslation();
  const { sourceId } = route.params;
  const { form, otherSources } = useSourceForm(sourceId, closeEditor);
  const guard = useDiscardGuard(form.dirty);

  function closeEditor(): void {
    guard.leaveWithoutConfirmation();
  }

  return (
    <SourceEditorContext value={{ sourceId, otherSources, closeEditor }}>
      <FormikProvider value={form}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SourceForm" component={SourceFormScreen} />
          <Stack.Screen name="Duration" component={DurationScreen} />
          <Stack.Screen name="ReplyTemplate" component={ReplyTemplateScreen} />
          <Stack.Screen name="BodyFilter" component={BodyFilterScreen} />
          <Stack.Screen name="SenderPatterns" component={SenderPatternsScreen} />
          <Stack.Screen name="Repeat" component={RepeatScreen} />
          <Stack.Screen name="Heartbeat" component={HeartbeatScreen} />
        </Stack.Navigator>
      </FormikProvider>
      <ConfirmationSheet
        isOpen={guard.isConfirming}
        title={t('sources.discard.title')}
        message={t('sources.discard.message')}
        confirmLabel={t('sources.discard.confirm')}
        cancelLabel={t('sources.discard.cancel')}
        isDestructive
        onConfirm={guard.confirmDiscard}
        onClose={guard.cancelDiscard}
      />
    </SourceEditorContext>
  );
}
