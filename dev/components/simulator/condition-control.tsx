import { useId } from 'react';

import { usePhoneState, useSimulator } from '../simulator-context';
import type { Condition, ConditionValue } from './conditions';

export function ConditionControl({ condition }: { condition: Condition }) {
  const { phone } = useSimulator();
  const inputId = useId();
  const value = usePhoneState(condition.getValue);
  const { label, options } = condition;
  const selectedLabel = options && Object.keys(options).find((key) => options[key] === value);

  function setValue(newValue: ConditionValue): void {
    phone.setConditions(condition.createChanges(newValue));
  }

  return (
    <div className="control-row">
      <label htmlFor={inputId}>{label}</label>
      {options ? (
        <select
          id={inputId}
          value={selectedLabel}
          onChange={(event) => setValue(options[event.target.value] ?? value)}
        >
          {selectedLabel === undefined && <option>{String(value)}</option>}
          {Object.keys(options).map((optionLabel) => (
            <option key={optionLabel}>{optionLabel}</option>
          ))}
        </select>
      ) : (
        <input
          id={inputId}
          type="checkbox"
          role="switch"
          checked={Boolean(value)}
          onChange={(event) => setValue(event.target.checked)}
        />
      )}
    </div>
  );
}
