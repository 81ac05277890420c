import { useId } from 'react';

import { usePhoneState, useSimulator } from '../simulator-context';
import type { Condition, ConditionValue } from './conditions';
import { SwitchControl } from './switch-control';

export function ConditionControl({ condition }: { condition: Condition }) {
  const { phone } = useSimulator();
  const selectId = useId();
  const value = usePhoneState(condition.getValue);
  const { label, options } = condition;

  function setValue(newValue: ConditionValue): void {
    phone.setConditions(condition.createChanges(newValue));
  }

  if (!options) return <SwitchControl label={label} isOn={Boolean(value)} onChange={setValue} />;

  const selectedLabel = Object.keys(options).find((key) => options[key] === value);
  return (
    <div className="control-row">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={selectedLabel}
        onChange={(event) => setValue(options[event.target.value] ?? value)}
      >
        {selectedLabel === undefined && <option>{String(value)}</option>}
        {Object.keys(options).map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </div>
  );
}
