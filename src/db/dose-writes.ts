import type { LocalDateTime } from '@/domain/dates';
import {
  doseSchema,
  getOriginalDate,
  joinNotes,
  PENDING_DOSE_FIELDS,
  type Dose,
  type DoseDetail,
} from '@/domain/dose';
import {
  canRescheduleDose,
  canUndoDose,
  getPlannedAmount,
  getPlannedTimestamp,
  resetDose,
} from '@/domain/dose-actions';
import { assertValid, localDateTimeSchema, noteSchema } from '@/domain/field-schemas';
import { groupByKey } from '@/domain/group-by';
import { hasPassed } from '@/domain/time';
import { UserFacingError } from '@/domain/user-facing-error';

import { getComponent } from './components';
import { unarchiveIfUpcoming } from './cycle-writes';
import type { WriteContext } from './database';
import { getDose } from './dose-queries';
import { deleteDoseRows, listDoseRows, updateDoseRows } from './dose-rows';
import { doses } from './schema/doses';
import { assignOpenVials } from './vial-doses';

/** Returns `dose` as Undo would leave it, without writing it. */
export function getResetDose({ database, now }: WriteContext, dose: DoseDetail): DoseDetail {
  return resetDose(dose, getComponent(database, dose.componentId), now.date);
}

interface TakeInput {
  doseIds: string[];
  takenAt: 'now' | 'plannedTime';
}

/**
 * Records the planned amount and the vial that was open. Doses that are already taken or
 * rescheduled stay as they are.
 */
export function markDosesTaken(context: WriteContext, { doseIds, takenAt }: TakeInput): void {
  const { database, now } = context;
  const pendingDoses = listDoseRows(database, doseIds)
    .map((dose) =>
      dose.state === 'skipped' ? getResetDose(context, getDose(database, dose.id)) : dose,
    )
    .filter((dose) => dose.state === 'pending');

  // Grouping converts each distinct time once; zone conversion is slow on Hermes.
  const takenDoses: Dose[] = [];
  for (const [scheduledAt, group] of groupByKey(pendingDoses, (dose) => dose.scheduledAt)) {
    const actualAt = takenAt === 'now' ? now.timestamp : getPlannedTimestamp(scheduledAt, now);
    for (const dose of group) {
      takenDoses.push({ ...dose, state: 'taken', actualAt, amountTaken: dose.plannedAmount });
    }
  }
  updateDoseRows(database, assignOpenVials(database, takenDoses));
}

/** Doses that are already recorded stay as they are. */
export function markDosesSkipped({ database }: WriteContext, doseIds: string[]): void {
  const skippedDoses = listDoseRows(database, doseIds)
    .filter((dose) => dose.state === 'pending')
    .map((dose): Dose => ({ ...dose, state: 'skipped' }));
  updateDoseRows(database, skippedDoses);
}

/**
 * Resets a recorded dose to pending. It takes over the note and `editedAt` of its moved dose, which
 * is deleted. Returns the dose as it was before.
 */
export function undoDose(context: WriteContext, doseId: string): DoseDetail {
  const { database, now } = context;
  const dose = getDose(database, doseId);
  if (dose.state === 'pending') {
    return dose;
  }
  if (!canUndoDose(dose, now)) {
    throw new UserFacingError(
      `Dose ${doseId} with state "${dose.state}" cannot return to "pending".`,
      'This can no longer be undone',
    );
  }

  const movedDoseId = dose.rescheduledToDoseId;
  const movedDose = movedDoseId === null ? null : getDose(database, movedDoseId);
  const note = joinNotes(dose.note, movedDose?.note ?? null);
  if (noteSchema.validate(note).error) {
    throw new UserFacingError(
      `The notes of doses ${doseId} and ${movedDoseId} together exceed the length limit.`,
      'Shorten the note on this dose first',
    );
  }
  const savedEditedAt = movedDose?.editedAt ?? dose.editedAt;
  const editedAt = dose.state === 'taken' ? now.timestamp : savedEditedAt;
  updateDoseRows(database, [{ ...getResetDose(context, dose), note, editedAt }]);
  if (movedDoseId !== null) {
    deleteDoseRows(database, [movedDoseId]);
  }
  unarchiveIfUpcoming(context, dose.cycleId);
  return dose;
}

export function insertDose({ database }: WriteContext, dose: Dose): void {
  assertValid(doseSchema, dose);
  database.insert(doses).values(dose).run();
}

interface RescheduleInput {
  doseId: string;
  scheduledAt: LocalDateTime;
}

/** Creates a moved dose, or updates `doseId` if it is one, so that moves never form a chain. */
export function rescheduleDose(
  context: WriteContext,
  { doseId, scheduledAt }: RescheduleInput,
): void {
  const { database, now, generateId } = context;
  assertValid(localDateTimeSchema, scheduledAt);
  const dose = getDose(database, doseId);
  if (!canRescheduleDose(dose)) {
    throw new UserFacingError(
      `Dose ${doseId} has state "${dose.state}"; expected "pending" in a component that is not stopped.`,
      'This dose can no longer be moved',
    );
  }
  if (hasPassed(scheduledAt, now)) {
    throw new UserFacingError(
      `scheduledAt ${scheduledAt} is not after ${now.dateTime}.`,
      'Choose a time after now',
    );
  }

  const plan = getComponent(database, dose.componentId);
  const amount = getPlannedAmount(plan, getOriginalDate(dose));
  if (dose.origin === 'reschedule') {
    updateDoseRows(database, [{ ...dose, ...amount, scheduledAt }]);
  } else {
    const movedDoseId = generateId();
    insertDose(context, {
      ...PENDING_DOSE_FIELDS,
      ...amount,
      id: movedDoseId,
      componentId: dose.componentId,
      scheduledAt,
      origin: 'reschedule',
      note: null,
      editedAt: null,
    });
    updateDoseRows(database, [{ ...dose, state: 'rescheduled', rescheduledToDoseId: movedDoseId }]);
  }
  unarchiveIfUpcoming(context, dose.cycleId);
}
