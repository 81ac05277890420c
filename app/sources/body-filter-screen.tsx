import { useFormikContext } from 'formik';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { LoadingState } from '@/components/common/loading-state';
import { ListField } from '@/components/modules/sources/list-field';
import { OptionScreen } from '@/components/modules/sources/option-screen';
import { SmsList } from '@/components/modules/sources/sms-list';
import { RECENT_SMS_COUNT } from '@/config/limits';
import { useFilterPreview } from '@/hooks/use-option-previews';
import { PHRASE_LIST_RULES } from '@/schema/list-rules';
import type { SourceValues } from '@/types/source';

const HIDDEN_ALARM_LINE_COUNT = 3;

export function BodyFilterScreen() {
  const { t } = useTranslation();
  const { bodyFilter } = useFormikContext<SourceValues>().values;
  const {
    status,
    retry,
    blockedPhrase,
    punctuatedPhrase,
    hiddenAlarms,
    recentAlarmCount,
    ignoredSms,
  } = useFilterPreview(bodyFilter);

  return (
    <OptionScreen
      title={t('sourceOptions.filter.title')}
      description={t('sourceOptions.filter.description')}
      paths={['bodyFilter.ignoredPhrases', 'bodyFilter.requiredPhrases']}
    >
      <ListField
        path="bodyFilter.ignoredPhrases"
        rules={PHRASE_LIST_RULES}
        label={t('sourceOptions.filter.ignored')}
        addLabel={t('sourceOptions.filter.addIgnored')}
        placeholder={t('sourceOptions.filter.placeholder')}
        icon={VolumeSlash}
      />
      <ListField
        path="bodyFilter.requiredPhrases"
        rules={PHRASE_LIST_RULES}
        label={t('sourceOptions.filter.required')}
        addLabel={t('sourceOptions.filter.addRequired')}
        placeholder={t('sourceOptions.filter.placeholder')}
        icon={Notification}
      />
      {punctuatedPhrase !== undefined && (
        <Banner
          tone="warning"
          message={t('sourceOptions.filter.punctuationWarning', { phrase: punctuatedPhrase })}
        />
      )}
      {bodyFilter.requiredPhrases.length > 0 && (
        <Banner
          tone="warning"
          message={
            blockedPhrase === undefined
              ? t('sourceOptions.filter.requiredWarning')
              : t('sourceOptions.filter.blockedWarning', { phrase: blockedPhrase })
          }
        />
      )}
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('sourceOptions.filter.loadFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {status === 'ready' && (
        <>
          <SmsList
            title={t('sourceOptions.filter.hiddenTitle')}
            summary={
              recentAlarmCount === 0
                ? t('sourceOptions.filter.noAlarms')
                : t('sourceOptions.filter.hiddenSummary', {
                    hiddenCount: hiddenAlarms.length,
                    count: recentAlarmCount,
                  })
            }
            messages={hiddenAlarms}
            maxLineCount={HIDDEN_ALARM_LINE_COUNT}
          />
          <SmsList
            title={t('sourceOptions.filter.ignoredTitle')}
            summary={
              ignoredSms.length === 0
                ? t('sourceOptions.filter.noIgnoredSms')
                : t('sourceOptions.filter.ignoredSmsSummary', { maxCount: RECENT_SMS_COUNT })
            }
            messages={ignoredSms}
          />
        </>
      )}
    </OptionScreen>
  );
}
