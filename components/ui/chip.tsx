import { StyleSheet, View } from 'react-native';

import { RADII } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice. The parent supplies `role="radiogroup"`. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} haptic="selection" onPress={onPress}>
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.border },
        ]}
      >
        <Text variant="smallBold" color={isSelected ? 'onPrimary' : 'secondaryText'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
