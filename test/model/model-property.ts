import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { createServiceHarness } from '@/test/support/service-harness';

import { type Command, SENDER_SLOTS, sequenceArbitrary } from './command-arbitraries';
import { createCommands } from './commands';
import { assertFinalState, assertInvariants, enforceLegalTransitions } from './invariants';
import type { Model } from './reference-model';

const FINAL_COMMAND: Command = { name: 'advanceTime', args: [millisecondsInDay] };

export const modelProperty = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
  const harness = await createServiceHarness();
  const model: Model = { now: 0, sources: SENDER_SLOTS.map(() => null), alarms: [] };
  const commands = createCommands(harness, model);
  await enforceLegalTransitions(harness);

  try {
    for (const { name, args } of [...sequence, FINAL_COMMAND]) {
      await harness.settleAfter(Reflect.apply(commands[name], undefined, args));
      await assertInvariants(harness, model);
    }
    assertFinalState(harness, model);
  } finally {
    harness.killProcess();
    harness.driver.close();
  }
});
