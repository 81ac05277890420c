import { View } from 'react-native';

import { FieldError } from '@/components/common/field-error';
import { ListRow } from '@/components/common/list-row';
import type { RowContentProps } from '@/components/common/row-content';
import type { RegisterField } from '@/hooks/use-error-scroll';
import { useFieldErrors } from '@/hooks/use-field-errors';
import type { SourceValues } from '@/types/source';

interface OptionRowProps extends RowContentProps {
  /** The fields that the option edits. Their first error replaces `value`. */
  names: (keyof SourceValues)[];
  registerField: RegisterField;
  onPress(): void;
}

export function OptionRow({ names, registerField, value, ...props }: OptionRowProps) {
  const { getError } = useFieldErrors();
  const error = names.map(getError).find(Boolean);
  return (
    <View ref={registerField(...names)} collapsable={false}>
      <ListRow {...props} value={error ? undefined : value} />
      <FieldError message={error} />
    </View>
  );
}
