import fc from 'fast-check';

import { UNITS } from '@/domain/amount';
import { CATALOG } from '@/domain/catalog';
import { addDays } from '@/domain/dates';
import { PENDING_DOSE_FIELDS } from '@/domain/dose';
import { UNIT_KINDS } from '@/domain/metric';
import { SITES } from '@/domain/site';

type Fields = Record<string, fc.Arbitrary<unknown>>;

const createOptional = (arbitrary: fc.Arbitrary<unknown>) => fc.option(arbitrary, { freq: 3 });
const createDecimal = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const date = fc.nat(4000).map((dayCount) => addDays('2020-01-01', dayCount));
const time = fc.constantFrom('00:00', '02:30', '08:00', '23:59');
const dateTime = fc.tuple(date, time).map((parts) => parts.join('T'));
const timestamp = fc
  .tuple(dateTime, fc.constantFrom(':00+00:00', ':59-05:00', ':07+05:45'))
  .map((parts) => parts.join(''));
const character = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "'", '\\', '\n', '\r', '\t', '\u2028', ' ', '%', '=', '🙂'),
);
const text = fc.string({ unit: character, minLength: 1, maxLength: 10 });
const name = text.map((value) => value.trim()).filter((value) => value !== '');
const note = createOptional(text);
const amount = createDecimal(1e-9, 100_000);
const unit = fc.constantFrom(...UNITS);
const rating = fc.integer({ min: 1, max: 5 });
const dayCount = fc.integer({ min: 1, max: 364 });

/** Each row has `fields`, the fields of each of `variants`, and the id `<idPrefix>-<index>`. */
function createRows(idPrefix: string, fields: Fields, ...variants: fc.Arbitrary<object>[]) {
  return fc
    .array(fc.tuple(fc.record(fields), ...variants), { minLength: 1, maxLength: 4 })
    .map((rows) =>
      rows.map((parts, index) => Object.assign({ id: `${idPrefix}-${index}` }, ...parts)),
    );
}

/** Fills one of `alternatives`. The columns of the others stay null. */
function createVariant(...alternatives: Fields[]) {
  return fc.oneof(...alternatives.map((fields) => fc.record(fields)));
}

const catalogItem = { catalogId: fc.constantFrom(...CATALOG.map(({ id }) => id)) };
const customItem = { customName: name };
const blendItem = { blendId: fc.constant('blend-0') };
const vialContent = { amount, unit: fc.constantFrom('mg', 'mcg', 'IU') };

const pattern = createVariant(
  { frequency: fc.constant('daily') },
  { frequency: fc.constant('everyNDays'), everyN: dayCount },
  { frequency: fc.constant('weekdays'), weekdays: fc.subarray([0, 3, 6], { minLength: 1 }) },
  { frequency: fc.constant('timesPerWeek'), timesPerWeek: rating },
  { frequency: fc.constant('intermittent'), activeDayCount: dayCount, inactiveDayCount: dayCount },
);

const doseFields = {
  componentId: fc.constant('component-0'),
  scheduledAt: dateTime,
  plannedAmount: amount,
  unit,
  origin: fc.constant('plan'),
  note,
  editedAt: createOptional(timestamp),
};
const takenFields = {
  state: fc.constant('taken'),
  actualAt: timestamp,
  amountTaken: amount,
  site: createOptional(fc.constantFrom(...SITES)),
  vialId: createOptional(fc.constant('vial-0')),
};
const outcome = createVariant(takenFields, { state: fc.constantFrom('pending', 'skipped') });

const doses = fc
  .tuple(
    createRows('dose', doseFields, outcome),
    createRows('extra', { ...doseFields, ...takenFields, origin: fc.constant('unplanned') }),
    createRows('moved', { ...doseFields, origin: fc.constant('reschedule') }, outcome),
  )
  .map(([planDoses, extraDoses, movedDoses]) => {
    const originals = movedDoses.map((moved) => ({
      ...moved,
      ...PENDING_DOSE_FIELDS,
      id: `original-${moved.id}`,
      origin: 'plan',
      state: 'rescheduled',
      rescheduledToDoseId: moved.id,
    }));
    return [...planDoses, ...extraDoses, ...movedDoses, ...originals];
  });

