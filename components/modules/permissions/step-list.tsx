import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export function StepList({ steps }: { steps: string[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
            <Text variant="captionBold" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text variant="smallSemiBold" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  badge: { alignItems: 'center', width: 24, paddingVertical: 4, borderRadius: RADII.pill },
  text: { flex: 1, paddingTop: 2 },
});
