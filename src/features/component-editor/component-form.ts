import Joi from 'joi';
import type { Control } from 'react-hook-form';

import { amountSchema, unitSchema, type Unit } from '@/domain/amount';
import {
  dayCountSchema,
  MAX_DURATION_DAYS,
  timesOfDaySchema,
  timesPerWeekSchema,
  weekdaysSchema,
  type NamedComponent,
} from '@/domain/component';
import { DAYS_PER_WEEK, type LocalTime, type Weekday } from '@/domain/dates';
import { setAmountSteps } from '@/domain/dose-count';
import { createIntegerSchema, createNumberTextSchema } from '@/domain/field-schemas';
import type { Formatter } from '@/domain/formatter';
import { itemFieldSchemas, pickNamedItem, type NamedItem } from '@/domain/item';
import type { Frequency } from '@/domain/schedule';

import type { ComponentDraft } from './use-component-editor';

/** `weekly` is a shortcut for every 7 days. */
export type FrequencyChoice = Frequency | 'weekly';

/** `Count` is text while it is typed, and a number once parsed. Days are counted from 1. */
export interface ScheduleFields<Count> {
  frequencyChoice: FrequencyChoice;
  everyN: Count;
  weekdays: Weekday[];
  timesPerWeek: Count;
  activeDayCount: Count;
  inactiveDayCount: Count;
  timesOfDay: LocalTime[];
  durationDays: Count;
  startDay: Count;
}

interface ComponentFields<Count> extends ScheduleFields<Count> {
  item: NamedItem;
  amount: Count;
  unit: Unit;
  amountSteps: { startDay: Count; amount: Count }[];
  reminderOn: boolean;
}

export type ComponentFormValues = ComponentFields<string>;
export type ComponentFormOutput = ComponentFields<number>;
export type ComponentFormControl = Control<ComponentFormValues, unknown, ComponentFormOutput>;

/** A field of another frequency keeps its text and is not checked. */
function applyForChoice(choice: FrequencyChoice, schema: Joi.Schema): Joi.Schema {
  return Joi.when('frequencyChoice', { is: choice, then: schema });
}

const dayCountTextSchema = createNumberTextSchema(dayCountSchema);

const scheduleFieldSchemas = {
  frequencyChoice: Joi.string(),
  everyN: applyForChoice('everyNDays', dayCountTextSchema),
  weekdays: applyForChoice('weekdays', weekdaysSchema),
  timesPerWeek: applyForChoice('timesPerWeek', createNumberTextSchema(timesPerWeekSchema)),
  activeDayCount: applyForChoice('intermittent', dayCountTextSchema),
  inactiveDayCount: applyForChoice('intermittent', dayCountTextSchema),
  timesOfDay: timesOfDaySchema,
  durationDays: dayCountTextSchema,
  startDay: createNumberTextSchema(createIntegerSchema(1, MAX_DURATION_DAYS + 1)),
};

/** Parses the schedule alone, so that its preview does not wait for an amount. */
export const scheduleFormSchema =
  Joi.object<ScheduleFields<number>>(scheduleFieldSchemas).unknown();

const stepStartDaySchema = createNumberTextSchema(createIntegerSchema(2, MAX_DURATION_DAYS)).custom(
  (startDay: number, helpers) => {
    const [, , form] = helpers.state.ancestors as [unknown, unknown, ComponentFormOutput];
    return startDay > form.durationDays
      ? helpers.message({ custom: `The last day is day ${form.durationDays}` })
      : startDay;
  },
);

export const componentFormSchema = Joi.object({
  ...scheduleFieldSchemas,
  item: Joi.object({ ...itemFieldSchemas, itemName: Joi.any() }),
  amount: createNumberTextSchema(amountSchema),
  unit: unitSchema,
  amountSteps: Joi.array()
    .items(
      Joi.object({ startDay: stepStartDaySchema, amount: createNumberTextSchema(amountSchema) }),
    )
    .unique('startDay')
    .message('Another step starts on this day'),
  reminderOn: Joi.boolean(),
});

export function getComponentFormValues(
  draft: ComponentDraft,
  formatter: Formatter,
): ComponentFormValues {
  function formatOptional(value: number | null): string {
    return value === null ? '' : formatter.formatNumber(value);
  }

  return {
    item: pickNamedItem(draft),
    amount: formatOptional(draft.amount),
    unit: draft.unit,
    amountSteps: draft.amountSteps.map((step) => ({
      startDay: String(step.startDayIndex + 1),
      amount: formatter.formatNumber(step.amount),
    })),
    frequencyChoice: draft.everyN === DAYS_PER_WEEK ? 'weekly' : draft.frequency,
    everyN: formatOptional(draft.everyN),
    weekdays: draft.weekdays ?? [],
    timesPerWeek: formatOptional(draft.timesPerWeek),
    activeDayCount: formatOptional(draft.activeDayCount),
    inactiveDayCount: formatOptional(draft.inactiveDayCount),
    timesOfDay: draft.timesOfDay,
    durationDays: String(draft.durationDays),
    startDay: String(draft.startOffsetDays + 1),
    reminderOn: draft.reminderOn,
  };
}

export function applyScheduleFields(
  component: NamedComponent,
  fields: ScheduleFields<number>,
): NamedComponent {
  const isWeekly = fields.frequencyChoice === 'weekly';
  const frequency = fields.frequencyChoice === 'weekly' ? 'everyNDays' : fields.frequencyChoice;
  const everyN = isWeekly ? DAYS_PER_WEEK : fields.everyN;

  return {
    ...component,
    frequency,
    everyN: frequency === 'everyNDays' ? everyN : null,
    weekdays: frequency === 'weekdays' ? [...fields.weekdays].sort() : null,
    timesPerWeek: frequency === 'timesPerWeek' ? fields.timesPerWeek : null,
    activeDayCount: frequency === 'intermittent' ? fields.activeDayCount : null,
    inactiveDayCount: frequency === 'intermittent' ? fields.inactiveDayCount : null,
    timesOfDay: [...fields.timesOfDay].sort(),
    durationDays: fields.durationDays,
    startOffsetDays: fields.startDay - 1,
  };
}

/** Applies every field that `applyScheduleFields` does not. */
export function applyItemFields(
  component: NamedComponent,
  fields: ComponentFormOutput,
): NamedComponent {
  const { item, amount, unit, reminderOn } = fields;
  const itemName = item.customName ?? item.itemName;
  const steps = fields.amountSteps.map((step) => ({
    startDayIndex: step.startDay - 1,
    amount: step.amount,
  }));
  return setAmountSteps({ ...component, ...item, itemName, amount, unit, reminderOn }, steps);
}

/** Returns the index of the latest step that has begun by `dayNumber`, or null before the first. */
export function findCurrentStepIndex(
  steps: ComponentFormValues['amountSteps'],
  dayNumber: number,
): number | null {
  const startDays = steps.map((step) => Number(step.startDay));
  const begunDays = startDays.filter((day) => Number.isInteger(day) && day > 1 && day <= dayNumber);
  return begunDays.length === 0 ? null : startDays.indexOf(Math.max(...begunDays));
}
