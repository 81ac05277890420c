import { useNavigation } from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

import { useReadinessAppearance } from './use-readiness-appearance';

export function ReadinessCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, icon, label } = useReadinessAppearance();
  return (
    <Card onPress={() => navigation.navigate('Readiness')} style={styles.card}>
      <IconTile tone={tone} icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyBold">{t('readiness.title')}</Text>
        <Text variant="small" color={tone === 'danger' ? 'danger' : 'secondaryText'}>
          {label}
        </Text>
      </View>
      <Icon icon={ArrowRight2} color="text" size={18} variant="Linear" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
