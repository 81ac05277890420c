import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { Sheet, type SheetProps } from './sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Does not close the sheet. */
  onConfirm(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  ...props
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      <Text color="secondaryText">{message}</Text>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          color={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: 4, marginTop: 12 } });
