import { screen } from '@testing-library/react-native';

import type { PhoneConditionChanges } from '@/dev/fakes/phone-state';
import type { SourceValues } from '@/types/source';

import { renderApp, type ScreenHarness } from './screen-harness';

export const ACK_NUMBER_LABEL = 'Acknowledge number (optional)';

/** Adds editor shortcuts to the screen harness. */
function extendHarness(app: ScreenHarness) {
  return {
    ...app,
    fillField: (label: string, text: string) => app.typeText(screen.getByLabelText(label), text),
    selectRadio: (name: string | RegExp) => app.press(screen.getByRole('radio', { name })),
    toggleSwitch: (name: string) => app.press(screen.getByRole('switch', { name })),
    getSources: () => app.services.store.getState().sources,
  };
}

export async function openSources(conditions?: PhoneConditionChanges) {
  const app = await renderApp({ conditions });
  await app.press(screen.getByRole('tab', { name: 'Sources' }));
  return extendHarness(app);
}

export async function openNewSource(conditions?: PhoneConditionChanges) {
  const app = await openSources(conditions);
  await app.press('Add your first number');
  return app;
}

/** Saves the source "Plant", lets it receive `bodies`, and opens it in the editor. */
export async function openSavedSource(values?: Partial<SourceValues>, bodies: string[] = []) {
  const app = await openSources();
  await app.addSource(values);
  for (const body of bodies) await app.receiveSms(body);
  if (bodies.length > 0) {
    // The first advance times the alarms out, and the second closes the alarm screen.
    await app.advanceTime(60_000);
    await app.advanceTime(60_000);
  }
  await app.press(/^Plant/);
  return app;
}
