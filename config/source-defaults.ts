import type { SourceValues } from '@/types/source';

export const DEFAULT_SOURCE_VALUES: SourceValues = {
  label: '',
  phoneNumber: '',
  soundId: 'siren',
  soundUri: null,
  soundName: null,
  durationSec: 300,
  vibrate: true,
  overrideSilent: true,
  ackNumber: null,
  enabled: true,
  replyTemplate: null,
  bodyFilter: { requiredPhrases: [], ignoredPhrases: [] },
  senderPatterns: [],
  repeatIntervalSec: null,
  maxRepeatCount: 3,
  heartbeatTimeoutSec: null,
};
