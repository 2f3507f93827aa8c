import Joi from 'joi';

import { amountSchema, unitSchema, type Unit } from './amount';
import { DAYS_PER_WEEK, type DateRange } from './dates';
import {
  createConditionalSchema,
  createIntegerSchema,
  createRecordSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  NULL_IS_ABSENT,
  timestampSchema,
  weekdaySchema,
} from './field-schemas';
import { getItemKey, itemFieldSchemas, type Item, type NamedItem } from './item';
import { FREQUENCIES, type Plan } from './schedule';

export const MAX_DURATION_DAYS = 365;
export const MAX_TIMES_PER_DAY = 4;

export interface Pause extends DateRange {
  /** Whether pausing and resuming these days move the end and the amount steps with their doses. */
  keepsDoseCount: boolean;
}

export interface CycleComponent extends Item, Required<Plan> {
  id: string;
  cycleId: string;
  sortIndex: number;
  unit: Unit;
  /** In the order in which they were added. They can overlap. */
  pauses: Pause[];
  reminderOn: boolean;
}

export interface NamedComponent extends CycleComponent, NamedItem {
  /** Only in a draft: the dose that the user moved to `anchorDate`. It is never stored. */
  shiftedDoseId?: string;
}

export const dayCountSchema = createIntegerSchema(1, MAX_DURATION_DAYS);
export const timesPerWeekSchema = createIntegerSchema(1, DAYS_PER_WEEK);

export const weekdaysSchema = Joi.array()
  .items(weekdaySchema)
  .unique()
  .min(1)
  .message('Choose at least one day');

export const timesOfDaySchema = Joi.array()
  .items(localTimeSchema)
  .min(1)
  .max(MAX_TIMES_PER_DAY)
  .unique()
  .message('Each time must be different');

const amountStepSchema = Joi.object({
  startDayIndex: createIntegerSchema(1, MAX_DURATION_DAYS - 1),
  amount: amountSchema,
});

const pauseSchema = Joi.object({
  startDate: localDateSchema,
  endDate: localDateSchema,
  keepsDoseCount: Joi.boolean(),
}).custom((pause: DateRange, helpers) =>
  pause.startDate <= pause.endDate
    ? pause
    : helpers.message({ custom: 'A pause cannot end before it starts' }),
);

export const componentSchema = createRecordSchema<CycleComponent>({
  id: idSchema,
  cycleId: idSchema,
  sortIndex: Joi.number().integer().min(0),
  ...itemFieldSchemas,
  amount: amountSchema,
  unit: unitSchema,
  amountSteps: Joi.array()
    .items(amountStepSchema)
    .unique('startDayIndex')
    .sort({ by: 'startDayIndex' }),
  frequency: Joi.string().valid(...FREQUENCIES),
  everyN: createConditionalSchema('frequency', 'everyNDays', dayCountSchema),
  weekdays: createConditionalSchema('frequency', 'weekdays', weekdaysSchema),
  timesPerWeek: createConditionalSchema('frequency', 'timesPerWeek', timesPerWeekSchema),
  activeDayCount: createConditionalSchema('frequency', 'intermittent', dayCountSchema),
  inactiveDayCount: createConditionalSchema('frequency', 'intermittent', dayCountSchema),
  timesOfDay: timesOfDaySchema,
  startOffsetDays: createIntegerSchema(0, MAX_DURATION_DAYS),
  durationDays: dayCountSchema,
  anchorDate: localDateSchema.allow(null),
  pauses: Joi.array().items(pauseSchema),
  reminderOn: Joi.boolean(),
  stoppedAt: timestampSchema.allow(null),
}).xor('catalogId', 'blendId', 'customName', NULL_IS_ABSENT);

export function isStopped(component: Pick<CycleComponent, 'stoppedAt'>): boolean {
  return component.stoppedAt !== null;
}

/** Whether `later` has the item of `earlier` and starts after its end, within one cycle. */
export function isSuccessor(later: CycleComponent, earlier: CycleComponent): boolean {
  return (
    later.id !== earlier.id &&
    getItemKey(later) === getItemKey(earlier) &&
    later.startOffsetDays >= earlier.startOffsetDays + earlier.durationDays
  );
}
