import fc from 'fast-check';

import { SITES } from '@/domain/site';

import type { PlanCommand } from './plan-command';

const mixtureFields = {
  // The plans' amounts run from 0.25 mcg to 500 mg, so some vials empty at once and some never do.
  amount: fc.constantFrom(0.5, 5, 1000),
  unit: fc.constantFrom('mg', 'mg', 'mg', 'IU'),
  volumeMl: fc.constantFrom(1, 2, 3),
  mixedDaysAgo: fc.nat(3),
};

function createCommand(
  type: PlanCommand['type'],
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const model = { type: fc.constant(type), componentIndex: fc.nat(1), ...fields };
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<PlanCommand>;
}

/** Opens, corrects, closes or deletes a vial, or sets the site or the time of a taken dose. */
export const vialCommandArbitrary = fc.oneof(
  { weight: 3, arbitrary: createCommand('openVial', mixtureFields) },
  createCommand('correctVial', mixtureFields),
  { weight: 2, arbitrary: createCommand('assignUncountedDoses') },
  createCommand('closeVial'),
  createCommand('reopenVial'),
  createCommand('deleteVial'),
  createCommand('setSite', { doseOffset: fc.constant(-1), site: fc.constantFrom(...SITES) }),
  createCommand('correctTime', {
    doseOffset: fc.constant(-1),
    minutesAgo: fc.noBias(fc.nat(5000)),
  }),
);
