import { fireEvent, screen } from '@testing-library/react-native';

import { openSavedSource } from '@/test/support/source-editor-harness';
import type { BodyFilter, SourceValues } from '@/types/source';

const IGNORED_LABEL = 'Never ring if it contains';
const SENDER_LABEL = 'Number or name';

function createFilter(ignoredPhrases: string[]): { bodyFilter: BodyFilter } {
  return { bodyFilter: { requiredPhrases: [], ignoredPhrases } };
}

async function openOption(title: string, values?: Partial<SourceValues>, bodies?: string[]) {
  const app = await openSavedSource(values, bodies);
  await app.press(new RegExp(`^${title}`));

  async function saveSource(exitButtonName = 'Done') {
    await app.press(exitButtonName);
    await app.press('Save');
    return app.getSources()[0];
  }
  return { ...app, saveSource };
}

describe('Text filter', () => {
  it('saves an added phrase', async () => {
    const app = await openOption('Text filter');
    await app.fillField('Ring only if it contains', ' critical ');
    await app.press('Add required phrase');
    expect((await app.saveSource())?.bodyFilter.requiredPhrases).toEqual(['critical']);
  });

  it.each(['Done', 'Back'])('keeps a typed phrase that was not added before %s', async (name) => {
    const app = await openOption('Text filter');
    await app.fillField(IGNORED_LABEL, 'reset');
    expect(await app.saveSource(name)).toMatchObject(createFilter(['reset']));
  });

  it('removes a phrase', async () => {
    const app = await openOption('Text filter', createFilter(['reset', 'test']));
    await app.press('Remove reset');
    expect(await app.saveSource()).toMatchObject(createFilter(['test']));
  });

  it('refuses a repeated phrase', async () => {
    const app = await openOption('Text filter', createFilter(['reset']));
    await app.fillField(IGNORED_LABEL, 'RESET');
    await app.press('Add ignored phrase');
    expect(screen.getByText('This is already in the list')).toBeOnTheScreen();
  });

  it('refuses a phrase above the count limit and keeps its text', async () => {
    const phrases = Array.from({ length: 20 }, (_, index) => `zone ${index}`);
    const app = await openOption('Text filter', createFilter(phrases));
    await app.fillField(IGNORED_LABEL, 'reset');
    await app.press('Add ignored phrase');

    expect(screen.getByText('A list can have at most 20 phrases')).toBeOnTheScreen();
    expect(screen.getByLabelText(IGNORED_LABEL)).toHaveDisplayValue('reset');
  });

  it('lists the recent alarms that the unsaved filter would have hidden', async () => {
    const app = await openOption('Text filter', {}, ['Preset exceeded', 'Pump reset']);
    await app.fillField(IGNORED_LABEL, 'reset');

    expect(screen.getByText(/hidden 1 of the last 2 alarms/)).toBeOnTheScreen();
    expect(screen.getByText('Pump reset')).toBeOnTheScreen();
    expect(screen.queryByText('Preset exceeded')).toBeNull();
  });

  it('lists an ignored SMS when it arrives', async () => {
    const app = await openOption('Text filter', createFilter(['already confirmed']));
    await app.receiveSms('Alarm 12 already confirmed');
    expect(screen.getByText('Alarm 12 already confirmed')).toBeOnTheScreen();
  });

  it('warns of a required phrase that is also ignored', async () => {
    const app = await openOption('Text filter', createFilter(['test']));
    await app.fillField('Ring only if it contains', 'test failed');
    expect(screen.getByText(/“test failed” will never ring/)).toBeOnTheScreen();
  });

  it.each(['critical, fire', 'critical;fire', '"critical"'])(
    'warns that the punctuation in %j is literal',
    async (phrase) => {
      const app = await openOption('Text filter');
      await app.fillField('Ring only if it contains', phrase);
      expect(screen.getByText(/ is one phrase/)).toBeOnTheScreen();
    },
  );

  it('does not warn of a decimal comma', async () => {
    const app = await openOption('Text filter');
    await app.fillField(IGNORED_LABEL, '1,5 bar');
    expect(screen.queryByText(/ is one phrase/)).toBeNull();
  });

  it('retries a failed history query', async () => {
    const app = await openSavedSource();
    jest.spyOn(app.services.history, 'getIgnoredSms').mockRejectedValueOnce(new Error('read'));
    await app.press(/^Text filter/);
    await app.press('Try again');
    expect(screen.getByText('No texts have been ignored.')).toBeOnTheScreen();
  });
});

