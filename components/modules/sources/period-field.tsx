import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/common/field-error';
import { SectionHeading } from '@/components/common/section-heading';
import { TextField } from '@/components/common/text-field';
import { Chip } from '@/components/ui/chip';
import { useFieldErrors } from '@/hooks/use-field-errors';
import { useFormatter } from '@/hooks/use-formatter';
import { parseInteger } from '@/utils/parse-integer';

const UNIT_SECONDS = { hours: 3600, minutes: 60, seconds: 1 };

type Unit = keyof typeof UNIT_SECONDS;
type UnitTexts = Partial<Record<Unit, string>>;

interface PeriodFieldProps {
  path: 'durationSec' | 'repeatIntervalSec' | 'heartbeatTimeoutSec';
  label: string;
  /** One input per unit, largest first. */
  units: Unit[];
  presetsSec?: number[];
}

function splitPeriod(periodSec: number, units: Unit[]): UnitTexts {
  if (!Number.isFinite(periodSec)) return {};
  const texts: UnitTexts = {};
  let remainderSec = periodSec;
  for (const unit of units) {
    texts[unit] = String(Math.floor(remainderSec / UNIT_SECONDS[unit]));
    remainderSec %= UNIT_SECONDS[unit];
  }
  return texts;
}

function sumPeriod(texts: UnitTexts, units: Unit[]): number {
  return units.reduce((sum, unit) => sum + parseInteger(texts[unit] ?? '') * UNIT_SECONDS[unit], 0);
}

/** Edits a number of seconds. Text that is not a whole number sets NaN, which is invalid. */
export function PeriodField({ path, label, units, presetsSec }: PeriodFieldProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { getTouchedError } = useFieldErrors();
  const [{ value }, , { setValue, setTouched }] = useField<number>(path);
  const [texts, setTexts] = useState(() => splitPeriod(value, units));

  function updateTexts(nextTexts: UnitTexts) {
    setTexts(nextTexts);
    void setValue(sumPeriod(nextTexts, units));
  }

  return (
    <View style={styles.field}>
      <SectionHeading>{label}</SectionHeading>
      {presetsSec && (
        <View role="radiogroup" aria-label={label} style={styles.presets}>
          {presetsSec.map((presetSec) => (
            <Chip
              key={presetSec}
              label={formatDuration(presetSec)}
              isSelected={presetSec === value}
              onPress={() => updateTexts(splitPeriod(presetSec, units))}
            />
          ))}
        </View>
      )}
      <View style={styles.inputs}>
        {units.map((unit) => (
          <View key={unit} style={styles.input}>
            <TextField
              label={t(`sourceOptions.units.${unit}`)}
              value={texts[unit] ?? ''}
              keyboardType="number-pad"
              selectTextOnFocus
              onChangeText={(text) => updateTexts({ ...texts, [unit]: text })}
              onBlur={() => void setTouched(true, false)}
            />
          </View>
        ))}
      </View>
      <FieldError message={getTouchedError(path)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  inputs: { flexDirection: 'row', gap: 12 },
  input: { flex: 1 },
});
