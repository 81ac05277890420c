interface SwitchControlProps {
  label: string;
  /** Without it, the switch starts off and keeps its own state. */
  isOn?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchControl({ label, isOn, onChange }: SwitchControlProps) {
  return (
    <label className="control-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
