import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConditionControl } from '../simulator/condition-control';
import { PERMISSION_CONDITIONS, READINESS_CONDITIONS } from '../simulator/conditions';
import { usePhoneState, useSimulator } from '../simulator-context';

interface SystemDialogProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

function SystemDialog({ title, closeLabel, onClose, children }: SystemDialogProps) {
  return (
    <div className="dialog-backdrop">
      <div className="dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children}
        <button className="text-button" onClick={onClose}>
          {closeLabel}
        </button>
      </div>
    </div>
  );
}

/** Stands in for the Android settings screen that the app opened. */
export function SettingsDialog() {
  const { phone } = useSimulator();
  const screen = usePhoneState((state) => state.openedSettingsScreen);
  if (screen === null) return null;
  return (
    <SystemDialog
      title="Android settings"
      closeLabel="Back to the app"
      onClose={() => phone.store.setState({ openedSettingsScreen: null })}
    >
      {[...PERMISSION_CONDITIONS, ...READINESS_CONDITIONS]
        .filter((condition) => condition.settingsScreens?.includes(screen))
        .map((condition) => (
          <ConditionControl key={condition.label} condition={condition} />
        ))}
    </SystemDialog>
  );
}

export function PickerDialog() {
  const picker = useStore(useSimulator().pickerStore);
  if (picker === null) return null;
  return (
    <SystemDialog title={picker.title} closeLabel="Cancel" onClose={() => picker.select(null)}>
      {picker.options.map((option) => (
        <button key={option.label} className="control-row" onClick={() => picker.select(option)}>
          {option.label}
        </button>
      ))}
    </SystemDialog>
  );
}
