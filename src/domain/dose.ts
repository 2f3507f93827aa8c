import Joi from 'joi';

import { amountSchema, unitSchema, type Quantity, type Unit } from './amount';
import { getDatePart, type LocalDate, type LocalDateTime, type Timestamp } from './dates';
import {
  createConditionalSchema,
  createRecordSchema,
  idSchema,
  localDateTimeSchema,
  noteSchema,
  timestampSchema,
} from './field-schemas';
import type { FrequencyPattern, Plan } from './schedule';
import { siteSchema, type Site } from './site';
import { hasPassed, type Now } from './time';
import type { VialDetail } from './vial';

export const DOSE_STATES = ['pending', 'taken', 'skipped', 'rescheduled'] as const;
export type DoseState = (typeof DOSE_STATES)[number];

/** `reschedule` marks a moved dose: the new one that rescheduling creates. */
export const DOSE_ORIGINS = ['plan', 'reschedule', 'unplanned'] as const;
type DoseOrigin = (typeof DOSE_ORIGINS)[number];

/** How a dose is drawn. A pending dose is `planned` until its due period ends. */
export const DOSE_STATUSES = ['taken', 'planned', 'missed', 'skipped', 'rescheduled'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export const DUE_PERIOD_MINUTES = 60;
const COUNTDOWN_MINUTES = 59;

export interface Dose {
  id: string;
  componentId: string;
  scheduledAt: LocalDateTime;
  plannedAmount: number;
  /** The unit of both `plannedAmount` and `amountTaken`. */
  unit: Unit;
  origin: DoseOrigin;
  state: DoseState;
  actualAt: Timestamp | null;
  amountTaken: number | null;
  /** Of a taken dose, and optional. */
  site: Site | null;
  /** Of a taken dose: the vial that it was drawn from, if any. */
  vialId: string | null;
  rescheduledToDoseId: string | null;
  note: string | null;
  /** The last edit or Undo before or after which the dose was taken. Merge detects corrections by it. */
  editedAt: Timestamp | null;
}

export type DoseTimeAndState = Pick<Dose, 'scheduledAt' | 'state'>;
export type DoseTimes = Pick<Dose, 'scheduledAt' | 'state' | 'actualAt'>;

/** A dose with what its row shows and its actions check. */
export interface DoseDetail extends Dose {
  itemKey: string;
  itemName: string;
  cycleId: string;
  componentStoppedAt: Timestamp | null;
  /** Of a rescheduled dose: the dose that it moved to. */
  movedDose: DoseTimeAndState | null;
  /** Of a moved dose: the dose that it came from. */
  originalDose: Pick<Dose, 'id' | 'scheduledAt'> | null;
  /** Of a pending dose: the component's last taken dose before it. */
  lastTakenDose: Pick<Dose, 'amountTaken' | 'unit'> | null;
  /** The days and times of the component's plan. */
  schedule: FrequencyPattern & Pick<Plan, 'timesOfDay'>;
}

export interface DoseWithVial extends DoseDetail {
  /** The vial that the dose's item has open now, which can differ from `vialId`. */
  openVial: VialDetail | null;
  /** Of a pending dose: when its item was last taken. */
  lastTakenAt: Timestamp | null;
  /** Of a pending dose: its item's latest dose that was taken on its date but planned for another. */
  otherDateDose: { scheduledAt: LocalDateTime; actualAt: Timestamp } | null;
}

export const doseSchema = createRecordSchema<Dose>({
  id: idSchema,
  componentId: idSchema,
  scheduledAt: localDateTimeSchema,
  plannedAmount: amountSchema,
  unit: unitSchema,
  origin: Joi.string().valid(...DOSE_ORIGINS),
  state: Joi.string().valid(...DOSE_STATES),
  actualAt: createConditionalSchema('state', 'taken', timestampSchema),
  amountTaken: createConditionalSchema('state', 'taken', amountSchema),
  site: createConditionalSchema('state', 'taken', siteSchema),
  vialId: createConditionalSchema('state', 'taken', idSchema.allow(null)),
  rescheduledToDoseId: createConditionalSchema('state', 'rescheduled', idSchema),
  note: noteSchema,
  editedAt: timestampSchema.allow(null),
});

/** The values of the fields that only a recorded dose fills. */
export const PENDING_DOSE_FIELDS = {
  state: 'pending',
  actualAt: null,
  amountTaken: null,
  site: null,
  vialId: null,
  rescheduledToDoseId: null,
} satisfies Partial<Dose>;

export function isRecorded(dose: DoseTimeAndState): boolean {
  return dose.state !== 'pending';
}

export function isUpcoming(dose: DoseTimeAndState, now: Now): boolean {
  return dose.state === 'pending' && !hasPassed(dose.scheduledAt, now);
}

/** Whether a pending dose is within the hour before its time, due, or missed. */
export function isDueSoon(dose: DoseTimeAndState, now: Now): boolean {
  return dose.state === 'pending' && !isEarly(dose, now);
}

/** Whether `now` is at least an hour before the time of `dose`. */
export function isEarly(dose: DoseTimeAndState, now: Now): boolean {
  return !hasPassed(dose.scheduledAt, now, -COUNTDOWN_MINUTES);
}

export function getDoseDate(dose: Pick<Dose, 'scheduledAt'>): LocalDate {
  return getDatePart(dose.scheduledAt);
}

/** Returns the date that the plan gave `dose`, which for a moved dose is that of its original. */
export function getOriginalDate(dose: DoseDetail): LocalDate {
  return getDoseDate(dose.originalDose ?? dose);
}

/** Separates the doses that are planned for `date` from the others, keeping their order. */
export function partitionDosesByDate<Row extends Dose>(
  doses: Row[],
  date: LocalDate,
): { plannedDoses: Row[]; otherDateDoses: Row[] } {
  return {
    plannedDoses: doses.filter((dose) => getDoseDate(dose) === date),
    otherDateDoses: doses.filter((dose) => getDoseDate(dose) !== date),
  };
}

export function joinNotes(originalNote: string | null, movedNote: string | null): string | null {
  if (originalNote === null || movedNote === null) {
    return originalNote ?? movedNote;
  }
  return `${originalNote}\n${movedNote}`;
}

/** Returns the amount taken, or else the amount planned. */
export function getDoseQuantity(dose: Dose): Quantity {
  return { amount: dose.amountTaken ?? dose.plannedAmount, unit: dose.unit };
}

export function getDoseStatus(dose: DoseTimeAndState, now: Now): DoseStatus {
  if (dose.state !== 'pending') {
    return dose.state;
  }
  return hasPassed(dose.scheduledAt, now, DUE_PERIOD_MINUTES) ? 'missed' : 'planned';
}
