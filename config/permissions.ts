import type { PermissionName } from '@/types/system-device';

/** In display order. */
export const PERMISSION_NAMES: PermissionName[] = [
  'receive_sms',
  'send_sms',
  'notifications',
  'full_screen_intent',
  'do_not_disturb',
];
