import { createStore } from 'zustand/vanilla';

import type { Device } from '@/types/device';
import type { SqlDriver } from '@/types/sql-driver';

import { createFakeAlarmPlayer, createFakeRinger, createFakeSoundPreview } from './fake-audio';
import { createFakeBackgroundRunner } from './fake-background-runner';
import type { FakeClock } from './fake-clock';
import { createFakeAlarmPresenter, createFakeFollowUpNotifier } from './fake-notifications';
import { createFakeProcess } from './fake-process';
import { createFakeSenderFilter } from './fake-sender-filter';
import { createFakeSmsReceiver } from './fake-sms-receiver';
import { createFakeSmsSender } from './fake-sms-sender';
import { createFakeExportStorage, openFaultInjectingDriver } from './fake-storage';
import {
  createFakeContactPicker,
  createFakeKeepAwake,
  createFakeLogger,
  createFakePermissions,
  createFakeSoundLibrary,
  createFakeSystemSettings,
} from './fake-system';
import { INITIAL_PHONE_STATE, type PhoneConditionChanges } from './phone-state';

interface FakePhoneOptions {
  clock: FakeClock;
  /** The default is a counter, which is deterministic but restarts with each phone. */
  createId?: () => string;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

function createIdCounter(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}

export function createFakePhone({ clock, createId = createIdCounter() }: FakePhoneOptions) {
  const store = createStore(() => INITIAL_PHONE_STATE);
  const process = createFakeProcess(store, clock);
  const context = { store, systemClock: clock, process };
  const { alarmTrigger, receiveSms } = createFakeSmsReceiver(context, createId);
  const { alarmPresenter, pressAcknowledgeAction } = createFakeAlarmPresenter(context);
  const { followUpNotifier, pressFollowUpNotification } = createFakeFollowUpNotifier(context);

  const creationTime = clock.getTime();
  let rebootCount = 0;

  const device: Device = {
    alarmPlayer: createFakeAlarmPlayer(context),
    alarmPresenter,
    alarmTrigger,
    backgroundRunner: createFakeBackgroundRunner(context),
    clock: process.clock,
    contactPicker: createFakeContactPicker(context),
    createId,
    exportStorage: createFakeExportStorage(context),
    followUpNotifier,
    // A new fake phone has a new monotonic clock, so it counts as another boot.
    getBootId: () => `${creationTime}/${rebootCount}`,
    keepAwake: createFakeKeepAwake(context),
    localization: { getLocale: () => store.getState().locale },
    logger: createFakeLogger(context),
    permissions: createFakePermissions(context),
    ringer: createFakeRinger(context),
    senderFilter: createFakeSenderFilter(context),
    smsSender: createFakeSmsSender(context),
    soundLibrary: createFakeSoundLibrary(context),
    soundPreview: createFakeSoundPreview(context),
    systemSettings: createFakeSystemSettings(context),
  };

  function setConditions({ permissions, systemStatus, locale, ...changes }: PhoneConditionChanges) {
    store.setState((state) => ({
      ...changes,
      ...(permissions && { permissions: { ...state.permissions, ...permissions } }),
      ...(systemStatus && { systemStatus: { ...state.systemStatus, ...systemStatus } }),
      ...(locale && { locale: { ...state.locale, ...locale } }),
    }));
  }

  /** Restarts the phone: the schedule and the notifications are lost, and boot runs the task. */
  function reboot(): void {
    process.kill();
    rebootCount += 1;
    void device.backgroundRunner.scheduleTask(null);
    store.setState({ followUpNotifications: [] });
    process.runBackgroundTask();
  }

  return {
    device,
    store,
    setConditions,
    receiveSms,
    pressAcknowledgeAction,
    pressFollowUpNotification,
    /** The task stays registered after `killProcess`. Null simulates JavaScript that cannot start. */
    setBackgroundTask: process.setBackgroundTask,
    killProcess: process.kill,
    reboot,
    openSqlDriver: async (driver: SqlDriver) => openFaultInjectingDriver(store, driver),
  };
}
