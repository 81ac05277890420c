import { useNavigation } from '@react-navigation/native';
import { getIn, useFormikContext } from 'formik';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldError } from '@/components/common/field-error';
import { StackScreen } from '@/components/common/stack-screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { SourceValues } from '@/types/source';
import type { SourceFieldPath } from '@/types/source-editor';

interface OptionScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  /** Done stays on the screen while one of these fields is invalid. Back always leaves. */
  paths: SourceFieldPath[];
}

export function OptionScreen({ title, description, paths, children }: OptionScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, setFieldTouched } = useFormikContext<SourceValues>();
  const [wasDoneRefused, setWasDoneRefused] = useState(false);
  const invalidPaths = paths.filter((path) => getIn(errors, path));
  if (wasDoneRefused && invalidPaths.length === 0) setWasDoneRefused(false);

  function revealErrors() {
    invalidPaths.forEach((path) => void setFieldTouched(path, true, false));
  }

  const revealInitialErrors = useEffectEvent(revealErrors);
  useEffect(() => revealInitialErrors(), []);

  function finishEditing() {
    Keyboard.dismiss();
    if (invalidPaths.length > 0) {
      revealErrors();
      setWasDoneRefused(true);
    } else if (navigation.isFocused()) {
      // Without the focus check, a second tap would also leave the form.
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title={title}
      footer={
        <>
          {wasDoneRefused && <FieldError message={t('sourceOptions.fixErrors')} />}
          <Button label={t('common.done')} onPress={finishEditing} />
        </>
      }
    >
      <Text variant="small" color="secondaryText">
        {description}
      </Text>
      {children}
    </StackScreen>
  );
}
