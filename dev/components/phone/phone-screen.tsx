import { memo, useState } from 'react';
import { useStore } from 'zustand';

import { AlarmRoot } from '@/app/alarm-root';
import { MainRoot } from '@/app/main-root';

import { usePhoneState, useSimulator } from '../simulator-context';
import { HeadsUpNotification, NotificationShade } from './notifications';
import { StatusBar } from './status-bar';
import { PickerDialog, SettingsDialog } from './system-dialogs';
import { HomeScreen, LockScreen } from './system-screens';

// The roots' props are constant on a phone, so the simulator must not re-render them.
const MemoizedMainRoot = memo(MainRoot);
const MemoizedAlarmRoot = memo(AlarmRoot);

/** Stacks the windows as Android does: home or app, lock screen, alarm screen, system UI. */
export function PhoneScreen({ onOpenSimulator }: { onOpenSimulator(): void }) {
  const { phone, appProcess } = useSimulator();
  const { services, isAppOpen } = useStore(appProcess.store);
  const isLocked = usePhoneState((state) => state.isLocked);
  const isAlarmScreenVisible = usePhoneState((state) => state.isAlarmScreenVisible);
  const [isShadeOpen, setIsShadeOpen] = useState(false);
  const isAppCovered = isLocked || isAlarmScreenVisible;

  return (
    <div className="phone">
      {services && isAppOpen ? (
        <div className="window" data-testid="main-root" hidden={isAppCovered} inert={isAppCovered}>
          <MemoizedMainRoot services={services} device={phone.device} />
        </div>
      ) : (
        !isAppCovered && <HomeScreen />
      )}
      {isLocked && !isAlarmScreenVisible && <LockScreen />}
      {services && isAlarmScreenVisible && (
        <div className="window" data-testid="alarm-root">
          <MemoizedAlarmRoot services={services} device={phone.device} />
        </div>
      )}
      {!isAppCovered && !isShadeOpen && <HeadsUpNotification />}
      {isShadeOpen && <NotificationShade onClose={() => setIsShadeOpen(false)} />}
      <SettingsDialog />
      <PickerDialog />
      <StatusBar
        isOnDarkWindow={isAppCovered || isShadeOpen || !isAppOpen}
        onToggleShade={() => setIsShadeOpen(!isShadeOpen)}
        onOpenSimulator={onOpenSimulator}
      />
    </div>
  );
}
