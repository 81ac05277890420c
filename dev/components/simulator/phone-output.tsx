import { getAudibleSoundId } from '../../browser/speaker';
import type { PhoneState } from '../../fakes/phone-state';
import { usePhoneState } from '../simulator-context';

const MAX_LISTED_SMS_COUNT = 20;
const SILENCE = 'Nothing is sounding';

function describeSound(state: PhoneState): string {
  const soundId = getAudibleSoundId(state);
  const isVibrating = state.playback?.vibrate;
  if (soundId === null) return isVibrating ? 'Vibrating' : SILENCE;
  return `Playing ${soundId.replace('_', '-')}${isVibrating ? ' and vibrating' : ''}`;
}

export function SoundStatus() {
  const description = usePhoneState(describeSound);
  return (
    <p className="sound-status" role="status" data-active={description !== SILENCE}>
      {description}
    </p>
  );
}

export function SentSmsList() {
  const sentSms = usePhoneState((state) => state.sentSms);
  if (sentSms.length === 0) return <p className="hint">No SMS has been sent.</p>;
  return (
    <ol className="sent-sms">
      {sentSms
        .slice(-MAX_LISTED_SMS_COUNT)
        .reverse()
        .map(({ number, body }, index) => (
          <li key={sentSms.length - index}>
            <small>To {number}</small>
            <span dir="auto">{body}</span>
          </li>
        ))}
    </ol>
  );
}
