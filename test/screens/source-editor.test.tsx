import { fireEvent, screen } from '@testing-library/react-native';

import { SOURCE_NUMBER } from '@/test/support/screen-harness';
import {
  ACK_NUMBER_LABEL,
  openNewSource,
  openSavedSource,
} from '@/test/support/source-editor-harness';

const CONTACT = { name: 'Boiler room', number: '+46 73 555 0100' };

async function fillNewSource() {
  const app = await openNewSource();
  await app.fillField('Label', 'Plant');
  await app.fillField('Phone number', SOURCE_NUMBER);
  return app;
}

function querySaveButton() {
  return screen.queryByRole('button', { name: 'Save' });
}

describe('saving', () => {
  it('stores a new source and closes the editor', async () => {
    const app = await fillNewSource();
    await app.press('Save');

    expect(app.getSources()).toMatchObject([{ label: 'Plant', durationSec: 300 }]);
    expect(querySaveButton()).toBeNull();
  });

  it('updates a source without reporting it as its own duplicate', async () => {
    const app = await openSavedSource();
    await app.toggleSwitch('Vibrate');
    await app.press('Save');
    expect(app.getSources()).toMatchObject([{ label: 'Plant', vibrate: false }]);
  });

  it('shows each error and keeps the typed text', async () => {
    const app = await openNewSource();
    await app.fillField('Phone number', '+46 7O');
    await app.press('Save');

    expect(screen.getByText('Enter a label')).toBeOnTheScreen();
    expect(screen.getByText('A phone number can’t contain letters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+46 7O');
  });

  it('names the limit when the user leaves an over-long label', async () => {
    const app = await openNewSource();
    await app.fillField('Label', 'x'.repeat(41));
    await app.runAction(() => fireEvent(screen.getByLabelText('Label'), 'blur'));
    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  });

  it('keeps the form after a failed write', async () => {
    const app = await fillNewSource();
    await app.setConditions({ isStorageFull: true });
    await app.press('Save');

    expect(screen.getByText(/The source wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plant');
  });

  it('succeeds on the next attempt after a failed write', async () => {
    const app = await fillNewSource();
    await app.setConditions({ isStorageFull: true });
    await app.press('Save');
    await app.setConditions({ isStorageFull: false });
    await app.press('Save');
    expect(app.getSources()).toHaveLength(1);
  });

  it('calls the service once for a double tap', async () => {
    const app = await fillNewSource();
    const saveSource = jest.spyOn(app.services.sources, 'saveSource');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await app.runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(saveSource).toHaveBeenCalledTimes(1);
  });
});

describe('leaving', () => {
  it('closes an unedited form without confirmation', async () => {
    const app = await openSavedSource();
    await app.press('Back');
    expect(querySaveButton()).toBeNull();
  });

  it('keeps the edits after Keep editing', async () => {
    const app = await fillNewSource();
    await app.press('Back');
    await app.press('Keep editing');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plant');
  });

  it('closes without saving after Discard', async () => {
    const app = await fillNewSource();
    await app.press('Back');
    await app.press('Discard');
    expect(screen.getByRole('button', { name: 'Add your first number' })).toBeOnTheScreen();
  });

  it('deletes an edited source without the discard confirmation', async () => {
    const app = await openSavedSource();
    await app.fillField('Label', 'Renamed');
    await app.press('Delete source');
    await app.press('Delete');
    expect(screen.getByRole('button', { name: 'Add your first number' })).toBeOnTheScreen();
  });
});

describe('sender', () => {
  it('fills the number and an empty label from a contact', async () => {
    const app = await openNewSource({ contactPickerResult: CONTACT });
    await app.press('Pick contact');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue(CONTACT.name);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(CONTACT.number);
  });

  it('keeps a typed label when a contact is picked', async () => {
    const app = await openNewSource({ contactPickerResult: CONTACT });
    await app.fillField('Label', 'Plant');
    await app.press('Pick contact');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Plant');
  });

  it('switches from the phone pad to the text keyboard', async () => {
    const app = await openNewSource();
    expect(screen.getByLabelText('Phone number')).toHaveProp('keyboardType', 'phone-pad');
    await app.press('Type a sender name instead');
    expect(screen.getByLabelText('Phone number')).toHaveProp('keyboardType', 'default');
  });

  it('starts with the text keyboard for a saved sender name', async () => {
    await openSavedSource({ phoneNumber: 'PLANT-A' });
    expect(screen.getByLabelText('Phone number')).toHaveProp('keyboardType', 'default');
  });
});

describe('acknowledge number', () => {
  it('copies the sender', async () => {
    const app = await fillNewSource();
    await app.press('Same as sender');
    expect(screen.getByLabelText(ACK_NUMBER_LABEL)).toHaveDisplayValue(SOURCE_NUMBER);
  });

  it('disables Same as sender for a sender name and gives the reason', async () => {
    await openSavedSource({ phoneNumber: 'PLANT-A' });
    expect(screen.getByRole('button', { name: 'Same as sender' })).toBeDisabled();
    expect(screen.getByText(/A sender name can’t receive texts/)).toBeOnTheScreen();
  });

  it('warns of a missing send permission only when a number is set', async () => {
    const app = await openNewSource({ permissions: { send_sms: 'denied' } });
    expect(screen.queryByText(/need permission to send/)).toBeNull();
    await app.fillField(ACK_NUMBER_LABEL, '3315');
    expect(screen.getByText(/need permission to send/)).toBeOnTheScreen();
  });
});

describe('Do Not Disturb warning', () => {
  it.each([
    ['Grant', 'button', 'Grant'],
    ['the override is turned off', 'switch', 'Override silent mode'],
  ])('disappears after %s', async (_description, role, name) => {
    const app = await openNewSource({ permissions: { do_not_disturb: 'denied' } });
    expect(screen.getByText('Needs Do Not Disturb access')).toBeOnTheScreen();
    await app.press(screen.getByRole(role, { name }));
    expect(screen.queryByText('Needs Do Not Disturb access')).toBeNull();
  });
});

describe('Test alarm', () => {
  it('uses the unsaved values', async () => {
    const app = await openSavedSource();
    await app.toggleSwitch('Vibrate');
    await app.press('Test alarm');

    expect(screen.getByText('TEST alarm')).toBeOnTheScreen();
    expect(app.phone.store.getState().playback).toMatchObject({ vibrate: false });
  });

  it('can be reopened from the editor after Dismiss screen', async () => {
    const app = await openNewSource();
    await app.press('Test alarm');
    await app.press('Dismiss screen');
    await app.press(/Alarm sounding/);
    expect(screen.getByText('TEST alarm')).toBeOnTheScreen();
  });

  it('sounds while the duration is not a number', async () => {
    const app = await openNewSource();
    await app.press(/^Duration/);
    await app.press(/^Custom/);
    await app.fillField('Minutes', '1,5');
    await app.press('Back');
    await app.press('Test alarm');
    expect(app.phone.store.getState().playback?.stopAfterMs).toBeGreaterThan(0);
  });
});
