import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import MessageTick from 'iconsax-react-nativejs/dist/esm/MessageTick';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';

import type { IconGlyph } from '@/components/ui/icon';
import type { Tone } from '@/config/theme';
import type { DisplayStatus } from '@/utils/alarm-text';

export const STATUS_APPEARANCES: Record<DisplayStatus, { tone: Tone; icon: IconGlyph }> = {
  sounding: { tone: 'danger', icon: Notification },
  not_acknowledged: { tone: 'warning', icon: Clock },
  sending: { tone: 'neutral', icon: Send2 },
  ack_phone: { tone: 'success', icon: TickCircle },
  ack_sms: { tone: 'info', icon: MessageTick },
  ack_sms_failed: { tone: 'success', icon: TickCircle },
};
