import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RingIcon } from '@/components/ui/ring-icon';
import { Text } from '@/components/ui/text';

import { BrandMark } from './brand-mark';

/** A shorter window gets a smaller header, so that the first permission is visible. */
const MIN_TALL_WINDOW_HEIGHT = 760;

export function WelcomeHeader() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={styles.header}>
      <RingIcon icon={BrandMark} size={isTall ? 160 : 96} />
      <Text
        role="heading"
        variant={isTall ? 'display' : 'title'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t('permissions.headline')}
      </Text>
      <Text variant="small" color="secondaryText" align="center">
        {t('permissions.intro')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', gap: 8, paddingTop: 12 } });
