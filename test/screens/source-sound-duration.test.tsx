import { screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { openSavedSource } from '@/test/support/source-editor-harness';

const PICKED_SOUND = { id: 'picked', name: 'Klaxon', uri: 'file:///sounds/klaxon.mp3' };

async function openSoundSheet() {
  const app = await openSavedSource();
  await app.press(/^Sound/);
  return { ...app, getPreviewUri: () => app.phone.store.getState().previewSoundUri };
}

async function startFailingPreview() {
  const app = await openSoundSheet();
  jest.spyOn(app.phone.device.soundPreview, 'play').mockRejectedValue(new Error('decode'));
  await app.press('Play Pager');
}

async function enterCustomDuration(minutes: string, seconds: string) {
  const app = await openSavedSource();
  await app.press(/^Duration/);
  await app.press(/^Custom/);
  await app.fillField('Minutes', minutes);
  await app.fillField('Seconds', seconds);
  return app;
}

describe('sound', () => {
  it('saves the selected bundled sound', async () => {
    const app = await openSoundSheet();
    await app.selectRadio('Bell');
    await app.press('Done');
    await app.press('Save');
    expect(app.getSources()).toMatchObject([{ soundId: 'bell', soundUri: null }]);
  });

  it.each(['Phone ringtone', 'Audio file'])('saves a sound from %s', async (pickerName) => {
    const app = await openSoundSheet();
    await app.setConditions({ soundPickerResult: PICKED_SOUND });
    await app.press(pickerName);
    await app.press('Done');
    await app.press('Save');
    expect(app.getSources()).toMatchObject([{ soundName: 'Klaxon', soundUri: PICKED_SOUND.uri }]);
  });

  it('names the size limit for a large file', async () => {
    const app = await openSoundSheet();
    await app.setConditions({ soundPickerResult: 'file_too_large' });
    await app.press('Audio file');
    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    const app = await openSoundSheet();
    jest.spyOn(app.phone.device.soundLibrary, 'pickRingtone').mockRejectedValue(new Error('copy'));
    await app.press('Phone ringtone');
    expect(screen.getByText(/That sound couldn’t be added/)).toBeOnTheScreen();
  });

  it('previews a sound without selecting it', async () => {
    const app = await openSoundSheet();
    await app.press('Play Pager');

    expect(app.getPreviewUri()).toBe('bundled:pager');
    expect(screen.getByRole('radio', { name: 'Siren' })).toBeChecked();
  });

  it.each(['Stop Pager', 'Done', 'Audio file'])('stops the preview on %s', async (buttonName) => {
    const app = await openSoundSheet();
    await app.press('Play Pager');
    await app.press(buttonName);
    expect(app.getPreviewUri()).toBeNull();
  });

  it('stops the preview when an alarm starts', async () => {
    const app = await openSoundSheet();
    await app.press('Play Pager');
    await app.receiveSms('Pump 3 fault');
    expect(app.getPreviewUri()).toBeNull();
  });

  it('stops the preview on the back gesture', async () => {
    const app = await openSoundSheet();
    await app.press('Play Pager');
    await app.runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(app.getPreviewUri()).toBeNull();
  });

  it('stops the preview when a notification opens another screen', async () => {
    const app = await openSavedSource({}, ['Pump 3 fault']);
    await app.press(/^Sound/);
    await app.press('Play Pager');
    await app.runAction(() => app.phone.pressFollowUpNotification('not_acknowledged', 'open'));
    expect(app.phone.store.getState().previewSoundUri).toBeNull();
  });

  it('stops the preview when the app moves to the background', async () => {
    const app = await openSoundSheet();
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await app.press('Play Pager');
    await app.runAction(() => {
      for (const [, listener] of addEventListener.mock.calls) listener('background');
    });
    expect(app.getPreviewUri()).toBeNull();
  });

  it('reports a failed preview', async () => {
    await startFailingPreview();
    expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
  });

  it('resets the button of a failed preview', async () => {
    await startFailingPreview();
    expect(screen.getByRole('button', { name: 'Play Pager' })).toBeOnTheScreen();
  });
});

describe('duration', () => {
  it('saves a preset', async () => {
    const app = await openSavedSource();
    await app.press(/^Duration/);
    await app.selectRadio('10 min');
    await app.press('Save');
    expect(app.getSources()).toMatchObject([{ durationSec: 600 }]);
  });

  it.each([
    ['', '10', 10],
    [' 1 ', '35', 95],
    ['0', '90', 90],
  ])('saves %j min and %j s as %d s', async (minutes, seconds, durationSec) => {
    const app = await enterCustomDuration(minutes, seconds);
    await app.press('Done');
    await app.press('Save');
    expect(app.getSources()).toMatchObject([{ durationSec }]);
  });

  it('shows its error in a live region', async () => {
    const app = await enterCustomDuration('61', '0');
    await app.press('Done');
    const alert = screen.getByRole('alert', { name: /^Choose a time/ });
    expect(alert).toHaveProp('aria-live', 'polite');
    // Only a View passes `aria-live` to Android.
    expect(alert.type).toBe('View');
  });

  it.each([
    ['60', '1', 'Choose a time from 10 s to 1 h'],
    ['1.5', '0', 'Use whole numbers only'],
  ])('refuses %j min and %j s', async (minutes, seconds, message) => {
    const app = await enterCustomDuration(minutes, seconds);
    await app.press('Done');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue(minutes);
  });
});