describe('Other senders', () => {
  it('saves a wildcard pattern', async () => {
    const app = await openOption('Other senders');
    await app.fillField(SENDER_LABEL, '*-PLANTA');
    await app.press('Add sender');
    expect(await app.saveSource()).toMatchObject({ senderPatterns: ['*-PLANTA'] });
  });

  it('refuses a pattern with one other character', async () => {
    const app = await openOption('Other senders');
    await app.fillField(SENDER_LABEL, '3*');
    await app.press('Add sender');
    expect(screen.getByText('Use at least 2 letters or digits besides *')).toBeOnTheScreen();
  });

  it('refuses the sender of another source', async () => {
    const app = await openOption('Other senders');
    await app.addSource({ label: 'Cold store', phoneNumber: 'COLD-A' });
    await app.fillField(SENDER_LABEL, 'cold-a');
    await app.press('Add sender');
    expect(screen.getByText('This number is already configured')).toBeOnTheScreen();
  });

  it('lists an invalid typed sender when the screen is reopened', async () => {
    const app = await openOption('Other senders');
    await app.fillField(SENDER_LABEL, '3*');
    await app.press('Back');
    await app.press(/^Other senders/);
    expect(screen.getByRole('button', { name: 'Remove 3*' })).toBeOnTheScreen();
  });

  it('returns only to the form after a double tap on Done', async () => {
    const app = await openOption('Other senders');
    const doneButton = screen.getByRole('button', { name: 'Done' });
    await app.runAction(() => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('Ring again', () => {
  it('saves the interval and the count', async () => {
    const app = await openOption('Ring again');
    await app.toggleSwitch('Ring again');
    await app.selectRadio('15 min');
    await app.fillField('Number of repeats', '5');
    expect(await app.saveSource()).toMatchObject({ repeatIntervalSec: 900, maxRepeatCount: 5 });
  });

  it('refuses a count above the limit', async () => {
    const app = await openOption('Ring again', { repeatIntervalSec: 60 });
    await app.fillField('Number of repeats', '21');
    await app.press('Done');
    expect(screen.getByText('Repeat from 1 to 20 times')).toBeOnTheScreen();
  });

  it('saves when turned off with an invalid count', async () => {
    const app = await openOption('Ring again', { repeatIntervalSec: 60 });
    await app.fillField('Number of repeats', '');
    await app.toggleSwitch('Ring again');
    expect(await app.saveSource()).toMatchObject({ repeatIntervalSec: null });
  });
});

describe('Missing-text alarm', () => {
  it('saves a typed period', async () => {
    const app = await openOption('Missing-text alarm');
    await app.toggleSwitch('Missing-text alarm');
    await app.fillField('Hours', '1');
    await app.fillField('Minutes', '30');
    expect(await app.saveSource()).toMatchObject({ heartbeatTimeoutSec: 5400 });
  });

  it('shows when the last SMS arrived', async () => {
    await openOption('Missing-text alarm', {}, ['Daily test OK']);
    expect(screen.getByText('Received today at 03:12')).toBeOnTheScreen();
  });

  it('warns that a disabled source raises no heartbeat alarm', async () => {
    await openOption('Missing-text alarm', { enabled: false, heartbeatTimeoutSec: 3600 });
    expect(screen.getByText(/This source is turned off/)).toBeOnTheScreen();
  });
});
