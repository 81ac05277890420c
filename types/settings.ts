export interface Settings {
  /** Null keeps the history indefinitely. */
  retentionDays: number | null;
  onboardingDone: boolean;
}

/** Relates the wall clock to the monotonic clock during one boot. */
export interface BootRecord {
  bootId: string;
  /** Wall-clock time at which the monotonic clock was 0. */
  bootTime: number;
}
