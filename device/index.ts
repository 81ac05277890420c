import { randomUUID } from 'expo-crypto';

import type { SmsAlarmBinding } from '@/modules/sms-alarm/binding';
import type { Device } from '@/types/device';

import { createAlarmPresenter } from './alarm-presenter';
import { createAlarmTrigger } from './alarm-trigger';
import { createClock } from './clock';
import { exportStorage } from './export-storage';
import { createFollowUpNotifier } from './follow-up-notifier';
import { createKeepAwake } from './keep-awake';
import { localization } from './localization';
import { logger } from './logger';
import { subscribeToEvent } from './native-events';
import { createPermissions } from './permissions';
import { createSmsSender } from './sms-sender';
import { createSoundLibrary } from './sound-library';
import { createSoundPreview } from './sound-preview';

/** Adapters that only forward to `binding` are declared here; the others have their own file. */
export function createDevice(binding: SmsAlarmBinding): Device {
  const onChange = (listener: () => void) => subscribeToEvent(binding, 'onSystemChange', listener);

  return {
    alarmPlayer: {
      play: (soundUri, options) => binding.playAlarm(soundUri, options),
      stop: () => binding.stopAlarm(),
    },
    alarmPresenter: createAlarmPresenter(binding, logger),
    alarmTrigger: createAlarmTrigger(binding, logger),
    backgroundRunner: {
      startTask: () => binding.startTask(),
      scheduleTask: (time) => binding.scheduleTask(time),
    },
    clock: createClock(() => binding.getElapsedTime()),
    contactPicker: { pick: () => binding.pickContact() },
    createId: randomUUID,
    exportStorage,
    followUpNotifier: createFollowUpNotifier(),
    getBootId: () => String(binding.getBootCount()),
    keepAwake: createKeepAwake(logger),
    localization,
    logger,
    permissions: createPermissions(binding),
    ringer: { getMode: () => binding.getRingerMode(), onChange },
    senderFilter: { setEntries: (entries) => binding.setSenderFilter(entries) },
    smsSender: createSmsSender(binding),
    soundLibrary: createSoundLibrary(binding, randomUUID),
    soundPreview: createSoundPreview(),
    systemSettings: {
      getStatus: () => binding.getSystemStatus(),
      openScreen: (screen) => binding.openSettingsScreen(screen),
      onChange,
    },
  };
}
