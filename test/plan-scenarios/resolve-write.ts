import { getCyclePlan } from '@/db/cycle-queries';
import { archiveCycle, endCycle, saveCycle } from '@/db/cycle-writes';
import type { Database, Write, WriteContext } from '@/db/database';
import { deleteExtraDose, editDose, logExtraDose } from '@/db/dose-edits';
import { getDose } from '@/db/dose-queries';
import { setDoseSite } from '@/db/dose-sites';
import { markDosesSkipped, markDosesTaken, rescheduleDose, undoDose } from '@/db/dose-writes';
import { loadSavedComponent } from '@/db/plan-edits';
import { findCurrentVial } from '@/db/vial-queries';
import {
  assignUncountedDoses,
  closeVials,
  deleteVial,
  reopenVial,
  saveVial,
  type VialInput,
} from '@/db/vial-writes';
import type { NamedComponent } from '@/domain/component';
import { upsertComponent, type CyclePlan } from '@/domain/cycle';
import { addDays, addMinutes } from '@/domain/dates';
import { getDoseQuantity, isRecorded, type Dose } from '@/domain/dose';
import { applyAmountToLaterDoses, shiftLaterDoses } from '@/domain/dose-follow-ups';
import { extendComponent, listExtendableComponents } from '@/domain/extension';
import { findShiftableDose, shiftNextDose } from '@/domain/next-dose-shift';
import { findResumablePause, pauseComponent, resumeComponent } from '@/domain/pause';
import type { Now } from '@/domain/time';

import { buildCyclePlan } from '../../dev/sample-data/plan-builders';
import { buildVialInput } from '../../dev/sample-data/sample-vials';
import type {
  ComponentCommand,
  CycleCommand,
  DoseCommand,
  VialCommand,
  WriteCommand,
} from './plan-command';

export const SCENARIO_CYCLE_ID = 'scenario';

interface WriteCall {
  write: Write<unknown, unknown>;
  input: unknown;
}

interface ComponentContext {
  database: Database;
  plan: CyclePlan;
  component: NamedComponent;
  now: Now;
}

function createCall<Input>(write: Write<Input, unknown>, input: Input): WriteCall {
  return { write: write as Write<unknown, unknown>, input };
}

function createSaveCall(plan: CyclePlan, component: NamedComponent | null): WriteCall | null {
  return component && createCall(saveCycle, { plan: upsertComponent(plan, component) });
}

function isEligible({ type }: DoseCommand, dose: Dose): boolean {
  switch (type) {
    case 'undoDose':
      return isRecorded(dose);
    case 'correctAmount':
      return dose.state !== 'rescheduled';
    case 'correctTime':
    case 'setSite':
      return dose.state === 'taken';
    case 'deleteExtraDose':
      return dose.origin === 'unplanned';
    default:
      return true;
  }
}

function selectDose(command: DoseCommand, doses: Dose[], now: Now): Dose | undefined {
  const eligibleDoses = doses.filter((dose) => isEligible(command, dose));
  const pastDoses = eligibleDoses.filter(({ scheduledAt }) => scheduledAt <= now.dateTime);
  return eligibleDoses[pastDoses.length + command.doseOffset];
}

function resolveDoseWrite(command: DoseCommand, context: ComponentContext): WriteCall | null {
  const { database, plan, component, now } = context;
  const saved = loadSavedComponent(database, plan, component);
  const dose = selectDose(command, saved.doses, now);
  if (!dose) {
    return null;
  }

  const doseId = dose.id;
  switch (command.type) {
    case 'takeDose':
      return createCall(markDosesTaken, { doseIds: [doseId], takenAt: command.takenAt });
    case 'skipDose':
      return createCall(markDosesSkipped, [doseId]);
    case 'rescheduleDose': {
      const scheduledAt = addMinutes(now.dateTime, command.minutesFromNow);
      return createCall(rescheduleDose, { doseId, scheduledAt });
    }
    case 'undoDose':
      return createCall(undoDose, doseId);
    case 'correctAmount': {
      const { amount } = command;
      const outcome = { state: 'taken', takenAt: now.dateTime, amount, unit: dose.unit } as const;
      return createCall(editDose, { doseId, outcome, note: 'Corrected' });
    }
    case 'correctTime': {
      const takenAt = addMinutes(now.dateTime, -command.minutesAgo);
      const outcome = { state: 'taken', takenAt, ...getDoseQuantity(dose) } as const;
      return createCall(editDose, { doseId, outcome, note: dose.note });
    }
    case 'setSite':
      return createCall(setDoseSite, { doseId, site: command.site });
    case 'deleteExtraDose':
      return createCall(deleteExtraDose, doseId);
    case 'shiftLaterDoses':
      return createSaveCall(plan, shiftLaterDoses(saved, getDose(database, doseId), now));
    case 'applyAmountToLaterDoses':
      return createSaveCall(plan, applyAmountToLaterDoses(saved, getDose(database, doseId), now));
  }
}

