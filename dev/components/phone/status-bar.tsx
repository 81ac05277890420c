import Airplane from 'iconsax-react-nativejs/dist/esm/Airplane';
import BatteryFull from 'iconsax-react-nativejs/dist/esm/BatteryFull';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';

import { usePhoneState } from '../simulator-context';
import { useClockText } from './use-clock-text';
import { useNotifications } from './use-notifications';

const ICON_PROPS = { size: 15, color: 'currentColor', variant: 'Bold' } as const;

interface StatusBarProps {
  isOnDarkWindow: boolean;
  onToggleShade(): void;
  onOpenSimulator(): void;
}

export function StatusBar({ isOnDarkWindow, onToggleShade, onOpenSimulator }: StatusBarProps) {
  const clockText = useClockText();
  const notificationCount = useNotifications().length;
  const isMuted = usePhoneState((state) => state.ringerMode !== 'normal');
  const isDoNotDisturbOn = usePhoneState((state) => state.isDoNotDisturbOn);
  const isAirplaneModeOn = usePhoneState((state) => state.isAirplaneModeOn);

  return (
    <div className="system-bars" data-on-dark={isOnDarkWindow}>
      <div className="status-bar">
        <button className="status-group" aria-label="Notification shade" onClick={onToggleShade}>
          {clockText}
          {notificationCount > 0 && <Notification {...ICON_PROPS} />}
        </button>
        <button className="simulator-button" onClick={onOpenSimulator}>
          Simulator
        </button>
        <span className="status-group">
          {isMuted && <VolumeSlash {...ICON_PROPS} />}
          {isDoNotDisturbOn && <Moon {...ICON_PROPS} />}
          {isAirplaneModeOn && <Airplane {...ICON_PROPS} />}
          <BatteryFull {...ICON_PROPS} size={19} />
        </span>
      </div>
      <div className="home-bar" />
    </div>
  );
}
