import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/common/section-heading';
import { ListField } from '@/components/modules/sources/list-field';
import { OptionScreen } from '@/components/modules/sources/option-screen';
import { Text } from '@/components/ui/text';
import { useSourceEditor } from '@/providers/source-editor-context';
import { createSenderListRules } from '@/schema/list-rules';

export function SenderPatternsScreen() {
  const { t } = useTranslation();
  const { otherSources } = useSourceEditor();
  return (
    <OptionScreen
      title={t('sourceOptions.senders.title')}
      description={t('sourceOptions.senders.description')}
      paths={['senderPatterns']}
    >
      <ListField
        path="senderPatterns"
        rules={createSenderListRules(otherSources)}
        label={t('sourceOptions.senders.label')}
        addLabel={t('sourceOptions.senders.add')}
        placeholder={t('sourceOptions.senders.placeholder')}
        icon={Profile2User}
      />
      <View style={styles.examples}>
        <SectionHeading>{t('sourceOptions.senders.wildcardHeading')}</SectionHeading>
        <Text variant="small">{t('sourceOptions.senders.nameExample')}</Text>
        <Text variant="small">{t('sourceOptions.senders.numberExample')}</Text>
        <Text variant="small" color="secondaryText">
          {t('sourceOptions.senders.precedence')}
        </Text>
      </View>
    </OptionScreen>
  );
}

const styles = StyleSheet.create({ examples: { gap: 6, marginTop: 8 } });
