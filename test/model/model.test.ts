import * as fc from 'fast-check';

import { modelProperty } from './model-property';

test('the services agree with the reference model on 300 random sequences', async () => {
  await expect(fc.assert(modelProperty, { seed: 1, numRuns: 300 })).resolves.toBeUndefined();
}, 600_000);
