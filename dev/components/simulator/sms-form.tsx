import { type SyntheticEvent, useState } from 'react';

import { SAMPLE_SMS } from '../../runtime/sample-data';
import { FLOOD_SMS_COUNT } from '../../runtime/simulator';
import { useSimulator } from '../simulator-context';

export function SmsForm({ onDelivered }: { onDelivered(): void }) {
  const { phone, startFlood } = useSimulator();
  const [sender, setSender] = useState(SAMPLE_SMS.sender);
  const [body, setBody] = useState(SAMPLE_SMS.body);
  const [dropReason, setDropReason] = useState('');

  function sendSms(event: SyntheticEvent): void {
    event.preventDefault();
    if (phone.receiveSms({ sender, body })) {
      setDropReason('');
      onDelivered();
    } else if (phone.store.getState().permissions.receive_sms === 'granted') {
      setDropReason('No alarm: no enabled source has this sender.');
    } else {
      setDropReason('No alarm: the app may not receive SMS.');
    }
  }

  function sendFlood(): void {
    startFlood({ sender, body });
    onDelivered();
  }

  return (
    <form onSubmit={sendSms}>
      <label className="field-label" htmlFor="sms-sender">
        Sender
      </label>
      <input
        id="sms-sender"
        className="field"
        value={sender}
        onChange={(event) => setSender(event.target.value)}
      />
      <label className="field-label" htmlFor="sms-body">
        Message
      </label>
      <textarea
        id="sms-body"
        className="field"
        dir="auto"
        rows={2}
        value={body}
        onChange={(event) => setBody(event.target.value)}
      />
      <div className="button-row">
        <button className="button primary">Send text</button>
        <button className="button" type="button" onClick={sendFlood}>
          {FLOOD_SMS_COUNT.toLocaleString('en')} in a minute
        </button>
      </div>
      <p className="hint" role="status">
        {dropReason}
      </p>
    </form>
  );
}
