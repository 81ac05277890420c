import { screen } from '@testing-library/react-native';

import { MAX_REPLY_ATTEMPTS } from '@/config/limits';
import type { SourceValues } from '@/types/source';

import { renderApp } from '../support/screen-harness';

const ackNumber = '+46709999999';

/** Opens the detail of a sounding alarm. */
async function renderDetail(values: Partial<SourceValues> = {}, body = 'Pump 3 fault') {
  const app = await renderApp();
  const source = await app.addSource(values);
  await app.receiveSms(body);
  await app.press('Dismiss screen');
  await app.press(/^Plant, Sounding/);
  return { ...app, source };
}

test('the timeline records the sounding time and the origin of the acknowledgement', async () => {
  const app = await renderDetail();
  await app.advanceTime(19_000);
  await app.press('Acknowledge');
  expect(screen.getByText('After 19 s')).toBeOnTheScreen();
  expect(screen.getByText('From the alarm details')).toBeOnTheScreen();
});

test('shows the time and number of the next repeat', async () => {
  const app = await renderDetail({ repeatIntervalSec: 120 });
  await app.advanceTime(30_000);
  expect(screen.getByText('03:14:30')).toBeOnTheScreen();
  expect(screen.getByText('Repeat 1 of 3')).toBeOnTheScreen();
});

test('labels an empty body', async () => {
  await renderDetail({}, ' ');
  expect(screen.getByText('(Empty text)')).toBeOnTheScreen();
});

test('notes a deleted source', async () => {
  const app = await renderDetail();
  await app.runAction(() => app.services.sources.deleteSource(app.source.id));
  expect(screen.getByText('This source has been deleted.')).toBeOnTheScreen();
});

describe('reply', () => {
  test('shows the body that was sent', async () => {
    const app = await renderDetail({
      ackNumber,
      replyTemplate: { template: 'ACK {text}', codePosition: 'first_word', codeMarker: '' },
    });
    await app.press('Acknowledge and reply');
    expect(screen.getByText('ACK Pump 3 fault')).toBeOnTheScreen();
  });

  test.each([
    ['permission', 'Rousebell isn’t allowed to send SMS'],
    ['no_service', 'No mobile service'],
    ['failed', 'The network didn’t confirm the reply'],
  ] as const)('explains the error %s', async (smsSendOutcome, expectedReason) => {
    const app = await renderDetail({ ackNumber });
    await app.setConditions({ smsSendOutcome });
    await app.press('Acknowledge and reply');
    expect(screen.getByText(`${expectedReason} · attempt 1 of 5`)).toBeOnTheScreen();
  });

  test('offers no retry for a missing code', async () => {
    const app = await renderDetail({
      ackNumber,
      replyTemplate: { template: '{code}', codePosition: 'after_marker', codeMarker: 'reply' },
    });
    await app.press('Acknowledge and reply');
    expect(screen.getByText('No reply code was found in the text')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry SMS' })).toBeNull();
  });

  test('offers no retry after the last attempt', async () => {
    const app = await renderDetail({ ackNumber });
    await app.setConditions({ isAirplaneModeOn: true });
    await app.press('Acknowledge and reply');
    for (let attempt = 2; attempt <= MAX_REPLY_ATTEMPTS; attempt += 1) await app.press('Retry SMS');
    expect(screen.getByText(/^All 5 attempts failed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry SMS' })).toBeNull();
  });

  test('disables the action while the reply is in flight', async () => {
    const app = await renderDetail({ ackNumber });
    await app.setConditions({ smsSendOutcome: 'no_response' });
    await app.press('Acknowledge and reply');
    expect(screen.getByRole('button', { name: 'Sending reply…' })).toBeDisabled();
  });

  test('grants the missing send permission in place', async () => {
    const app = await renderDetail({ ackNumber });
    await app.setConditions({ permissions: { send_sms: 'denied' } });
    await app.press('Acknowledge and reply');
    await app.press('Grant');
    expect(app.phone.store.getState().permissions.send_sms).toBe('granted');
  });
});

describe('delete', () => {
  test('is refused with the reason while the alarm sounds', async () => {
    const app = await renderDetail();
    await app.press('Delete');
    expect(screen.getByText(/^A sounding alarm can’t be deleted/)).toBeOnTheScreen();
  });

  test('returns to the list after the confirmation', async () => {
    const app = await renderDetail();
    await app.press('Acknowledge');
    await app.press('Delete');
    expect(screen.getByText('Delete this alarm?')).toBeOnTheScreen();
    await app.press('Delete');
    expect(screen.getByText('No alarms yet.')).toBeOnTheScreen();
  });

  test('an alarm deleted elsewhere is reported', async () => {
    const app = await renderDetail();
    await app.press('Acknowledge');
    await app.runAction(() => app.services.history.clearHistory());
    expect(screen.getByText('This alarm has been deleted')).toBeOnTheScreen();
  });
});
