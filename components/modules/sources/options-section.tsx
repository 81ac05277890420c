import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { TFunction } from 'i18next';
import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Filter from 'iconsax-react-nativejs/dist/esm/Filter';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/row-group';
import { SectionHeading } from '@/components/common/section-heading';
import { SwitchRow } from '@/components/common/switch-row';
import type { RegisterField } from '@/hooks/use-error-scroll';
import { useFormatter } from '@/hooks/use-formatter';
import type { BodyFilter, SourceValues } from '@/types/source';
import type { SourceEditorNavigation } from '@/types/source-editor';

import { OptionRow } from './option-row';

function describeFilter({ requiredPhrases, ignoredPhrases }: BodyFilter, t: TFunction): string {
  const count = requiredPhrases.length + ignoredPhrases.length;
  if (count === 0) return t('sourceOptions.off');
  if (requiredPhrases.length === 0) return t('sourceOptions.filter.ignoredSummary', { count });
  if (ignoredPhrases.length === 0) return t('sourceOptions.filter.requiredSummary', { count });
  return t('sourceOptions.filter.mixedSummary', { phraseCount: count });
}

export function OptionsSection({ registerField }: { registerField: RegisterField }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation<SourceEditorNavigation>();
  const { values, setFieldValue } = useFormikContext<SourceValues>();
  const { senderPatterns, repeatIntervalSec, maxRepeatCount, heartbeatTimeoutSec } = values;

  return (
    <View>
      <SectionHeading>{t('sources.editor.optionsSection')}</SectionHeading>
      <RowGroup>
        <OptionRow
          names={['bodyFilter']}
          registerField={registerField}
          icon={Filter}
          title={t('sourceOptions.filter.title')}
          value={describeFilter(values.bodyFilter, t)}
          onPress={() => navigation.navigate('BodyFilter')}
        />
        <OptionRow
          names={['senderPatterns']}
          registerField={registerField}
          icon={Profile2User}
          title={t('sourceOptions.senders.title')}
          value={
            senderPatterns.length === 0
              ? t('sourceOptions.senders.none')
              : t('sourceOptions.senders.summary', { count: senderPatterns.length })
          }
          onPress={() => navigation.navigate('SenderPatterns')}
        />
        <OptionRow
          names={['repeatIntervalSec', 'maxRepeatCount']}
          registerField={registerField}
          icon={Refresh2}
          title={t('sourceOptions.repeat.title')}
          subtitle={t('sourceOptions.repeat.subtitle')}
          value={
            repeatIntervalSec === null
              ? t('sourceOptions.off')
              : t('sourceOptions.repeat.summary', {
                  repeatCount: maxRepeatCount,
                  interval: formatDuration(repeatIntervalSec),
                })
          }
          onPress={() => navigation.navigate('Repeat')}
        />
        <OptionRow
          names={['heartbeatTimeoutSec']}
          registerField={registerField}
          icon={Activity}
          title={t('sourceOptions.heartbeat.title')}
          subtitle={t('sourceOptions.heartbeat.subtitle')}
          value={
            heartbeatTimeoutSec === null
              ? t('sourceOptions.off')
              : formatDuration(heartbeatTimeoutSec)
          }
          onPress={() => navigation.navigate('Heartbeat')}
        />
        <SwitchRow
          icon={TickCircle}
          title={t('sources.editor.enabled')}
          subtitle={values.enabled ? undefined : t('sources.editor.disabledHint')}
          value={values.enabled}
          onValueChange={(enabled) => void setFieldValue('enabled', enabled)}
        />
      </RowGroup>
    </View>
  );
}
