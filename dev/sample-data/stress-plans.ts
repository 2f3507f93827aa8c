import { saveBlend } from '@/db/blends';
import type { WriteContext } from '@/db/database';
import { vials } from '@/db/schema/vials';
import { CATALOG } from '@/domain/catalog';
import { MAX_DURATION_DAYS } from '@/domain/component';
import { MAX_COMPONENT_COUNT } from '@/domain/cycle';
import { addDays, combineDateAndTime, type LocalDate } from '@/domain/dates';
import { SITES } from '@/domain/site';
import { convertToTimestamp } from '@/domain/time';
import { getLabelUnit } from '@/domain/vial';

import type { ComponentOverrides } from './plan-builders';
import { writeLoggedCycle } from './sample-cycles';
import { buildVialInput, writeSites, writeVial } from './sample-vials';

const HISTORY_CYCLE_COUNT = 18;
const HISTORY_CYCLE_DAYS = 84;
/** The history ends before the oldest cycle of the design sample. */
const HISTORY_END_DAYS_AGO = 315;
const HISTORY_VIAL_DAYS = 21;
const INJECTED_CATALOG_IDS = ['bpc-157', 'kpv', 'ipamorelin'];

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
  for (const { catalogId, unit } of LARGEST_CYCLE_COMPONENTS) {
    const mixedDate = addDays(context.now.date, -5);
    writeVial(context, {
      id: context.generateId(),
      catalogId,
      amount: 40,
      unit: getLabelUnit(unit),
      mixedDate,
    });
  }
  writeLoggedCycle(context, {
    id: 'largest',
    name: 'Largest cycle',
    startDate: addDays(context.now.date, -30),
    components: LARGEST_CYCLE_COMPONENTS,
  });
}

/** Inserts closed vials directly, because `saveVial` would close the design sample's open ones. */
function writeClosedVials({ database, now, generateId }: WriteContext, startDate: LocalDate): void {
  for (let dayIndex = 0; dayIndex < HISTORY_CYCLE_DAYS; dayIndex += HISTORY_VIAL_DAYS) {
    const mixedDate = addDays(startDate, dayIndex);
    const closedDate = addDays(mixedDate, HISTORY_VIAL_DAYS);
    const createdAt = convertToTimestamp(combineDateAndTime(mixedDate, '00:00'), now.timeZone);
    const closedAt = convertToTimestamp(combineDateAndTime(closedDate, '00:00'), now.timeZone);
    const rows = INJECTED_CATALOG_IDS.map((catalogId) => ({
      ...buildVialInput({ id: generateId(), catalogId, amount: 12, volumeMl: 3, mixedDate }),
      createdAt,
      closedAt,
    }));
    database.insert(vials).values(rows).run();
  }
}

/** Writes 10,584 recorded doses and 216 vials that reach back five years. */
export function writePlanHistory(context: WriteContext): void {
  const schedule = { durationDays: HISTORY_CYCLE_DAYS, timesOfDay: ['08:00', '20:00'] };
  for (let index = 0; index < HISTORY_CYCLE_COUNT; index += 1) {
    const daysAgo = HISTORY_END_DAYS_AGO + (HISTORY_CYCLE_COUNT - index) * HISTORY_CYCLE_DAYS;
    const startDate = addDays(context.now.date, -daysAgo);
    writeClosedVials(context, startDate);
    writeLoggedCycle(context, {
      id: `history-${index}`,
      name: `Block ${index + 1}`,
      startDate,
      components: [
        schedule,
        { ...schedule, catalogId: 'kpv' },
        { ...schedule, catalogId: 'semax' },
        { ...schedule, catalogId: 'ipamorelin', timesOfDay: ['22:00'] },
      ],
    });
    writeSites(context, `history-${index}-0`, SITES);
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
  const mixedDate = addDays(context.now.date, -3);
  const discardDate = addDays(context.now.date, -1);
  writeVial(context, {
    id: 'custom-vial',
    customName,
    amount: 175.5,
    volumeMl: 2.75,
    mixedDate,
    discardDate,
  });
  writeVial(context, { id: 'blend-vial', blendId: 'night-blend', syringeCapacity: 100, mixedDate });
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
