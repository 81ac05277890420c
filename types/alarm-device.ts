/** Device interfaces on the path from an SMS to a sounding alarm and its reply. */

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user or the network can change it. */
  getTime(): number;
  /** Monotonic milliseconds since boot, deep sleep included. */
  getElapsedTime(): number;
  /** Runs `callback` after `delayMs` of monotonic time. Returns the cancel function. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface IncomingSms {
  /** ID of the pending queue entry. It becomes the alarm ID. */
  id: string;
  sender: string;
  /** All parts of a multipart message, joined. */
  body: string;
  /** The phone's wall-clock time at receipt, in epoch milliseconds. */
  timestamp: number;
  subscriptionId: number | null;
}

export interface AlarmTrigger {
  onIncomingSms(listener: (sms: IncomingSms) => void): Unsubscribe;
  /**
   * Emits the pending queue, oldest first, before it resolves, then each new entry on arrival.
   * Repeated calls are allowed; an entry is emitted once per JavaScript runtime.
   */
  start(): Promise<void>;
  stop(): void;
  /** Removes the entry from the pending queue and from the watchdog. Ignores an unknown `id`. */
  confirmSms(id: string): Promise<void>;
  /**
   * Exempts an entry from the watchdog for the lifetime of the process but keeps it queued.
   * Called for an alarm that is sounding but could not be stored.
   */
  suspendWatchdog(id: string): Promise<void>;
}

export interface SenderFilterEntry {
  /** Regular expression that must match the whole lowercased sender. */
  pattern: string;
  overrideSilent: boolean;
}

export interface SenderFilter {
  /** Atomically replaces the stored entries. Rejects when the write fails. */
  setEntries(entries: SenderFilterEntry[]): Promise<void>;
}

export interface PlayOptions {
  vibrate: boolean;
  /** Raises a minimum alarm volume and lifts Do Not Disturb where Android allows it. */
  overrideSilent: boolean;
  /** The player stops itself after this delay, even if JavaScript has stalled. */
  stopAfterMs: number;
}

export interface AlarmPlayer {
  /**
   * Replaces the current playback; an unchanged `soundUri` continues without a restart.
   * `soundUri` is a file URI, `bundled:<BundledSoundId>`, or null for vibration only.
   */
  play(soundUri: string | null, options: PlayOptions): Promise<void>;
  /** Stops playback and restores any changed volume or Do Not Disturb setting. Idempotent. */
  stop(): Promise<void>;
}

export type RingerMode = 'normal' | 'vibrate' | 'silent';

export interface Ringer {
  /** Returns `silent` while any Do Not Disturb mode is active, or lifted by `AlarmPlayer`. */
  getMode(): RingerMode;
  onChange(listener: () => void): Unsubscribe;
}

export interface SoundingNotification {
  alarmId: string;
  title: string;
  body: string;
  /** Label of the action that is added only when the full-screen view cannot appear. */
  acknowledgeLabel: string;
  /** True launches the alarm screen; false only updates the notification. */
  isNewAlarm: boolean;
}

export interface AlarmPresenter {
  showNotification(notification: SoundingNotification): Promise<void>;
  /** Leaves the alarm screen open; the alarm root closes it. Idempotent. */
  hideNotification(): Promise<void>;
  openAlarmScreen(): Promise<void>;
  closeAlarmScreen(): Promise<void>;
  /** Reports the Acknowledge action, including a press that started the process. */
  onAcknowledge(listener: (alarmId: string) => void): Unsubscribe;
}

export type FollowUpKind = 'not_acknowledged' | 'reply_failed';

export interface FollowUpNotification {
  kind: FollowUpKind;
  alarmId: string;
  title: string;
  body: string;
  /** Localized name of the notification channel for `kind`. */
  channelName: string;
  /** Null omits the Acknowledge action. */
  acknowledgeLabel: string | null;
}

export interface FollowUpResponse {
  alarmId: string;
  action: 'open' | 'acknowledge';
}

/** Posts the notifications that outlast the sound. At most one per `FollowUpKind` is visible. */
export interface FollowUpNotifier {
  show(notification: FollowUpNotification): Promise<void>;
  dismiss(kind: FollowUpKind): Promise<void>;
  /** Reports each response once, including the response that launched the app. */
  onResponse(listener: (response: FollowUpResponse) => void): Unsubscribe;
}

export interface SmsSender {
  /** Rejects with an error whose `code` property is an `SmsSendErrorCode`. */
  send(number: string, body: string, subscriptionId: number | null): Promise<void>;
}

/** Controls when `Services.runBackgroundTask` runs. Boot and a clock change also run it. */
export interface BackgroundRunner {
  /** Starts the foreground service and its task, which keeps JavaScript timers running. */
  startTask(): Promise<void>;
  /** Replaces the one exact alarm that runs the task at wall-clock `time`. Null cancels it. */
  scheduleTask(time: number | null): Promise<void>;
}
