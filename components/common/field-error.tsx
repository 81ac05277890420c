import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Text variant="smallSemiBold" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: 4 } });
