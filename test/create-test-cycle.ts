import { findSavedComponent } from '@/db/components';
import { findCycle, getCyclePlan } from '@/db/cycle-queries';
import { saveCycle } from '@/db/cycle-writes';
import { editDose, logExtraDose } from '@/db/dose-edits';
import { getDose } from '@/db/dose-queries';
import { listComponentDoses } from '@/db/dose-rows';
import { markDosesSkipped, markDosesTaken, rescheduleDose, undoDose } from '@/db/dose-writes';
import { listPlanEdits } from '@/db/plan-edits';
import { getCycleStatus, upsertComponent, type CyclePlan } from '@/domain/cycle';
import { getTimePart, type LocalDate, type LocalDateTime } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import { findShiftableDose, shiftNextDose } from '@/domain/next-dose-shift';
import { hasPassed } from '@/domain/time';

import {
  buildCyclePlan,
  type ComponentOverrides,
  type CycleOverrides,
} from '../dev/sample-data/plan-builders';
import { createTestApp } from './create-test-app';

export const WEEKLY: ComponentOverrides = { frequency: 'everyNDays', everyN: 7, durationDays: 28 };

export function requireValue<Value>(value: Value | null | undefined, name = 'value'): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected ${name} to exist; received ${value}.`);
  }
  return value;
}

/**
 * Returns a test app that holds cycle `cycle-1`, which starts on Monday 2027-02-01. The clock reads
 * 2027-01-31T12:00 in New York. The returned functions act on the first component, `cycle-1-0`, and
 * identify its doses by `scheduledAt`.
 */
export async function createTestCycle(
  componentOverrides: ComponentOverrides = {},
  cycleOverrides: CycleOverrides = {},
) {
  const app = await createTestApp({ now: '2027-01-31T12:00' });
  const { database, commitWrite } = app;
  const { clock } = app.services;
  const initialPlan = buildCyclePlan({ components: [componentOverrides], ...cycleOverrides });
  const cycleId = initialPlan.id;
  const componentId = `${cycleId}-0`;
  commitWrite(saveCycle, { plan: initialPlan });

  const getPlan = () => getCyclePlan(database, cycleId);
  const getCycle = () => requireValue(findCycle(database, cycleId), cycleId);
  const getSavedComponent = () =>
    requireValue(findSavedComponent(database, componentId), componentId);
  const getComponent = () => getSavedComponent().component;
  const listDoses = () => listComponentDoses(database, componentId);

  function getDoseAt(scheduledAt: LocalDateTime) {
    const dose = listDoses().find((candidate) => candidate.scheduledAt === scheduledAt);
    return getDose(database, requireValue(dose, `a dose at ${scheduledAt}`).id);
  }

  function buildEditedPlan(changes: ComponentOverrides) {
    return upsertComponent(getPlan(), { ...getComponent(), ...changes });
  }

  return {
    ...app,
    clock,
    cycleId,
    componentId,
    getPlan,
    getCycle,
    getSavedComponent,
    getComponent,
    getDoseAt,
    listDoses,
    buildEditedPlan,

    getStatus: () => getCycleStatus(getCycle(), clock.getNow().date),
    /** Returns the date of each dose without its year: `02-01`. */
    listDoseDates: () => listDoses().map((dose) => getDoseDate(dose).slice('2027-'.length)),
    listAmounts: () => listDoses().map((dose) => dose.plannedAmount),
    /** Returns the time and state of each dose on `date`: `08:00 taken`. */
    describeDay: (date: LocalDate) =>
      listDoses()
        .filter((dose) => getDoseDate(dose) === date)
        .map((dose) => `${getTimePart(dose.scheduledAt)} ${dose.state}`),

    /** Returns `draft` with its next dose moved to `date`. */
    draftShift(date: LocalDate, draft = getComponent()) {
      const dose = requireValue(findShiftableDose(listDoses(), clock.getNow()), 'a next dose');
      return shiftNextDose({ saved: getSavedComponent(), draft, dose, date });
    },
    previewEdit: (changes: ComponentOverrides) =>
      requireValue(listPlanEdits(database, buildEditedPlan(changes), clock.getNow())[0], 'an edit'),
    editComponent: (changes: ComponentOverrides) =>
      commitWrite(saveCycle, { plan: buildEditedPlan(changes) }),
    editPlan: (changes: Partial<CyclePlan>) =>
      commitWrite(saveCycle, { plan: { ...getPlan(), ...changes } }),

    takeDose: (scheduledAt: LocalDateTime) =>
      commitWrite(markDosesTaken, { doseIds: [getDoseAt(scheduledAt).id], takenAt: 'now' }),
    skipDose: (scheduledAt: LocalDateTime) =>
      commitWrite(markDosesSkipped, [getDoseAt(scheduledAt).id]),
    undoDose: (scheduledAt: LocalDateTime) => commitWrite(undoDose, getDoseAt(scheduledAt).id),
    rescheduleDose: (scheduledAt: LocalDateTime, targetTime: LocalDateTime) =>
      commitWrite(rescheduleDose, { doseId: getDoseAt(scheduledAt).id, scheduledAt: targetTime }),
    logExtraDose: (takenAt: LocalDateTime) =>
      commitWrite(logExtraDose, { componentId, takenAt, amount: 100, unit: 'mcg', note: null }),

    /** Records the dose as taken at its planned time, with `amount`. */
    recordAmount(scheduledAt: LocalDateTime, amount: number) {
      const { id, unit } = getDoseAt(scheduledAt);
      const outcome = { state: 'taken', takenAt: scheduledAt, amount, unit } as const;
      commitWrite(editDose, { doseId: id, outcome, note: null });
    },

    /** Sets the clock to `dateTime`, and marks each pending dose up to then as taken on time. */
    takeDosesUntil(dateTime: LocalDateTime) {
      clock.setDateTime(dateTime);
      const pastDoses = listDoses().filter((dose) => hasPassed(dose.scheduledAt, clock.getNow()));
      const doseIds = pastDoses.map(({ id }) => id);
      commitWrite(markDosesTaken, { doseIds, takenAt: 'plannedTime' });
    },
  };
}

export type TestCycle = Awaited<ReturnType<typeof createTestCycle>>;
