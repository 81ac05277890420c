import { useFormikContext } from 'formik';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/common/stack-screen';
import { AlarmSection } from '@/components/modules/sources/alarm-section';
import { DeleteSourceSheet } from '@/components/modules/sources/delete-source-sheet';
import { EditorFooter } from '@/components/modules/sources/editor-footer';
import { OptionsSection } from '@/components/modules/sources/options-section';
import { ReplySection } from '@/components/modules/sources/reply-section';
import { SenderSection } from '@/components/modules/sources/sender-section';
import { Button } from '@/components/ui/button';
import { useErrorScroll } from '@/hooks/use-error-scroll';
import { useSourceEditor } from '@/providers/source-editor-context';
import type { SourceValues } from '@/types/source';

export function SourceFormScreen() {
  const { t } = useTranslation();
  const { sourceId, closeEditor } = useSourceEditor();
  const { initialValues } = useFormikContext<SourceValues>();
  const { scrollRef, contentRef, registerField, scrollToFirstError } = useErrorScroll();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <StackScreen
      title={t(sourceId === null ? 'sources.editor.newTitle' : 'sources.editor.editTitle')}
      scrollRef={scrollRef}
      footer={<EditorFooter onValidated={scrollToFirstError} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SenderSection registerField={registerField} />
        <AlarmSection registerField={registerField} />
        <ReplySection registerField={registerField} />
        <OptionsSection registerField={registerField} />
      </View>
      {sourceId !== null && (
        <>
          <Button
            label={t('sources.delete.action')}
            variant="text"
            color="danger"
            icon={Trash}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
          <DeleteSourceSheet
            source={{ id: sourceId, label: initialValues.label }}
            isOpen={isDeleteSheetOpen}
            onClose={() => setIsDeleteSheetOpen(false)}
            onDeleted={closeEditor}
          />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 16 } });
