import fc from 'fast-check';

import { addMinutes } from '@/domain/dates';

import type { PlanCommand, PlanScenario } from './plan-command';
import { vialCommandArbitrary } from './vial-arbitraries';

const MINUTES_PER_DAY = 1440;
/** Includes both ends of the day, and the times that DST repeats and skips. */
const TIMES_OF_DAY = ['00:00', '01:30', '02:30', '08:00', '12:00', '20:00', '23:59'];
/** The last two precede New York's DST changes. */
const START_DATES = ['2027-02-01', '2027-03-12', '2027-11-05'];
const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland', 'Pacific/Honolulu'];
const UNUSED_PATTERN_FIELDS = {
  everyN: null,
  weekdays: null,
  timesPerWeek: null,
  activeDayCount: null,
  inactiveDayCount: null,
};
const SHIFTABLE_SCHEDULE = {
  ...UNUSED_PATTERN_FIELDS,
  frequency: 'everyNDays',
  everyN: 3,
  timesOfDay: ['08:00'],
};

const amountArbitrary = fc.constantFrom(0.25, 1, 100, 250, 500);
const shortDayCountArbitrary = fc.integer({ min: 1, max: 4 });

const patternArbitrary = fc
  .oneof(
    fc.constant({ frequency: 'daily' }),
    {
      weight: 2,
      arbitrary: fc.record({
        frequency: fc.constant('everyNDays'),
        everyN: shortDayCountArbitrary,
      }),
    },
    fc.record({
      frequency: fc.constant('weekdays'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
    fc.record({
      frequency: fc.constant('timesPerWeek'),
      timesPerWeek: fc.integer({ min: 1, max: 7 }),
    }),
    fc.record({
      frequency: fc.constant('intermittent'),
      activeDayCount: shortDayCountArbitrary,
      inactiveDayCount: shortDayCountArbitrary,
    }),
  )
  .map((pattern) => ({ ...UNUSED_PATTERN_FIELDS, ...pattern }));

const amountStepsArbitrary = fc
  .uniqueArray(
    fc.record({ startDayIndex: fc.integer({ min: 1, max: 13 }), amount: amountArbitrary }),
    {
      maxLength: 3,
      selector: (step) => step.startDayIndex,
    },
  )
  .map((steps) => [...steps].sort((first, second) => first.startDayIndex - second.startDayIndex));

const componentFieldArbitraries = {
  pattern: patternArbitrary,
  timesOfDay: fc.oneof(
    fc.subarray(TIMES_OF_DAY, { minLength: 1, maxLength: 1 }),
    fc.subarray(TIMES_OF_DAY, { minLength: 2, maxLength: 4 }),
  ),
  // Seven days contain a dose of every pattern.
  durationDays: fc.integer({ min: 7, max: 18 }),
  amount: amountArbitrary,
  unit: fc.constantFrom('mcg', 'mg'),
  amountSteps: amountStepsArbitrary,
  reminderOn: fc.boolean(),
};

function flattenPattern({ pattern, ...fields }: { pattern?: object }) {
  return { ...fields, ...pattern };
}

const componentArbitrary = fc
  .record({ ...componentFieldArbitraries, startOffsetDays: fc.nat(2) })
  .map(flattenPattern);
const changesArbitrary = fc
  .record(componentFieldArbitraries, { requiredKeys: [] })
  .map(flattenPattern);

/** Returns an arbitrary for commands that run consecutively. */
function createSequence(
  ...commands: [PlanCommand['type'], Record<string, fc.Arbitrary<unknown>>?][]
) {
  const arbitraries = commands.map(([type, fields]) =>
    fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
  );
  return fc.tuple(...arbitraries) as fc.Arbitrary<PlanCommand[]>;
}

/** Like `createSequence`, for commands that act on the same component. */
function createComponentSequence(...commands: Parameters<typeof createSequence>) {
  return fc
    .tuple(fc.nat(1), createSequence(...commands))
    .map(([componentIndex, sequence]) =>
      sequence.map((command) => ({ ...command, componentIndex })),
    );
}

const nearbyDose = { doseOffset: fc.integer({ min: -3, max: 2 }) };
const latestDose = { doseOffset: fc.constant(-1) };
const minuteCountArbitrary = fc.noBias(fc.integer({ min: 1, max: 2 * MINUTES_PER_DAY }));
const takenAtArbitrary = fc.constantFrom('now', 'plannedTime');
const rescheduleFields = { ...nearbyDose, minutesFromNow: minuteCountArbitrary };
const pauseFields = {
  daysFromToday: fc.nat(3),
  dayCount: shortDayCountArbitrary,
  keepsDoseCount: fc.boolean(),
};

const doseActionArbitrary = fc.oneof(
  createComponentSequence(['takeDose', { ...nearbyDose, takenAt: takenAtArbitrary }]),
  createComponentSequence(['skipDose', nearbyDose]),
  createComponentSequence(['rescheduleDose', rescheduleFields]),
  createComponentSequence(['undoDose', { doseOffset: fc.integer({ min: -2, max: 0 }) }]),
);

const extraDoseArbitrary = fc.oneof(
  createComponentSequence(['logExtraDose', { minutesAgo: fc.nat(MINUTES_PER_DAY) }]),
  createComponentSequence(['deleteExtraDose', latestDose]),
);

// The last two are rarely offered by chance, so each follows the commands that lead to its offer.
const planAdjustmentArbitrary = fc.oneof(
  createComponentSequence(['pauseComponent', pauseFields]),
  createComponentSequence(['resumeComponent', {}]),
  createComponentSequence(
    ['editComponent', { changes: fc.constant(SHIFTABLE_SCHEDULE) }],
    ['advanceClock', { minuteCount: minuteCountArbitrary }],
    ['takeDose', { ...latestDose, takenAt: fc.constant('now') }],
    ['shiftLaterDoses', latestDose],
  ),
  createComponentSequence(
    ['correctAmount', { ...latestDose, amount: amountArbitrary }],
    ['applyAmountToLaterDoses', latestDose],
  ),
);

const nextDoseFields = { daysFromToday: fc.nat(6) };

const optionalDateChangeArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constant<PlanCommand[]>([]) },
  createComponentSequence(['extendComponent', { dayCount: fc.integer({ min: 1, max: 7 }) }]),
  { weight: 2, arbitrary: createComponentSequence(['shiftNextDose', nextDoseFields]) },
);

const rareEventArbitrary = fc.oneof(
  createSequence(['changeTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }]),
  createSequence(['moveStartDate', { dayCount: fc.constantFrom(-2, 1, 3) }]),
  createComponentSequence(['removeComponent']),
  fc.oneof(
    createSequence(
      ['rescheduleDose', { ...rescheduleFields, componentIndex: fc.nat(1) }],
      ['endCycle'],
    ),
    createSequence(['archiveCycle']),
  ),
);

const sequenceArbitrary = fc.oneof(
  { weight: 5, arbitrary: createSequence(['advanceClock', { minuteCount: minuteCountArbitrary }]) },
  {
    weight: 4,
    arbitrary: createComponentSequence(['editComponent', { changes: changesArbitrary }]),
  },
  { weight: 5, arbitrary: doseActionArbitrary },
  { weight: 6, arbitrary: planAdjustmentArbitrary },
  { weight: 1, arbitrary: extraDoseArbitrary },
  { weight: 1, arbitrary: rareEventArbitrary },
);

/**
 * One cycle of one or two components, followed by dose actions, plan edits and clock changes, which
 * alternate with vial and site commands, extensions and chosen next-dose dates.
 */
export const planScenarioArbitrary: fc.Arbitrary<PlanScenario> = fc
  .record({
    startDate: fc.constantFrom(...START_DATES),
    minutesAfterStart: fc.noBias(fc.integer({ min: -MINUTES_PER_DAY, max: 4 * MINUTES_PER_DAY })),
    components: fc.array(componentArbitrary, { minLength: 1, maxLength: 2 }),
    sequences: fc.array(sequenceArbitrary, { maxLength: 40, size: 'max' }),
    vialCommands: fc.array(vialCommandArbitrary, { maxLength: 40, size: 'max' }),
    dateChanges: fc.array(optionalDateChangeArbitrary, { maxLength: 40, size: 'max' }),
  })
  .map(({ startDate, minutesAfterStart, components, sequences, vialCommands, dateChanges }) => ({
    startTime: addMinutes(`${startDate}T00:00`, minutesAfterStart),
    commands: [
      { type: 'createCycle', startDate, components },
      ...sequences.flatMap((sequence, index) => [
        ...vialCommands.slice(index, index + 1),
        ...sequence,
        ...(dateChanges[index] ?? []),
      ]),
    ],
  }));
