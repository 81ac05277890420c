import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';

/** The error of a control that is not a single `TextField`. */
export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="smallSemiBold"
      color="danger"
      style={styles.error}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: 8 } });