function saveNewVial(context: WriteContext, input: VialInput): void {
  saveVial(context, { ...input, id: context.generateId() });
}

function resolveVialWrite(
  command: VialCommand,
  { database, component, now }: ComponentContext,
): WriteCall | null {
  const vial = findCurrentVial(database, component) ?? null;
  switch (command.type) {
    case 'openVial':
    case 'correctVial': {
      const { amount, unit, volumeMl, mixedDaysAgo } = command;
      const mixedDate = addDays(now.date, -mixedDaysAgo);
      const input = buildVialInput({
        catalogId: component.catalogId,
        amount,
        unit,
        volumeMl,
        mixedDate,
      });
      return command.type === 'openVial'
        ? createCall(saveNewVial, input)
        : vial && createCall(saveVial, { ...input, id: vial.id });
    }
    case 'assignUncountedDoses':
      return vial && createCall(assignUncountedDoses, vial.id);
    case 'closeVial':
      return vial && createCall(closeVials, [vial.id]);
    case 'reopenVial':
      return vial && createCall(reopenVial, vial.id);
    case 'deleteVial':
      return vial && createCall(deleteVial, vial.id);
  }
}

function resolveComponentWrite(
  command: ComponentCommand,
  context: ComponentContext,
): WriteCall | null {
  const { plan, component, now } = context;
  const { startDate } = plan;
  switch (command.type) {
    case 'editComponent':
      return createSaveCall(plan, { ...component, ...command.changes });
    case 'removeComponent': {
      const components = plan.components.filter((other) => other !== component);
      return createCall(saveCycle, { plan: { ...plan, components } });
    }
    case 'pauseComponent': {
      const { daysFromToday, dayCount, keepsDoseCount } = command;
      const firstDate = addDays(now.date, daysFromToday);
      const range = { startDate: firstDate, endDate: addDays(firstDate, dayCount - 1) };
      const pause = { ...range, keepsDoseCount };
      return createSaveCall(plan, pauseComponent(component, pause, { startDate, now }));
    }
    case 'resumeComponent': {
      const isResumable = findResumablePause(component, now) !== undefined;
      return isResumable
        ? createSaveCall(plan, resumeComponent(component, { startDate, now }))
        : null;
    }
    case 'shiftNextDose': {
      const saved = loadSavedComponent(context.database, plan, component);
      const dose = findShiftableDose(saved.doses, now);
      const date = addDays(now.date, command.daysFromToday);
      return dose && component.frequency === 'everyNDays'
        ? createSaveCall(plan, shiftNextDose({ saved, draft: component, dose, date }))
        : null;
    }
    case 'extendComponent': {
      const saved = loadSavedComponent(context.database, plan, component);
      return listExtendableComponents(plan).includes(component)
        ? createSaveCall(plan, extendComponent(saved, command.dayCount, now))
        : null;
    }
    case 'logExtraDose': {
      const { id: componentId, amount, unit } = component;
      const takenAt = addMinutes(now.dateTime, -command.minutesAgo);
      return createCall(logExtraDose, { componentId, takenAt, amount, unit, note: null });
    }
    default:
      return resolveVialWrite(command, context);
  }
}

function resolveCycleWrite(command: CycleCommand, database: Database): WriteCall {
  switch (command.type) {
    case 'createCycle': {
      const { startDate, components } = command;
      const plan = buildCyclePlan({ id: SCENARIO_CYCLE_ID, startDate, components });
      return createCall(saveCycle, { plan });
    }
    case 'moveStartDate': {
      const plan = getCyclePlan(database, SCENARIO_CYCLE_ID);
      const startDate = addDays(plan.startDate, command.dayCount);
      return createCall(saveCycle, { plan: { ...plan, startDate } });
    }
    case 'endCycle':
      return createCall(endCycle, SCENARIO_CYCLE_ID);
    case 'archiveCycle':
      return createCall(archiveCycle, SCENARIO_CYCLE_ID);
  }
}

/** Returns the write that a screen would commit for `command`, or null if none would offer it. */
export function resolveWrite(
  command: WriteCommand,
  database: Database,
  now: Now,
): WriteCall | null {
  if (!('componentIndex' in command)) {
    return resolveCycleWrite(command, database);
  }
  const plan = getCyclePlan(database, SCENARIO_CYCLE_ID);
  const component = plan.components[command.componentIndex % plan.components.length];
  const context = { database, plan, component, now };
  return 'doseOffset' in command
    ? resolveDoseWrite(command, context)
    : resolveComponentWrite(command, context);
}
