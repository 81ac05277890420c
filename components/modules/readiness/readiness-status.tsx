import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TONES } from '@/config/theme';

import { useReadinessAppearance } from './use-readiness-appearance';

export function ReadinessStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, icon, label } = useReadinessAppearance();
  const color = TONES[tone].foreground;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('readiness.title')}
      onPress={() => navigation.navigate('Readiness')}
      style={styles.status}
    >
      <Icon icon={icon} color={color} size={16} />
      <Text variant="smallSemiBold" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 48 dp target overlaps the title above it, so that the line sits directly under the title.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    marginTop: -24,
    paddingTop: 24,
  },
  label: { flexShrink: 1 },
});
