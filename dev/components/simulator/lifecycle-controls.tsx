import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import { useSimulator } from '../simulator-context';
import { SwitchControl } from './switch-control';

const SKIP_DURATIONS_MS = {
  '30 s': millisecondsInMinute / 2,
  '5 min': 5 * millisecondsInMinute,
  '1 h': millisecondsInHour,
  '6 h': 6 * millisecondsInHour,
  '1 day': millisecondsInDay,
  '30 days': 30 * millisecondsInDay,
};

export function TimeControls() {
  const { skipTime, setTimePaused } = useSimulator();
  return (
    <>
      <SwitchControl label="Paused" onChange={setTimePaused} />
      <div className="button-row">
        {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
          <button key={label} className="button" onClick={() => void skipTime(durationMs)}>
            +{label}
          </button>
        ))}
      </div>
    </>
  );
}

export function ProcessControls() {
  const { appProcess } = useSimulator();
  const { services, isAppOpen } = useStore(appProcess.store);
  return (
    <div className="button-row">
      <button className="button" disabled={services === null} onClick={appProcess.killApp}>
        Kill app
      </button>
      <button className="button" disabled={isAppOpen} onClick={appProcess.openApp}>
        Open app
      </button>
      <button className="button" onClick={appProcess.rebootPhone}>
        Restart phone
      </button>
    </div>
  );
}

export function DataControls() {
  const { resetPhone } = useSimulator();
  return (
    <>
      <div className="button-row">
        <button className="button" onClick={() => resetPhone('first_run')}>
          Reset
        </button>
        <button className="button" onClick={() => resetPhone('samples')}>
          Load samples
        </button>
      </div>
      <p className="hint">Both erase the preview’s data. Reset returns to the first run.</p>
    </>
  );
}
