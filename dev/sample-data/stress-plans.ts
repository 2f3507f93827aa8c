import { saveBlend } from '@/db/blends';
import type { WriteContext } from '@/db/database';
import { CATALOG } from '@/domain/catalog';
import { MAX_DURATION_DAYS } from '@/domain/component';
import { MAX_COMPONENT_COUNT } from '@/domain/cycle';
import { addDays } from '@/domain/dates';

import type { ComponentOverrides } from './plan-builders';
import { writeLoggedCycle } from './sample-cycles';

const HISTORY_CYCLE_COUNT = 18;
const HISTORY_CYCLE_DAYS = 84;
/** The history ends before the oldest cycle of the design sample. */
const HISTORY_END_DAYS_AGO = 315;

/** 20 components, 365 days and 4 times a day: 29,200 doses. */
export const LARGEST_CYCLE_COMPONENTS: ComponentOverrides[] = CATALOG.slice(
  0,
  MAX_COMPONENT_COUNT,
).map(({ id, defaultUnit }) => ({
  catalogId: id,
  amount: 1,
  unit: defaultUnit,
  timesOfDay: ['07:00', '12:00', '17:00', '22:00'],
  durationDays: MAX_DURATION_DAYS,
}));

export function writeLargestCycle(context: WriteContext): void {
  writeLoggedCycle(context, {
    id: 'largest',
    name: 'Largest cycle',
    startDate: addDays(context.now.date, -30),
    components: LARGEST_CYCLE_COMPONENTS,
  });
}

/** Writes 10,584 recorded doses that reach back five years. */
export function writePlanHistory(context: WriteContext): void {
  const schedule = { durationDays: HISTORY_CYCLE_DAYS, timesOfDay: ['08:00', '20:00'] };
  for (let index = 0; index < HISTORY_CYCLE_COUNT; index += 1) {
    const daysAgo = HISTORY_END_DAYS_AGO + (HISTORY_CYCLE_COUNT - index) * HISTORY_CYCLE_DAYS;
    writeLoggedCycle(context, {
      id: `history-${index}`,
      name: `Block ${index + 1}`,
      startDate: addDays(context.now.date, -daysAgo),
      components: [
        schedule,
        { ...schedule, catalogId: 'kpv' },
        { ...schedule, catalogId: 'semax' },
        { ...schedule, catalogId: 'ipamorelin', timesOfDay: ['22:00'] },
      ],
    });
  }
}

/** Every name has the maximum length. */
export function writeLongNamePlans(context: WriteContext): void {
  const customName = 'Compounded evening preparation from the second pharmacy lot2';
  saveBlend(context, {
    id: 'night-blend',
    name: 'Overnight recovery and repair blend with a much longer label',
    ingredients: [{ catalogId: null, customName, amount: 12345.678, unit: 'mcg' }],
  });
  writeLoggedCycle(context, {
    id: 'winter',
    name: 'Winter recovery after the shoulder operation, second attempt',
    startDate: addDays(context.now.date, -18),
    components: [
      {
        customName,
        amount: 12345.678,
        timesOfDay: ['07:00', '12:00', '17:00', '22:00'],
        durationDays: 42,
      },
      {
        blendId: 'night-blend',
        amount: 12.5,
        unit: 'units',
        timesOfDay: ['07:00', '22:00'],
        durationDays: 42,
      },
      { catalogId: 'hgh-fragment-176-191', timesOfDay: ['07:00'], durationDays: 42 },
    ],
  });
}
