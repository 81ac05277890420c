import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { renderApp, type ScreenHarness } from '@/test/support/screen-harness';

const EXPORT_BUTTON = 'Export history as CSV';

/** Opens Settings with `alarmCount` acknowledged alarms that are 40 days old. */
async function openSettings(alarmCount = 0) {
  const app = await renderApp();
  await app.addSource();
  for (let index = 0; index < alarmCount; index += 1) await app.receiveSms(`Pump ${index} fault`);
  const alarmIds = app.services.store.getState().soundingAlarms.map((alarm) => alarm.id);
  await app.runAction(() => app.services.alarms.acknowledgeAlarms(alarmIds, 'list'));
  await app.advanceTime(hoursToMilliseconds(40 * 24));
  await app.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

async function selectRetention(app: ScreenHarness, optionName: string) {
  await app.press(/Keep history/);
  await app.press(screen.getByRole('radio', { name: optionName }));
}

async function confirmClearHistory(app: ScreenHarness) {
  await app.press('Clear history');
  await app.press('Delete history');
}

async function countAlarms({ services }: ScreenHarness): Promise<number> {
  const page = await services.history.getAlarmPage({ filter: 'all', searchText: '' }, null);
  return page.alarms.length;
}

function getRetentionDays({ services }: ScreenHarness) {
  return services.store.getState().settings.retentionDays;
}

describe('status', () => {
  it('counts the granted permissions', async () => {
    const app = await openSettings();

    await app.setConditions({ permissions: { notifications: 'denied' } });

    expect(screen.getByText('4 of 5 granted')).toBeOnTheScreen();
  });

  it('opens the permissions with Back in place of Continue', async () => {
    const app = await openSettings();

    await app.press(/Permissions/);

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('opens the readiness screen from the card', async () => {
    const app = await openSettings();

    await app.press(/Will it ring/);

    expect(screen.getByRole('heading', { name: 'All good' })).toBeOnTheScreen();
  });
});

describe('Keep history', () => {
  it('applies a period that deletes nothing without a confirmation', async () => {
    const app = await openSettings(1);

    await selectRetention(app, '90 days');

    expect(screen.getByRole('button', { name: /Keep history/ })).toHaveTextContent(/90 days/);
  });

  it('states the number of alarms before deleting any', async () => {
    const app = await openSettings(2);

    await selectRetention(app, '30 days');

    expect(screen.getByText('Delete 2 alarms?')).toBeOnTheScreen();
    expect(await countAlarms(app)).toBe(2);
  });

  it('deletes the expired alarms on confirmation', async () => {
    const app = await openSettings(2);
    await selectRetention(app, '30 days');

    await app.press('Delete older alarms');

    expect(await countAlarms(app)).toBe(0);
  });

  it('keeps the previous period on Cancel', async () => {
    const app = await openSettings(1);
    await selectRetention(app, '30 days');

    await app.press('Cancel');

    expect(getRetentionDays(app)).toBeNull();
  });

  it('returns to Forever', async () => {
    const app = await openSettings();
    await app.runAction(() => app.services.settings.setRetentionDays(90));

    await selectRetention(app, 'Forever');

    expect(getRetentionDays(app)).toBeNull();
  });

  it('reports a failed save', async () => {
    const app = await openSettings();
    await app.setConditions({ isStorageFull: true });

    await selectRetention(app, '90 days');

    expect(screen.getByText(/Couldn’t change how long history is kept/)).toBeOnTheScreen();
  });
});

describe('CSV export', () => {
  it('shares a file that holds the history', async () => {
    const app = await openSettings(1);

    await app.press(EXPORT_BUTTON);

    expect(app.phone.store.getState().exportedFiles).toMatchObject([
      { content: expect.stringContaining('Pump 0 fault') },
    ]);
  });

  it('replaces the button with the progress while it runs', async () => {
    const app = await openSettings();
    jest.spyOn(app.services.history, 'exportHistory').mockImplementation((onProgress) => {
      onProgress({ exportedCount: 500, totalCount: 2000 });
      return new Promise(() => {});
    });

    await app.press(EXPORT_BUTTON);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    expect(screen.queryByRole('button', { name: /Export/ })).toBeNull();
  });

  it('reports an empty history', async () => {
    const app = await openSettings();

    await app.press(EXPORT_BUTTON);

    expect(screen.getByText('There are no alarms to export yet.')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const app = await openSettings(1);
    await app.setConditions({ isStorageFull: true });

    await app.press(EXPORT_BUTTON);

    expect(screen.getByText(/Couldn’t export/)).toBeOnTheScreen();
  });
});

describe('Clear history', () => {
  it('states what is kept', async () => {
    const app = await openSettings(1);

    await app.press('Clear history');

    expect(screen.getByText(/sounding or sending a reply are kept/)).toBeOnTheScreen();
  });

  it('deletes nothing before the confirmation', async () => {
    const app = await openSettings(1);

    await app.press('Clear history');

    expect(await countAlarms(app)).toBe(1);
  });

  it('deletes the alarms on confirmation', async () => {
    const app = await openSettings(2);

    await confirmClearHistory(app);

    expect(await countAlarms(app)).toBe(0);
  });

  it('reports a failed deletion', async () => {
    const app = await openSettings(1);
    await app.setConditions({ isStorageFull: true });

    await confirmClearHistory(app);

    expect(screen.getByText(/Couldn’t clear the history/)).toBeOnTheScreen();
  });
});
