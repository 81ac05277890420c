import { useIsFocused } from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/common/text-field';
import { IconButton } from '@/components/ui/icon-button';
import { SCREEN_PADDING } from '@/config/theme';
import { useBackGesture } from '@/hooks/use-back-gesture';
import { useRuntime } from '@/providers/runtime-context';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  onSearch(searchText: string): void;
  onClose(): void;
}

export function SearchField({ onSearch, onClose }: SearchFieldProps) {
  const { t } = useTranslation();
  const { clock } = useRuntime().device;
  const [text, setText] = useState('');
  const reportText = useEffectEvent(onSearch);
  useEffect(() => clock.startTimer(() => reportText(text.trim()), DEBOUNCE_MS), [clock, text]);
  useBackGesture(useIsFocused(), onClose);

  return (
    <View style={styles.container}>
      <TextField
        label={t('alarms.search.label')}
        isLabelHidden
        icon={SearchNormal1}
        placeholder={t('alarms.search.placeholder')}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <IconButton
            icon={CloseCircle}
            label={t('alarms.search.close')}
            variant="plain"
            onPress={onClose}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
