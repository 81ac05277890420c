import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MIN_TARGET_SIZE, RADII, TEXT_VARIANTS } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { FieldError } from './field-error';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Omits the visible label; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  icon?: IconGlyph;
  /** A compact text `Button` or a plain `IconButton`. */
  trailing?: ReactNode;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  hint,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="smallSemiBold">{label}</Text>}
      <View style={[styles.box, { borderColor: error ? colors.danger : validBorderColor }]}>
        <View style={styles.entry}>
          {icon && (
            <View style={styles.icon}>
              <Icon icon={icon} color="secondaryText" size={20} variant="Linear" />
            </View>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            {...props}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          />
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {hint ? (
        <Text variant="small" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // `trailing` wraps to a second line when it would leave the input too narrow.
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  entry: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 10 },
  icon: { height: MIN_TARGET_SIZE + 2, justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE + 2,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 160, paddingTop: 15, textAlignVertical: 'top' },
  trailing: { marginLeft: 'auto' },
});
