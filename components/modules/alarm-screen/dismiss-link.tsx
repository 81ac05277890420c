import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

import { AlarmText } from './alarm-text';

export function DismissLink({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AlarmText style={styles.label}>{t('alarmScreen.dismiss')}</AlarmText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', paddingHorizontal: 16 },
  label: { textDecorationLine: 'underline' },
});
