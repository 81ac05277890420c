import { useField } from 'formik';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/common/field-error';
import { RowGroup } from '@/components/common/row-group';
import { TextField } from '@/components/common/text-field';
import type { IconGlyph } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII } from '@/config/theme';
import { useFieldErrors } from '@/hooks/use-field-errors';
import { useTheme } from '@/hooks/use-theme';
import { cleanList, type ListRules } from '@/schema/list-rules';
import type { SourceFieldPath } from '@/types/source-editor';
import { normalizeText } from '@/utils/phrase';

interface ListFieldProps {
  path: SourceFieldPath;
  rules: ListRules;
  label: string;
  /** Accessible name of the button that adds the typed item. */
  addLabel: string;
  placeholder: string;
  icon: IconGlyph;
}

/** The form value includes the text still in the input, so leaving the screen cannot lose it. */
export function ListField({ path, rules, addLabel, ...fieldProps }: ListFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { translateError } = useFieldErrors();
  const [{ value }, { touched }, { setValue, setTouched }] = useField<string[]>(path);
  const [items, setItems] = useState(value);
  const [draft, setDraft] = useState('');
  const draftItem = normalizeText(draft);
  const isDuplicate = draftItem !== '' && value.length === items.length;

  function updateList(nextItems: string[], nextDraft: string) {
    setItems(nextItems);
    setDraft(nextDraft);
    void setTouched(false, false);
    void setValue(cleanList([...nextItems, nextDraft], rules));
  }

  function getInputError(): string | undefined {
    if (value.length > rules.maxCount) return translateError(rules.maxCountError);
    if (isDuplicate) return t('sourceOptions.list.duplicate');
    return draftItem === '' ? undefined : translateError(rules.getItemError(draftItem));
  }

  function addDraft() {
    if (getInputError()) void setTouched(true, false);
    else updateList(value, '');
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        value={draft}
        error={touched ? getInputError() : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={(text) => updateList(items, text)}
        onSubmitEditing={addDraft}
        trailing={
          <IconButton
            icon={Add}
            label={addLabel}
            variant="plain"
            iconSize={26}
            disabled={draftItem === ''}
            onPress={addDraft}
          />
        }
      />
      {items.length > 0 && (
        <RowGroup style={[styles.items, { backgroundColor: colors.muted }]}>
          {items.map((item) => (
            <View key={item} style={styles.item}>
              <View style={styles.itemRow}>
                <Text variant="bodySemiBold" style={styles.itemText}>
                  {item}
                </Text>
                <IconButton
                  icon={CloseCircle}
                  label={t('sourceOptions.list.remove', { item })}
                  variant="plain"
                  color="secondaryText"
                  onPress={() =>
                    updateList(
                      items.filter((other) => other !== item),
                      draft,
                    )
                  }
                />
              </View>
              <FieldError message={translateError(rules.getItemError(item))} />
            </View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  items: { borderRadius: RADII.input },
  item: { paddingLeft: 14, paddingRight: 4 },
  itemRow: { flexDirection: 'row', alignItems: 'center' },
  itemText: { flex: 1, paddingVertical: 10 },
});
