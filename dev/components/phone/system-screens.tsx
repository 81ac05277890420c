import { Asset } from 'expo-asset';

import appIcon from '@/assets/images/icon.png';

import { useSimulator } from '../simulator-context';
import { NotificationList } from './notifications';
import { useClockText } from './use-clock-text';

export function LockScreen() {
  const { phone } = useSimulator();
  return (
    <div className="system-screen">
      <p className="lock-clock">{useClockText()}</p>
      <NotificationList />
      <button className="unlock-button" onClick={() => phone.setConditions({ isLocked: false })}>
        Unlock
      </button>
    </div>
  );
}

export function HomeScreen() {
  const { appProcess } = useSimulator();
  return (
    <div className="system-screen">
      <button className="launcher-icon" onClick={appProcess.openApp}>
        <img src={Asset.fromModule(appIcon).uri} alt="" />
        Rousebell
      </button>
    </div>
  );
}
