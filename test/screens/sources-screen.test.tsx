import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { openSources } from '@/test/support/source-editor-harness';

async function openDeleteConfirmation() {
  const app = await openSources();
  await app.addSource();
  await app.runAccessibilityAction(screen.getByRole('button', { name: /^Plant/ }), 'swipeAction');
  return app;
}

describe('Sources screen', () => {
  it('opens the editor from the empty state', async () => {
    const app = await openSources();
    await app.press('Add your first number');
    expect(screen.getByRole('heading', { name: 'New source' })).toBeOnTheScreen();
  });

  it('shows the number, sound, duration and options on the card', async () => {
    const app = await openSources();
    await app.addSource({ phoneNumber: '0046 (0)70-1234567', ackNumber: '3315' });

    const card = within(screen.getByRole('button', { name: /^Plant/ }));
    for (const text of ['+46 70 123 45 67', 'Siren', '30 s']) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
    expect(card.getByLabelText('Override silent mode')).toBeOnTheScreen();
    expect(card.getByLabelText('Sends a reply')).toBeOnTheScreen();
  });

  it('scrolls to an added source', async () => {
    const app = await openSources();
    await app.addSource();
    await app.press('Add source');
    await app.fillField('Label', 'Cold store');
    await app.fillField('Phone number', 'PLANT-A');
    const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
    await app.press('Save');
    expect(scrollToEnd).toHaveBeenCalled();
  });

  it('shows a sender name as entered', async () => {
    const app = await openSources();
    await app.addSource({ phoneNumber: 'Plant-a' });
    expect(screen.getByText('Plant-a')).toBeOnTheScreen();
  });

  it('disables a source with its switch', async () => {
    const app = await openSources();
    await app.addSource();
    await app.toggleSwitch('Plant enabled');
    expect(app.getSources()).toMatchObject([{ enabled: false }]);
  });

  it('reports a failed toggle and keeps the switch on', async () => {
    const app = await openSources();
    await app.addSource();
    await app.setConditions({ isStorageFull: true });
    await app.toggleSwitch('Plant enabled');

    expect(screen.getByText(/The change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Plant enabled' })).toBeChecked();
  });

  it('deletes a source after confirmation', async () => {
    const app = await openDeleteConfirmation();
    await app.press('Delete');
    expect(app.getSources()).toEqual([]);
  });

  it('keeps a source when the deletion is cancelled', async () => {
    const app = await openDeleteConfirmation();
    await app.press('Cancel');
    expect(app.getSources()).toHaveLength(1);
  });

  it('reports a failed deletion', async () => {
    const app = await openDeleteConfirmation();
    await app.setConditions({ isStorageFull: true });
    await app.press('Delete');
    expect(screen.getByText(/The source wasn’t deleted/)).toBeOnTheScreen();
  });
});
