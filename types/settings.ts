export interface Settings {
  /** Null keeps the history indefinitely. */
  retentionDays: number | null;
  onboardingDone: boolean;
}
