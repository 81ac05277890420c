import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { AckOrigin, Alarm, AlarmPage, AlarmQuery } from './alarm';
import type { Device } from './device';
import type { Settings } from './settings';
import type { IgnoredSms, Source, SourceValues } from './source';
import type { SqlDriver } from './sql-driver';

export interface Dependencies {
  device: Device;
  /** Called again by `Services.start` after a failure. */
  openSqlDriver(): Promise<SqlDriver>;
  /** Returns the translator for the device's current language. */
  getTranslator(): TFunction;
}

export interface ServiceState {
  /** `failed`: the database did not open. `Services.start` retries. */
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  soundingAlarms: Alarm[];
  /** Alarms whose latest change exists only in memory because a database write failed. */
  unsavedAlarmCount: number;
  /** Increments when an alarm or an ignored SMS is added, changed or deleted. */
  historyVersion: number;
  /** Oldest first. */
  sources: Source[];
  settings: Settings;
}

export interface AlarmService {
  /**
   * Stops the sound, stores the acknowledgements and queues the replies; it does not wait for
   * the sends. Skips alarms that are acknowledged or deleted. Succeeds when storage is full.
   */
  acknowledgeAlarms(alarmIds: string[], origin: AckOrigin): Promise<void>;
  /** Queues another attempt. Has no effect unless `canRetryReply` is true for the alarm. */
  retryReply(alarmId: string): Promise<void>;
  /** Rejects for a sounding alarm. */
  deleteAlarm(alarmId: string): Promise<void>;
  /** Sounds an alarm of kind `test`. `values` need not be valid; no reply is ever sent. */
  startTestAlarm(values: SourceValues): Promise<void>;
}

export interface OpenAlarmSummary {
  alarmIds: string[];
  /** Number of SMS that acknowledging `alarmIds` sends. */
  replyCount: number;
}

export interface ExportProgress {
  exportedCount: number;
  totalCount: number;
}

export interface HistoryService {
  getAlarm(alarmId: string): Promise<Alarm | null>;
  /** A null `cursor` returns the first page. */
  getAlarmPage(query: AlarmQuery, cursor: number | null): Promise<AlarmPage>;
  /** Stops counting at `MAX_DISPLAYED_COUNT + 1`, so the cost is independent of history size. */
  countOpenAlarms(): Promise<number>;
  getOpenAlarmSummary(searchText: string): Promise<OpenAlarmSummary>;
  /** The source's latest `RECENT_SMS_COUNT` alarms of kind `sms`, newest first. */
  getRecentAlarms(sourceId: string): Promise<Alarm[]>;
  /** The source's latest `RECENT_SMS_COUNT` ignored SMS, newest first. */
  getIgnoredSms(sourceId: string): Promise<IgnoredSms[]>;
  /** Deletes every ignored SMS and every alarm that neither sounds nor has a reply in flight. */
  clearHistory(): Promise<void>;
  /** Writes and shares the CSV, and resolves with its row count. Shares nothing for 0 rows. */
  exportHistory(onProgress: (progress: ExportProgress) => void): Promise<number>;
}

export interface SourceService {
  /** A null `sourceId` creates a source. Rejects with a Yup `ValidationError` on bad `values`. */
  saveSource(sourceId: string | null, values: SourceValues): Promise<Source>;
  setSourceEnabled(sourceId: string, enabled: boolean): Promise<void>;
  deleteSource(sourceId: string): Promise<void>;
}

export interface SettingsService {
  completeOnboarding(): Promise<void>;
  /** Number of alarms that `setRetentionDays(retentionDays)` would delete now. */
  countExpiredAlarms(retentionDays: number): Promise<number>;
  /** Stores the period, then deletes what is older. */
  setRetentionDays(retentionDays: number | null): Promise<void>;
  /**
   * Call when the app opens; an SMS also triggers it. A boot or a clock change does not, because
   * a clock that is briefly wrong would delete the history.
   */
  requestDailySweep(): void;
}

export interface Services {
  store: Pick<StoreApi<ServiceState>, 'getState' | 'getInitialState' | 'subscribe'>;
  alarms: AlarmService;
  history: HistoryService;
  sources: SourceService;
  settings: SettingsService;
  /** Opens the database and recovers state. Idempotent. Never rejects; see `status`. */
  start(): Promise<void>;
  /**
   * Body of the headless task: starts, handles pending SMS and due deadlines, and resolves
   * when no alarm sounds and no reply is in flight. Never rejects.
   */
  runBackgroundTask(): Promise<void>;
}
