import { useField } from 'formik';
import type { ComponentProps } from 'react';

import { TextField } from '@/components/common/text-field';
import { useFieldErrors } from '@/hooks/use-field-errors';
import type { SourceFieldPath } from '@/types/source-editor';

type FormTextFieldProps = ComponentProps<typeof TextField> & { path: SourceFieldPath };

export function FormTextField({ path, ...props }: FormTextFieldProps) {
  const [{ value }, , { setValue, setTouched }] = useField<string | null>(path);
  const { getTouchedError } = useFieldErrors();
  return (
    <TextField
      value={value ?? ''}
      error={getTouchedError(path)}
      onChangeText={(text) => void setValue(text)}
      // An empty field is reported on submit, not when the user only passes through it.
      onBlur={() => value && void setTouched(true, false)}
      {...props}
    />
  );
}
