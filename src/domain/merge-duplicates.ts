import type { LocalDate } from './dates';
import { getDoseDate, type Dose } from './dose';
import { groupByKey } from './group-by';
import { getItemKey } from './item';
import type { ComponentChanges } from './merge-cycle';
import { getInjectionKey, getOutcomeDate, type DosePair } from './merge-dose-pairs';
import { listSavedCycles, type MergeContext, type SavedCycle } from './merge-sources';
import { indexById, listNewRows, type Tables } from './tables';

// These rules compare an item's doses across all of its components and cycles.

interface KeyedDose {
  itemKey: string;
  dose: Dose;
}

function listKeyedDoses(cycles: SavedCycle[]): KeyedDose[] {
  return cycles
    .flatMap(({ components }) => components)
    .flatMap(({ component, doses }) =>
      doses.map((dose) => ({ itemKey: getItemKey(component), dose })),
    );
}

function isExtraDose({ origin }: Dose): boolean {
  return origin === 'unplanned';
}

/** Returns the cycles of `tables`, with only the extra doses whose ids `otherTables` lacks. */
function listCyclesWithOwnExtraDoses(tables: Tables, otherTables: Tables): SavedCycle[] {
  const doses = listNewRows(tables.doses.filter(isExtraDose), otherTables.doses);
  return listSavedCycles({ ...tables, doses });
}

function getExtraDoseKey({ itemKey, dose }: KeyedDose): string {
  return `${getInjectionKey(dose, 'minute')} ${itemKey}`;
}

/**
 * Pairs the extra doses that have different ids, and the same item, time and amount. Those of a new
 * cycle stay unpaired, because it is added whole.
 */
export function pairIdenticalExtraDoses({ local, archive }: MergeContext): DosePair[] {
  const localCyclesById = indexById(local.cycles);
  const localDoses = listKeyedDoses(listCyclesWithOwnExtraDoses(local, archive));
  const unpairedDosesByKey = groupByKey(localDoses, getExtraDoseKey);
  const archiveCycles = listCyclesWithOwnExtraDoses(archive, local).filter(({ id }) =>
    localCyclesById.has(id),
  );

  const pairs: DosePair[] = [];
  for (const archived of listKeyedDoses(archiveCycles)) {
    const match = unpairedDosesByKey.get(getExtraDoseKey(archived))?.shift();
    if (match) {
      pairs.push({ localDose: { original: match.dose }, archiveDose: { original: archived.dose } });
    }
  }
  return pairs;
}

function getTakenDateKey({ itemKey, dose }: KeyedDose): string {
  return `${getOutcomeDate({ original: dose })} ${itemKey}`;
}

/** Whether two doses that were taken on one date were planned for one date too. */
function isPlannedTogether(first: Dose, second: Dose): boolean {
  return !isExtraDose(first) && !isExtraDose(second) && getDoseDate(first) === getDoseDate(second);
}

/**
 * Returns `componentChanges` with each date added to `possibleDuplicateDates` on which an added dose
 * and one of `localOnly.doses` were taken, unless the two were planned together.
 */
export function addSameDateDuplicates(
  componentChanges: ComponentChanges[],
  localOnly: Tables,
): ComponentChanges[] {
  const localDoses = listKeyedDoses(listSavedCycles(localOnly)).filter(
    ({ dose }) => dose.state === 'taken',
  );
  const localDosesByKey = groupByKey(localDoses, getTakenDateKey);

  function isPossibleDuplicate(added: KeyedDose): boolean {
    const sameDateDoses = localDosesByKey.get(getTakenDateKey(added)) ?? [];
    return sameDateDoses.some(({ dose }) => !isPlannedTogether(dose, added.dose));
  }

  function listDuplicateDates({ item, addedDoses }: ComponentChanges): LocalDate[] {
    const itemKey = getItemKey(item);
    return addedDoses
      .filter((dose) => dose.state === 'taken' && isPossibleDuplicate({ itemKey, dose }))
      .map((dose) => getOutcomeDate({ original: dose }));
  }

  return componentChanges.map((changes) => ({
    ...changes,
    possibleDuplicateDates: [...changes.possibleDuplicateDates, ...listDuplicateDates(changes)],
  }));
}