/** Valid rows for every table, parents first. A column that a row omits is null. */
export const rowsArbitrary = fc.record({
  blends: createRows('blend', {
    name,
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: createOptional(timestamp),
  }).map((blends) => blends.slice(0, 1)),
  blendIngredients: createRows(
    'ingredient',
    { ...blendItem, sortIndex: fc.nat(19), amount, unit },
    createVariant(catalogItem, customItem),
  ),
  cycles: createRows('cycle', {
    name,
    startDate: date,
    notes: note,
    createdAt: timestamp,
    archivedAt: createOptional(timestamp),
  }).map((cycles) => cycles.slice(0, 1)),
  cycleComponents: createRows(
    'component',
    {
      cycleId: fc.constant('cycle-0'),
      sortIndex: fc.nat(19),
      amount,
      unit,
      amountSteps: fc.array(fc.record({ startDayIndex: dayCount, amount }), { maxLength: 1 }),
      timesOfDay: fc.uniqueArray(time, { minLength: 1 }),
      startOffsetDays: fc.nat(365),
      durationDays: dayCount,
      anchorDate: createOptional(date),
      pauses: fc.array(
        fc.tuple(date, fc.boolean()).map(([startDate, keepsDoseCount]) => ({
          startDate,
          endDate: addDays(startDate, 2),
          keepsDoseCount,
        })),
      ),
      reminderOn: fc.boolean(),
      stoppedAt: createOptional(timestamp),
    },
    createVariant(catalogItem, customItem, blendItem),
    pattern,
  ),
  vials: createRows(
    'vial',
    {
      volumeMl: createDecimal(0.01, 100),
      syringeCapacity: fc.constantFrom(30, 50, 100),
      mixedDate: date,
      discardDate: createOptional(date),
      createdAt: timestamp,
      closedAt: timestamp,
    },
    createVariant({ ...catalogItem, ...vialContent }, { ...customItem, ...vialContent }, blendItem),
  ).map(([openVial, ...closedVials]) => [{ ...openVial, closedAt: null }, ...closedVials]),
  doses,
  metricTypes: createRows('type', {
    name,
    unitKind: fc.constantFrom(...UNIT_KINDS),
    builtIn: fc.constant(false),
  }),
  metricEntries: createRows(
    'metric',
    { date, createdAt: timestamp },
    createVariant(
      { typeId: fc.constant('weight'), valueSI: createDecimal(20, 400) },
      { typeId: fc.constant('type-0'), valueSI: createDecimal(0.1, 3) },
    ),
  ),
  checkIns: createRows('check-in', {
    mood: rating,
    sleepHours: createOptional(createDecimal(0, 24)),
    sleepQuality: createOptional(rating),
    note,
  }).map((rows) => rows.map((row, index) => ({ ...row, date: addDays('2028-02-27', index) }))),
  sideEffects: createRows(
    'effect',
    { startedAt: timestamp, name, severity: rating, notes: note },
    createVariant(
      { ongoing: fc.boolean() },
      { ongoing: fc.constant(false), durationMinutes: dayCount },
    ),
  ),
  journalEntries: createRows('journal', { date, text, updatedAt: timestamp }).map((rows) =>
    [...rows].reverse(),
  ),
  photos: createRows('photo', { date, width: dayCount, height: dayCount, note }).map((rows) =>
    rows.map((row) => ({ ...row, fileName: `${row.id}.jpg` })),
  ),
});

export const preferencesArbitrary = fc.record({
  massUnit: fc.constantFrom('kg', 'lb'),
  lengthUnit: fc.constantFrom('cm', 'in'),
  weekStart: fc.nat(6),
  reminderLeadMin: fc.nat(120),
});
