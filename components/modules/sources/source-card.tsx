import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SwipeCard } from '@/components/common/swipe-card';
import { IconTile } from '@/components/ui/icon-tile';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { MIN_TARGET_SIZE } from '@/config/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/providers/runtime-context';
import type { Source } from '@/types/source';
import { isWordCharacter, normalizeText } from '@/utils/phrase';
import { formatSender, parseNumber } from '@/utils/sender';

import { SourceTags } from './source-tags';

/** Above this font scale, a phone number does not fit between the tile and the switch. */
const MAX_INLINE_FONT_SCALE = 1.15;

interface SourceCardProps {
  source: Source;
  onEdit(sourceId: string): void;
  onDelete(source: Source): void;
}

function getInitial(label: string): string {
  const characters = [...normalizeText(label)];
  return (characters.find(isWordCharacter) ?? characters[0] ?? '').toUpperCase();
}

export const SourceCard = memo(function SourceCard({ source, onEdit, onDelete }: SourceCardProps) {
  const { t } = useTranslation();
  const { sources } = useRuntime().services;
  const setEnabled = useAsyncAction(
    'setSourceEnabled',
    (enabled: boolean) => sources.setSourceEnabled(source.id, enabled),
    t('sources.list.toggleFailed'),
  );
  const isNumber = parseNumber(source.phoneNumber) !== null;
  const isSenderInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const sender = (
    <Text variant="small" color="secondaryText">
      {isNumber ? formatSender(source.normalizedNumber) : source.phoneNumber}
    </Text>
  );

  return (
    <SwipeCard
      key={source.id}
      action={{
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onDelete(source),
      }}
      onPress={() => onEdit(source.id)}
      overlay={
        <Switch
          label={t('sources.list.enabledSwitch', { label: source.label })}
          value={source.enabled}
          onValueChange={setEnabled.run}
          style={styles.toggle}
        />
      }
      style={styles.card}
    >
      <View style={styles.header}>
        <IconTile
          initial={getInitial(source.label)}
          tone={source.enabled ? 'primary' : 'neutral'}
        />
        <View style={styles.titles}>
          <Text variant="bodyBold" android_hyphenationFrequency="normal">
            {source.label}
          </Text>
          {isSenderInline && sender}
        </View>
      </View>
      {!isSenderInline && sender}
      <SourceTags source={source} />
    </SwipeCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    paddingRight: MIN_TARGET_SIZE + 8,
  },
  toggle: { position: 'absolute', top: 13, right: 16 },
  titles: { flex: 1 },
});
