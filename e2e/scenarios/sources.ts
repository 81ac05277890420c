import type { Scenarios } from './scenario';
import { swipeLeft } from '../support/gestures';

export const SOURCE_SCENARIOS: Scenarios = {
  async 'source editor'({ phone, app, capture }) {
    await phone.openApp('samples');
    await app.openTab('Sources');
    await capture('sources');
    await swipeLeft(app.getButton(/North pump station/));
    await capture('sources-swiped');
    await app.press('Delete');
    await capture('sources-delete');
    await app.pressInSheet('Cancel');
    await phone.setConditions({ permissions: { do_not_disturb: 'denied' } });
    await app.press('Add source');
    await capture('editor-new');
    await app.getField('Phone number').fill('+46 70 123 4567');
    await app.press('Save');
    await capture('editor-errors');
    await app.press(/^Sound/);
    await app.pressInSheet('Play Siren');
    await capture('editor-sound');
    await app.pressInSheet('Done');
    await app.press(/^Duration/);
    await capture('editor-duration');
    await app.pressInSheet('Custom');
    await app.getField('Minutes').waitFor();
    await capture('editor-custom-duration');
    await app.press('Done');
    await app.press('Back');
    await capture('editor-discard');
  },

  async 'source options'({ phone, app, capture }) {
    await phone.openApp('samples');
    await app.openSourceEditor('Cold store');
    await capture('editor-edit');

    await app.press(/^Reply text/);
    await capture('reply-text-same');
    await app.selectOption(/^My own text/);
    await app.getField('Reply with').fill('ack {code}');
    await app.selectOption('The word after a phrase');
    await app.getField('Phrase before the code').fill('freezer');
    await capture('reply-text-template');
    await app.press('Done');

    await app.press(/^Text filter/);
    await app.getField('Ring only if it contains').fill('freezer');
    await app.press('Add required phrase');
    await capture('text-filter');
    await app.press('Done');

    await app.press(/^Other senders/);
    for (const pattern of ['*-PLANTA', '38*', '3*']) {
      await app.getField('Number or name').fill(pattern);
      await app.press('Add sender');
    }
    await capture('other-senders');
    await app.getField('Number or name').clear();
    await app.press('Done');

    await app.press(/^Ring again/);
    await app.toggleSwitch('Ring again');
    await capture('ring-again');
    await app.press('Done');

    await app.press(/^Missing-text alarm/);
    await app.toggleSwitch('Missing-text alarm');
    await capture('missing-text-alarm');
    await app.press('Done');
    await capture('editor-all-options');
  },
};
