/** Runs the model-based test outside Jest. Arguments: sequence count, seed. */

import * as fc from 'fast-check';

import { modelProperty } from './model-property';

const [numRuns = 100_000, seed = 2] = process.argv.slice(2).map(Number);

fc.assert(modelProperty, { numRuns, seed }).then(() => {
  console.log(`${numRuns} sequences passed with seed ${seed}`);
});
