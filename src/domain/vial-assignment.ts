import type { Quantity } from './amount';
import { getDatePart, type Timestamp } from './dates';
import type { Dose } from './dose';
import { sortLatestFirst, type NamedVial, type Vial } from './vial';
import { isOverdrawn } from './vial-supply';

export interface TakenDose extends Quantity {
  id: string;
  actualAt: Timestamp;
  vialId: string | null;
}

/**
 * After westward travel, `actualAt` can be dated before `mixedDate` although it is later. A vial
 * that was already mixed when it was added is therefore also compared by instant.
 */
export function wasMixedBy(vial: Vial, actualAt: Timestamp): boolean {
  if (vial.mixedDate <= getDatePart(actualAt)) {
    return true;
  }
  const wasMixedAtCreation = vial.mixedDate <= getDatePart(vial.createdAt);
  return wasMixedAtCreation && Date.parse(vial.createdAt) <= Date.parse(actualAt);
}

/**
 * Returns which of one item's `vials` was open at `actualAt`. A vial counts as open from its
 * `mixedDate`, except that on that date the previous vial applies until it was replaced.
 */
export function findVialIdAt(vials: Vial[], actualAt: Timestamp): string | null {
  const instant = Date.parse(actualAt);
  const candidates = sortLatestFirst(
    vials.filter(
      (vial) =>
        wasMixedBy(vial, actualAt) &&
        (vial.closedAt === null || instant < Date.parse(vial.closedAt)),
    ),
  );
  const startedVial = candidates.find(
    (vial) => vial.mixedDate < getDatePart(actualAt) || Date.parse(vial.createdAt) <= instant,
  );
  return (startedVial ?? candidates.at(-1))?.id ?? null;
}

export interface VialAssignment {
  /** The vials of the dose's item, and the one that it has. */
  vials: Vial[];
  /** The dose before the edit; absent for a new one. */
  savedDose?: Pick<Dose, 'actualAt' | 'vialId'>;
  actualAt: Timestamp;
  /** The user's choice, where null is "no vial". Absent if the user made none. */
  selectedVialId?: string | null;
}

/**
 * Returns the vial of a dose that a form saves as taken. A taken dose keeps its vial until a new
 * date moves it into another vial's period. No dose gets a vial that was mixed after it.
 */
export function resolveVialId(assignment: VialAssignment): string | null {
  const { vials, savedDose, actualAt, selectedVialId } = assignment;

  function isAllowed(vialId: string | null): boolean {
    return (
      vialId === null || vials.some((vial) => vial.id === vialId && wasMixedBy(vial, actualAt))
    );
  }

  if (selectedVialId !== undefined && isAllowed(selectedVialId)) {
    return selectedVialId;
  }
  const openVialId = findVialIdAt(vials, actualAt);
  if (!savedDose || savedDose.actualAt === null || !isAllowed(savedDose.vialId)) {
    return openVialId;
  }
  const hasSameDate = getDatePart(savedDose.actualAt) === getDatePart(actualAt);
  const hasSamePeriod = findVialIdAt(vials, savedDose.actualAt) === openVialId;
  return hasSameDate || hasSamePeriod ? savedDose.vialId : openVialId;
}

/** Returns those of the vial's `doses`, which are in time order, that it no longer held in full. */
export function listOverdrawnDoses(vial: NamedVial, doses: TakenDose[]): TakenDose[] {
  const firstIndex = doses.findIndex((_, index) =>
    isOverdrawn({ ...vial, takenQuantities: doses.slice(0, index + 1) }),
  );
  return firstIndex === -1 ? [] : doses.slice(firstIndex);
}
