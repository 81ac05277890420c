import { fireEvent, screen } from '@testing-library/react-native';

import { openSavedSource } from '@/test/support/source-editor-harness';

async function enterTemplate(template: string, bodies: string[] = []) {
  const app = await openSavedSource({ ackNumber: '3315' }, bodies);
  await app.press(/^Reply text/);
  await app.selectRadio(/^My own text/);
  await app.fillField('Reply with', template);
  return app;
}

describe('Reply text', () => {
  it('previews the reply to the latest alarm', async () => {
    await enterTemplate('ok {code}', ['s43 Door open', 's44 Boiler pressure low']);
    expect(screen.getByText('ok s44')).toBeOnTheScreen();
  });

  it('previews the reply to a typed sample', async () => {
    const app = await enterTemplate('ack {code}');
    await app.selectRadio('The word after a phrase');
    await app.fillField('Phrase before the code', 'triggered');
    await app.fillField('Sample text', '[ALARM TRIGGERED: 2] Tank level high');
    expect(screen.getByText('ack 2')).toBeOnTheScreen();
  });

  it('warns when the sample has no code', async () => {
    const app = await enterTemplate('{code}');
    await app.fillField('Sample text', '!!!');
    expect(screen.getByText(/No code found in this text/)).toBeOnTheScreen();
  });

  it('inserts a placeholder at the cursor', async () => {
    const app = await enterTemplate('##');
    const nativeEvent = { selection: { start: 1, end: 1 } };
    fireEvent(screen.getByLabelText('Reply with'), 'selectionChange', { nativeEvent });
    await app.press('Insert {code}');
    expect(screen.getByLabelText('Reply with')).toHaveDisplayValue('#{code}#');
  });

  it('saves the template', async () => {
    const app = await enterTemplate('ok {code} ');
    await app.selectRadio('The last word');
    await app.press('Done');
    await app.press('Save');
    expect(app.getSources()[0]?.replyTemplate).toMatchObject({
      template: 'ok {code}',
      codePosition: 'last_word',
    });
  });

  it('stops calling the reply an echo', async () => {
    const app = await enterTemplate('1234 quit');
    await app.press('Done');

    expect(screen.queryByText(/echo/)).toBeNull();
    expect(screen.getByText(/may not clear the alarm/)).toBeOnTheScreen();
  });

  it('refuses Done for an unknown placeholder', async () => {
    const app = await enterTemplate('ack {id}');
    await app.press('Done');

    expect(screen.getByText('Curly brackets work only as {text} and {code}')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply with')).toBeOnTheScreen();
  });

  it('blocks Save and shows the error at its row after Back', async () => {
    const app = await enterTemplate('{code}');
    await app.selectRadio('The word after a phrase');
    await app.press('Back');
    await app.press('Save');

    expect(screen.getByText('Enter the phrase that comes before the code')).toBeOnTheScreen();
    expect(app.getSources()).toMatchObject([{ replyTemplate: null }]);
  });

  it('restores the template after switching to Same text and back', async () => {
    const app = await enterTemplate('1234 quit');
    await app.selectRadio(/^Same text/);
    await app.selectRadio(/^My own text/);
    expect(screen.getByLabelText('Reply with')).toHaveDisplayValue('1234 quit');
  });

  it('says that a reply needs an acknowledge number', async () => {
    const app = await openSavedSource();
    await app.press(/^Reply text/);
    expect(screen.getByText(/until you add an acknowledge number/)).toBeOnTheScreen();
  });
});
