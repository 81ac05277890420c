import { SCENARIOS } from './scenarios';
import { expect, test } from './support/fixtures';
import { findLayoutDefects, waitForStableLayout } from './support/layout';

test.use({ viewport: { width: 320, height: 568 } });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: controls are accessible and nothing overflows at 320 x 568`, async ({
    page,
    phone,
    app,
  }) => {
    async function auditLayout(stateName: string): Promise<void> {
      await waitForStableLayout(page);
      expect.soft(await findLayoutDefects(page), stateName).toEqual([]);
    }
    await runScenario({ phone, app, capture: auditLayout });
  });
}
