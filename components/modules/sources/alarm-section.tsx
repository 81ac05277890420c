import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Music from 'iconsax-react-nativejs/dist/esm/Music';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { RowGroup } from '@/components/common/row-group';
import { SectionHeading } from '@/components/common/section-heading';
import { SwitchRow } from '@/components/common/switch-row';
import { PermissionWarning } from '@/components/modules/permissions/permission-warning';
import type { RegisterField } from '@/hooks/use-error-scroll';
import { useFormatter } from '@/hooks/use-formatter';
import type { SourceValues } from '@/types/source';
import type { SourceEditorNavigation } from '@/types/source-editor';
import { getSoundName } from '@/utils/sound-name';

import { DurationSheet } from './duration-sheet';
import { OptionRow } from './option-row';
import { SoundSheet } from './sound-sheet';

export function AlarmSection({ registerField }: { registerField: RegisterField }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation<SourceEditorNavigation>();
  const { values, setValues } = useFormikContext<SourceValues>();
  const [openSheet, setOpenSheet] = useState<'sound' | 'duration' | null>(null);
  const { soundId, soundUri, soundName } = values;

  function updateValues(changes: Partial<SourceValues>) {
    void setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  return (
    <>
      <View>
        <SectionHeading>{t('sources.editor.alarmSection')}</SectionHeading>
        <RowGroup>
          <ListRow
            icon={Music}
            title={t('sources.sound.title')}
            value={getSoundName(values, t)}
            onPress={() => setOpenSheet('sound')}
          />
          <OptionRow
            names={['durationSec']}
            registerField={registerField}
            icon={Timer1}
            title={t('sources.duration.title')}
            value={formatDuration(values.durationSec)}
            onPress={() => setOpenSheet('duration')}
          />
          <SwitchRow
            icon={Mobile}
            title={t('sources.editor.vibrate')}
            value={values.vibrate}
            onValueChange={(vibrate) => updateValues({ vibrate })}
          />
          <SwitchRow
            icon={VolumeHigh}
            title={t('sources.editor.overrideSilent')}
            subtitle={t('sources.editor.overrideSilentHint')}
            value={values.overrideSilent}
            onValueChange={(overrideSilent) => updateValues({ overrideSilent })}
          />
        </RowGroup>
      </View>
      {values.overrideSilent && (
        <PermissionWarning name="do_not_disturb" message={t('sources.editor.needsDoNotDisturb')} />
      )}
      <SoundSheet
        isOpen={openSheet === 'sound'}
        value={{ soundId, soundUri, soundName }}
        onChange={updateValues}
        onClose={() => setOpenSheet(null)}
      />
      <DurationSheet
        isOpen={openSheet === 'duration'}
        durationSec={values.durationSec}
        onChange={(durationSec) => updateValues({ durationSec })}
        onCustomPress={() => navigation.navigate('Duration')}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
