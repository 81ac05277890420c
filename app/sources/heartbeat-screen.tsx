import { useFormikContext } from 'formik';
import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { SwitchRow } from '@/components/common/switch-row';
import { NotePanel } from '@/components/modules/sources/note-panel';
import { OptionScreen } from '@/components/modules/sources/option-screen';
import { PeriodField } from '@/components/modules/sources/period-field';
import { Text } from '@/components/ui/text';
import {
  DEFAULT_HEARTBEAT_TIMEOUT_SEC,
  HEARTBEAT_TIMEOUT_PRESETS_SEC,
} from '@/config/source-options';
import { useFormatter } from '@/hooks/use-formatter';
import { useServiceState } from '@/hooks/use-service-state';
import { useSourceEditor } from '@/providers/source-editor-context';
import type { SourceValues } from '@/types/source';

export function HeartbeatScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { sourceId } = useSourceEditor();
  const { values, initialValues, setFieldValue } = useFormikContext<SourceValues>();
  const lastSmsAt = useServiceState(
    (state) => state.sources.find((source) => source.id === sourceId)?.lastSmsAt ?? null,
  );

  function setHeartbeatEnabled(isEnabled: boolean) {
    const timeoutSec = initialValues.heartbeatTimeoutSec ?? DEFAULT_HEARTBEAT_TIMEOUT_SEC;
    void setFieldValue('heartbeatTimeoutSec', isEnabled ? timeoutSec : null);
  }

  return (
    <OptionScreen
      title={t('sourceOptions.heartbeat.title')}
      description={t('sourceOptions.heartbeat.description')}
      paths={['heartbeatTimeoutSec']}
    >
      <SwitchRow
        icon={Activity}
        title={t('sourceOptions.heartbeat.title')}
        value={values.heartbeatTimeoutSec !== null}
        onValueChange={setHeartbeatEnabled}
      />
      {values.heartbeatTimeoutSec !== null && (
        <>
          {!values.enabled && (
            <Banner tone="warning" message={t('sourceOptions.heartbeat.sourceDisabled')} />
          )}
          <PeriodField
            path="heartbeatTimeoutSec"
            label={t('sourceOptions.heartbeat.period')}
            units={['hours', 'minutes']}
            presetsSec={HEARTBEAT_TIMEOUT_PRESETS_SEC}
          />
          <Text variant="small" color="secondaryText">
            {t('sourceOptions.heartbeat.rules')}
          </Text>
        </>
      )}
      <NotePanel
        caption={t('sourceOptions.heartbeat.lastSms')}
        body={
          lastSmsAt === null
            ? t('sourceOptions.heartbeat.noSms')
            : t('sourceOptions.receivedAt', { time: formatDateTime(lastSmsAt) })
        }
      />
    </OptionScreen>
  );
}
