import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/list-row';
import { RadioRow } from '@/components/common/radio-row';
import { RowGroup } from '@/components/common/row-group';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { BUNDLED_SOUND_IDS } from '@/config/sounds';
import { type SoundPickerName, useSoundPicker } from '@/hooks/use-sound-picker';
import { useSoundPreview } from '@/hooks/use-sound-preview';
import type { SoundValues } from '@/types/source-editor';
import { getSoundName } from '@/utils/sound-name';
import { getSoundUri } from '@/utils/sound-uri';

const BUNDLED_SOUNDS: SoundValues[] = BUNDLED_SOUND_IDS.map((soundId) => ({
  soundId,
  soundUri: null,
  soundName: null,
}));

interface SoundSheetProps {
  isOpen: boolean;
  value: SoundValues;
  onChange(sound: SoundValues): void;
  onClose(): void;
}

export function SoundSheet({ isOpen, value, onChange, onClose }: SoundSheetProps) {
  const { t } = useTranslation();
  const { previewUri, setPreviewUri } = useSoundPreview();
  // The picked sound stays in the list while the user compares it with the bundled ones.
  const [pickedSound, setPickedSound] = useState(value.soundUri === null ? null : value);
  const picker = useSoundPicker((sound) => {
    setPickedSound(sound);
    onChange(sound);
  });

  function openPicker(pickerName: SoundPickerName) {
    setPreviewUri(null);
    picker.run(pickerName);
  }

  function closeSheet() {
    setPreviewUri(null);
    onClose();
  }

  function renderSound(sound: SoundValues) {
    const name = getSoundName(sound, t);
    const uri = getSoundUri(sound);
    const isPlaying = uri === previewUri;
    return (
      <RadioRow
        key={uri}
        title={name}
        isSelected={uri === getSoundUri(value)}
        onPress={() => {
          onChange(sound);
          if (previewUri !== null) setPreviewUri(uri);
        }}
        trailing={
          <IconButton
            icon={isPlaying ? Stop : Play}
            iconSize={18}
            label={t(isPlaying ? 'sources.sound.stop' : 'sources.sound.play', { name })}
            variant={isPlaying ? 'fill' : 'outline'}
            onPress={() => setPreviewUri(isPlaying ? null : uri)}
          />
        }
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t('sources.sound.title')} onClose={closeSheet}>
      <RowGroup>
        <RowGroup role="radiogroup" aria-label={t('sources.sound.title')}>
          {BUNDLED_SOUNDS.map(renderSound)}
          {pickedSound && renderSound(pickedSound)}
        </RowGroup>
        <ListRow
          icon={Mobile}
          title={t('sources.sound.ringtone')}
          disabled={picker.isRunning}
          onPress={() => openPicker('pickRingtone')}
        />
        <ListRow
          icon={DocumentDownload}
          title={t('sources.sound.audioFile')}
          disabled={picker.isRunning}
          onPress={() => openPicker('pickAudioFile')}
        />
      </RowGroup>
      <Button label={t('common.done')} onPress={closeSheet} />
    </Sheet>
  );
}
