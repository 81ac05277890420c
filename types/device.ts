import type {
  AlarmPlayer,
  AlarmPresenter,
  AlarmTrigger,
  BackgroundRunner,
  Clock,
  FollowUpNotifier,
  Ringer,
  SenderFilter,
  SmsSender,
} from './alarm-device';
import type {
  ContactPicker,
  ExportStorage,
  KeepAwake,
  Localization,
  Logger,
  Permissions,
  SoundLibrary,
  SoundPreview,
  SystemSettings,
} from './system-device';

/** Every interface to the phone. Each entry point supplies one implementation. */
export interface Device {
  alarmPlayer: AlarmPlayer;
  alarmPresenter: AlarmPresenter;
  alarmTrigger: AlarmTrigger;
  backgroundRunner: BackgroundRunner;
  clock: Clock;
  contactPicker: ContactPicker;
  createId(): string;
  exportStorage: ExportStorage;
  followUpNotifier: FollowUpNotifier;
  /** Differs after each reboot. */
  getBootId(): string;
  keepAwake: KeepAwake;
  localization: Localization;
  logger: Logger;
  permissions: Permissions;
  ringer: Ringer;
  senderFilter: SenderFilter;
  smsSender: SmsSender;
  soundLibrary: SoundLibrary;
  soundPreview: SoundPreview;
  systemSettings: SystemSettings;
}
