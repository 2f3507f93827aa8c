import fc from 'fast-check';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildNow } from '../../test/build-now';
import { addDays } from './dates';
import { canMoveStepPastPause, findResumablePause, pauseComponent, resumeComponent } from './pause';
import { generateDoses } from './schedule';

const CONTEXT = { startDate: '2027-02-01', now: buildNow('2027-01-31T12:00') };

const componentArbitrary = fc
  .record({
    everyN: fc.integer({ min: 1, max: 7 }),
    stepIndexes: fc.uniqueArray(fc.integer({ min: 1, max: 27 }), { maxLength: 3 }),
  })
  .map(({ everyN, stepIndexes }) => {
    const amountSteps = [...stepIndexes]
      .sort((first, second) => first - second)
      .map((startDayIndex) => ({ startDayIndex, amount: startDayIndex }));
    const overrides = { frequency: 'everyNDays', everyN, durationDays: 28, amountSteps };
    return buildCyclePlan({ components: [overrides] }).components[0];
  });

const pauseArbitrary = fc
  .tuple(fc.nat(30), fc.nat(10), fc.boolean())
  .map(([dayIndex, extraDayCount, keepsDoseCount]) => ({
    startDate: addDays(CONTEXT.startDate, dayIndex),
    endDate: addDays(CONTEXT.startDate, dayIndex + extraDayCount),
    keepsDoseCount,
  }));

function addAllowedPause(component, pause) {
  return canMoveStepPastPause(component, pause, CONTEXT.now)
    ? component
    : pauseComponent(component, pause, CONTEXT);
}

function cancelAllPauses(component) {
  let resumed = component;
  while (findResumablePause(resumed, CONTEXT.now)) {
    resumed = resumeComponent(resumed, CONTEXT);
  }
  return resumed;
}

it('restores every dose and amount when all pauses are cancelled', () => {
  const pausesArbitrary = fc.array(pauseArbitrary, { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(componentArbitrary, pausesArbitrary, (component, pauses) => {
      const resumed = cancelAllPauses(pauses.reduce(addAllowedPause, component));

      expect(generateDoses(CONTEXT.startDate, resumed)).toEqual(
        generateDoses(CONTEXT.startDate, component),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
