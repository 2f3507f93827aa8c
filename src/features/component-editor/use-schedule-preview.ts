import { useState } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';

import type { SavedComponent } from '@/domain/component-edit';
import type { LocalDate } from '@/domain/dates';
import { findShiftableDose, shiftNextDose } from '@/domain/next-dose-shift';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';

import {
  applyItemFields,
  applyScheduleFields,
  componentFormSchema,
  scheduleFormSchema,
  type ComponentFormControl,
  type ComponentFormOutput,
  type ComponentFormValues,
} from './component-form';
import { previewSchedule, type AnchorChoice, type SchedulePreview } from './schedule-preview';
import { formatScheduleSummary } from './schedule-summary';
import type { ComponentDraft } from './use-component-editor';

interface SchedulePreviewOptions {
  control: ComponentFormControl;
  setValue: UseFormSetValue<ComponentFormValues>;
  draft: ComponentDraft;
  startDate: LocalDate;
  saved: SavedComponent | undefined;
  now: Now;
}

interface LiveSchedule {
  /** Null while a schedule field is invalid. */
  preview: SchedulePreview | null;
  summary: string;
  isAnchorDirty: boolean;
  chooseAnchorDate: (date: LocalDate) => void;
}

function getInitialAnchorChoice({ draft, saved }: SchedulePreviewOptions): AnchorChoice | null {
  const date = draft.anchorDate;
  return date === null || date === saved?.component.anchorDate
    ? null
    : { pattern: draft, date, doseId: draft.shiftedDoseId };
}

/** Follows the form, and returns the component and doses that its current values give. */
export function useSchedulePreview(options: SchedulePreviewOptions): LiveSchedule {
  const { control, setValue, draft, startDate, saved, now } = options;
  const formatter = useFormatter();
  const values = useWatch({ control });
  const [anchorChoice, setAnchorChoice] = useState(getInitialAnchorChoice(options));

  const validationOptions = { context: { decimalSeparator: formatter.locale.decimalSeparator } };
  const schedule = scheduleFormSchema.validate(values, validationOptions);
  const form = componentFormSchema.validate(values, validationOptions);

  let preview: SchedulePreview | null = null;
  if (!schedule.error) {
    const scheduled = applyScheduleFields({ ...draft, amount: draft.amount ?? 0 }, schedule.value);
    const component = form.error
      ? scheduled
      : applyItemFields(scheduled, form.value as ComponentFormOutput);
    preview = previewSchedule({ component, startDate, saved, anchorChoice, now });
  }

  // The doses of a saved component can differ in unit, so only a new one shows a total.
  const totalUnit = preview && !saved && !form.error ? preview.component.unit : null;
  const summary = formatScheduleSummary({
    doses: preview?.doses ?? [],
    totalUnit,
    formatter,
    today: now.date,
  });

  /** Moves the duration and step fields with the next dose, so that they show what is saved. */
  function shiftDayFields(date: LocalDate): void {
    const dose = saved && findShiftableDose(saved.doses, now);
    if (!dose || !preview?.nextDose) {
      return;
    }
    const { component } = preview;
    const { durationDays } = shiftNextDose({ saved, draft: component, dose, date });
    setValue('durationDays', String(durationDays), { shouldDirty: true });

    // The form's steps can be unordered or incomplete, so each is moved separately.
    for (const [index, { startDay }] of (values.amountSteps ?? []).entries()) {
      const amountSteps = [{ startDayIndex: Number(startDay) - 1, amount: component.amount }];
      const shifted = shiftNextDose({ saved, draft: { ...component, amountSteps }, dose, date });
      const [step] = shifted.amountSteps;
      if (step) {
        setValue(`amountSteps.${index}.startDay`, String(step.startDayIndex + 1), {
          shouldDirty: true,
        });
      }
    }
  }

  function chooseAnchorDate(date: LocalDate): void {
    shiftDayFields(date);
    setAnchorChoice({ pattern: preview?.component ?? draft, date, doseId: preview?.nextDose?.id });
  }

  return {
    preview,
    summary,
    isAnchorDirty: anchorChoice?.date !== getInitialAnchorChoice(options)?.date,
    chooseAnchorDate,
  };
}
