import Maximize3 from 'iconsax-react-nativejs/dist/esm/Maximize3';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';

import type { IconGlyph } from '@/components/ui/icon';
import type { PermissionName } from '@/types/system-device';

export const PERMISSION_ICONS: Record<PermissionName, IconGlyph> = {
  receive_sms: Sms,
  send_sms: Send2,
  notifications: Notification,
  full_screen_intent: Maximize3,
  do_not_disturb: Moon,
};
