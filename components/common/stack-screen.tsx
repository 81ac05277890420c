import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII, SCREEN_PADDING } from '@/config/theme';

import { Screen, type ScreenProps } from './screen';

interface StackScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  headerAction?: ReactNode;
}

export function StackScreen({ title, headerAction, ...props }: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      {...props}
      header={
        <View style={styles.header}>
          <IconButton
            icon={ArrowLeft2}
            label={t('common.back')}
            color="text"
            iconSize={20}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
          {headerAction}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  backButton: { borderRadius: RADII.input },
  title: { flex: 1 },
});
