import { useFormikContext } from 'formik';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/common/switch-row';
import { FormTextField } from '@/components/modules/sources/form-text-field';
import { NotePanel } from '@/components/modules/sources/note-panel';
import { OptionScreen } from '@/components/modules/sources/option-screen';
import { PeriodField } from '@/components/modules/sources/period-field';
import { DEFAULT_REPEAT_INTERVAL_SEC, REPEAT_INTERVAL_PRESETS_SEC } from '@/config/source-options';
import { useFormatter } from '@/hooks/use-formatter';
import type { SourceValues } from '@/types/source';
import { parseInteger } from '@/utils/parse-integer';

function RepeatCountField() {
  const { t } = useTranslation();
  const { values, setFieldValue, setFieldTouched } = useFormikContext<SourceValues>();
  const [text, setText] = useState(String(values.maxRepeatCount || ''));
  return (
    <FormTextField
      path="maxRepeatCount"
      label={t('sourceOptions.repeat.count')}
      value={text}
      keyboardType="number-pad"
      selectTextOnFocus
      onChangeText={(nextText) => {
        setText(nextText);
        void setFieldValue('maxRepeatCount', parseInteger(nextText));
      }}
      onBlur={() => void setFieldTouched('maxRepeatCount', true, false)}
    />
  );
}

export function RepeatScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { values, initialValues, errors, setValues } = useFormikContext<SourceValues>();
  const { repeatIntervalSec, maxRepeatCount, durationSec } = values;
  const isValid = !errors.repeatIntervalSec && !errors.maxRepeatCount && !errors.durationSec;

  function setRepeatEnabled(isEnabled: boolean) {
    const intervalSec = initialValues.repeatIntervalSec ?? DEFAULT_REPEAT_INTERVAL_SEC;
    void setValues({
      ...values,
      repeatIntervalSec: isEnabled ? intervalSec : null,
      // An invalid count in a hidden field would block Save.
      maxRepeatCount: initialValues.maxRepeatCount,
    });
  }

  return (
    <OptionScreen
      title={t('sourceOptions.repeat.title')}
      description={t('sourceOptions.repeat.description')}
      paths={['repeatIntervalSec', 'maxRepeatCount']}
    >
      <SwitchRow
        icon={Refresh2}
        title={t('sourceOptions.repeat.title')}
        value={repeatIntervalSec !== null}
        onValueChange={setRepeatEnabled}
      />
      {repeatIntervalSec !== null && (
        <>
          <PeriodField
            path="repeatIntervalSec"
            label={t('sourceOptions.repeat.interval')}
            units={['hours', 'minutes']}
            presetsSec={REPEAT_INTERVAL_PRESETS_SEC}
          />
          <RepeatCountField />
          {isValid && (
            <NotePanel
              caption={t('sourceOptions.repeat.subtitle')}
              body={t('sourceOptions.repeat.preview', {
                count: maxRepeatCount,
                duration: formatDuration(durationSec),
                interval: formatDuration(repeatIntervalSec),
              })}
            />
          )}
        </>
      )}
    </OptionScreen>
  );
}
