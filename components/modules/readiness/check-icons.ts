import BatteryCharging from 'iconsax-react-nativejs/dist/esm/BatteryCharging';
import CallIncoming from 'iconsax-react-nativejs/dist/esm/CallIncoming';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';

import { PERMISSION_ICONS } from '@/components/modules/permissions/permission-icons';
import type { IconGlyph } from '@/components/ui/icon';
import type { ReadinessCheckId } from '@/types/readiness';

export const CHECK_ICONS: Record<ReadinessCheckId, IconGlyph> = {
  receive_sms: PERMISSION_ICONS.receive_sms,
  sources: CallIncoming,
  send_sms: PERMISSION_ICONS.send_sms,
  notifications: PERMISSION_ICONS.notifications,
  alarm_channel: PERMISSION_ICONS.notifications,
  lock_screen: PERMISSION_ICONS.full_screen_intent,
  overlay: Copy,
  alarm_volume: VolumeHigh,
  ringer: VolumeSlash,
  do_not_disturb: PERMISSION_ICONS.do_not_disturb,
  do_not_disturb_screen: PERMISSION_ICONS.do_not_disturb,
  do_not_disturb_access: PERMISSION_ICONS.do_not_disturb,
  battery_restriction: BatteryCharging,
  battery_optimization: BatteryCharging,
  unused_app: ShieldTick,
  exact_alarms: Timer1,
};
