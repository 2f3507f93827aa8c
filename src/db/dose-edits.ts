import { amountSchema, type Unit } from '@/domain/amount';
import type { LocalDateTime, Timestamp } from '@/domain/dates';
import { PENDING_DOSE_FIELDS, type Dose, type DoseDetail } from '@/domain/dose';
import { hasFixedState } from '@/domain/dose-actions';
import { assertValid, localDateTimeSchema, noteSchema } from '@/domain/field-schemas';
import { siteSchema, type Site } from '@/domain/site';
import { isInFuture, resolveEditedTimestamp, type Now } from '@/domain/time';
import { UserFacingError } from '@/domain/user-facing-error';
import { resolveVialId } from '@/domain/vial-assignment';

import { getComponent } from './components';
import type { WriteContext } from './database';
import { getDose } from './dose-queries';
import { deleteDoseRows, updateDoseRows } from './dose-rows';
import { getResetDose, insertDose, undoDose } from './dose-writes';
import { listAssignableVials } from './vial-queries';

interface TakenValues {
  takenAt: LocalDateTime;
  amount: number;
  /** The unit that the form showed beside `amount`. */
  unit: Unit;
  /** If absent, the dose keeps its site. */
  site?: Site | null;
  /** The user's choice, where null is "no vial". If absent, `takenAt` decides. */
  selectedVialId?: string | null;
}

export type DoseOutcome =
  ({ state: 'taken' } & TakenValues) | { state: 'pending' | 'skipped' | 'rescheduled' };

function resolveActualAt(
  recordedAt: Timestamp | null,
  takenAt: LocalDateTime,
  now: Now,
): Timestamp {
  assertValid(localDateTimeSchema, takenAt);
  const actualAt = resolveEditedTimestamp(recordedAt, takenAt, now);
  if (isInFuture(actualAt, now)) {
    throw new UserFacingError(
      `actualAt ${actualAt} is after ${now.timestamp}.`,
      'That time is still in the future',
    );
  }
  return actualAt;
}

function applyTakenValues(context: WriteContext, dose: DoseDetail, values: TakenValues): Dose {
  const { database, now } = context;
  const { takenAt, amount, unit, site = dose.site, selectedVialId } = values;
  const undoneDose = dose.state === 'skipped' ? getResetDose(context, dose) : dose;
  // A dose that was skipped before a change of unit can be recorded in either unit.
  const baseDose = unit === undoneDose.unit ? undoneDose : dose;
  if (unit !== baseDose.unit) {
    throw new Error(`Dose ${dose.id} has unit "${baseDose.unit}"; the form sent "${unit}".`);
  }
  assertValid(amountSchema, amount);
  assertValid(siteSchema, site);

  const actualAt = resolveActualAt(dose.actualAt, takenAt, now);
  const { component } = getComponent(database, dose.componentId);
  const vials = listAssignableVials(database, component, { savedDose: dose, actualAt });
  const vialId = resolveVialId({ vials, savedDose: dose, actualAt, selectedVialId });
  const takenDose: Dose = {
    ...baseDose,
    state: 'taken',
    actualAt,
    amountTaken: amount,
    site,
    vialId,
  };
  // An extra dose has no plan of its own, so it sits where and as it was taken.
  return dose.origin === 'unplanned'
    ? { ...takenDose, scheduledAt: takenAt, plannedAmount: amount }
    : takenDose;
}

function applyOutcome(context: WriteContext, dose: DoseDetail, outcome: DoseOutcome): Dose {
  if (outcome.state !== dose.state && (hasFixedState(dose) || outcome.state === 'rescheduled')) {
    throw new Error(
      `An edit cannot change dose ${dose.id} from "${dose.state}" to "${outcome.state}".`,
    );
  }

  switch (outcome.state) {
    case 'taken':
      return applyTakenValues(context, dose, outcome);
    case 'skipped':
      return { ...dose, ...PENDING_DOSE_FIELDS, state: 'skipped' };
    case 'pending':
      undoDose(context, dose.id);
      return getDose(context.database, dose.id);
    case 'rescheduled':
      return dose;
  }
}

interface DoseEdit {
  doseId: string;
  outcome: DoseOutcome;
  note: string | null;
}

/** Corrects what happened to one dose. The plan and the other doses do not change. */
export function editDose(context: WriteContext, { doseId, outcome, note }: DoseEdit): void {
  const { database, now } = context;
  assertValid(noteSchema, note);
  const savedDose = getDose(database, doseId);
  const dose = applyOutcome(context, savedDose, outcome);
  const isOrWasTaken = dose.state === 'taken' || savedDose.state === 'taken';
  const editedAt = isOrWasTaken ? now.timestamp : dose.editedAt;
  updateDoseRows(database, [{ ...dose, note, editedAt }]);
}

interface ExtraDoseInput extends TakenValues {
  componentId: string;
  note: string | null;
}

/** Records a dose that the plan does not have, and returns its id. */
export function logExtraDose(context: WriteContext, input: ExtraDoseInput): string {
  const { database, now } = context;
  const { componentId, takenAt, amount, unit, note, site = null, selectedVialId } = input;
  const actualAt = resolveActualAt(null, takenAt, now);
  const { component } = getComponent(database, componentId);
  const vials = listAssignableVials(database, component, { actualAt });
  const doseId = context.generateId();
  insertDose(context, {
    ...PENDING_DOSE_FIELDS,
    id: doseId,
    componentId,
    scheduledAt: takenAt,
    plannedAmount: amount,
    unit,
    origin: 'unplanned',
    state: 'taken',
    actualAt,
    amountTaken: amount,
    site,
    vialId: resolveVialId({ vials, actualAt, selectedVialId }),
    note,
    editedAt: null,
  });
  return doseId;
}

export function deleteExtraDose({ database }: WriteContext, doseId: string): void {
  const { origin } = getDose(database, doseId);
  if (origin !== 'unplanned') {
    throw new Error(`Dose ${doseId} has origin "${origin}"; expected "unplanned".`);
  }
  deleteDoseRows(database, [doseId]);
}
