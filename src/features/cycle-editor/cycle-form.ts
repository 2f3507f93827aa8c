import Joi from 'joi';
import type { Control } from 'react-hook-form';

import { MAX_DURATION_DAYS } from '@/domain/component';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { idSchema, localDateSchema, nameSchema, noteTextSchema } from '@/domain/field-schemas';
import type { ComponentDraft } from '@/features/component-editor/use-component-editor';
import type { ItemSelection } from '@/features/item-picker/use-item-picker';

const INITIAL_TIME = '08:00';
const INITIAL_DURATION_DAYS = 28;

export const PICKER_OPTIONS = { title: 'Add to cycle', includesBlends: true };

export interface CycleFormValues extends CyclePlan {
  notes: string;
}

export type CycleFormControl = Control<CycleFormValues, unknown, CyclePlan>;

export const cycleFormSchema = Joi.object({
  id: idSchema,
  name: nameSchema,
  startDate: localDateSchema,
  notes: noteTextSchema,
  components: Joi.array().min(1).message('Add at least one peptide or blend'),
});

interface NewComponentInput {
  id: string;
  plan: CyclePlan;
  selection: ItemSelection;
  /** The day on which the component starts, as far as the cycle allows. */
  firstDate: LocalDate;
}

/** Returns the days until the cycle's end, or a default if no component runs that late. */
function getInitialDuration(plan: CyclePlan, startOffsetDays: number): number {
  const endOffsets = listActiveComponents(plan).map(
    (component) => component.startOffsetDays + component.durationDays,
  );
  const remainingDayCount = Math.max(0, ...endOffsets) - startOffsetDays;
  return remainingDayCount > 0
    ? Math.min(remainingDayCount, MAX_DURATION_DAYS)
    : INITIAL_DURATION_DAYS;
}

export function createComponentDraft({
  id,
  plan,
  selection,
  firstDate,
}: NewComponentInput): ComponentDraft {
  const offsetDays = countDaysBetween(plan.startDate, firstDate);
  const startOffsetDays = Math.min(Math.max(0, offsetDays), MAX_DURATION_DAYS);
  const lastComponent = plan.components.at(-1);

  return {
    ...selection.item,
    id,
    cycleId: plan.id,
    sortIndex: lastComponent ? lastComponent.sortIndex + 1 : 0,
    amount: null,
    unit: selection.defaultUnit ?? 'mcg',
    amountSteps: [],
    frequency: 'daily',
    everyN: null,
    weekdays: null,
    timesPerWeek: null,
    activeDayCount: null,
    inactiveDayCount: null,
    timesOfDay: [INITIAL_TIME],
    startOffsetDays,
    durationDays: getInitialDuration(plan, startOffsetDays),
    anchorDate: null,
    pauses: [],
    reminderOn: true,
    stoppedAt: null,
  };
}
