import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/list-row';
import { RadioRow } from '@/components/common/radio-row';
import { RowGroup } from '@/components/common/row-group';
import { Sheet } from '@/components/common/sheet';
import { DURATION_PRESETS_SEC } from '@/config/source-options';
import { useFormatter } from '@/hooks/use-formatter';

interface DurationSheetProps {
  isOpen: boolean;
  durationSec: number;
  onChange(durationSec: number): void;
  onCustomPress(): void;
  onClose(): void;
}

export function DurationSheet({
  isOpen,
  durationSec,
  onChange,
  onCustomPress,
  onClose,
}: DurationSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isCustom = !DURATION_PRESETS_SEC.includes(durationSec);

  return (
    <Sheet isOpen={isOpen} title={t('sources.duration.title')} onClose={onClose}>
      <RowGroup>
        <RowGroup role="radiogroup" aria-label={t('sources.duration.title')}>
          {DURATION_PRESETS_SEC.map((presetSec) => (
            <RadioRow
              key={presetSec}
              title={formatDuration(presetSec)}
              isSelected={presetSec === durationSec}
              onPress={() => {
                onChange(presetSec);
                onClose();
              }}
            />
          ))}
        </RowGroup>
        <ListRow
          icon={Timer1}
          title={t('sources.duration.custom')}
          value={isCustom ? formatDuration(durationSec) : undefined}
          onPress={() => {
            onClose();
            onCustomPress();
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
