import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Filter from 'iconsax-react-nativejs/dist/esm/Filter';
import Music from 'iconsax-react-nativejs/dist/esm/Music';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { useFormatter } from '@/hooks/use-formatter';
import type { Source } from '@/types/source';
import { getSoundName } from '@/utils/sound-name';

export function SourceTags({ source }: { source: Source }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { requiredPhrases, ignoredPhrases } = source.bodyFilter;
  const options = [
    { icon: VolumeHigh, label: t('sources.editor.overrideSilent'), isOn: source.overrideSilent },
    { icon: Send2, label: t('sources.list.sendsReply'), isOn: source.ackNumber !== null },
    {
      icon: Filter,
      label: t('sourceOptions.filter.title'),
      isOn: requiredPhrases.length + ignoredPhrases.length > 0,
    },
    {
      icon: Profile2User,
      label: t('sourceOptions.senders.title'),
      isOn: source.senderPatterns.length > 0,
    },
    {
      icon: Refresh2,
      label: t('sourceOptions.repeat.title'),
      isOn: source.repeatIntervalSec !== null,
    },
    {
      icon: Activity,
      label: t('sourceOptions.heartbeat.title'),
      isOn: source.heartbeatTimeoutSec !== null,
    },
  ];

  return (
    <View style={styles.tags}>
      <Tag icon={Music} label={getSoundName(source, t)} />
      <Tag icon={Timer1} label={formatDuration(source.durationSec)} />
      {options.map(
        ({ icon, label, isOn }) =>
          isOn && <Tag key={label} icon={icon} label={label} isLabelHidden />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
