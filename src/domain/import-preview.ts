import { getWallClockTime, type LocalDate, type LocalDateTime } from './dates';
import { getDoseDate, getDoseStatus, isUpcoming, type Dose } from './dose';
import { groupByKey } from './group-by';
import { findShortInterval, type ShortInterval } from './import-interval';
import { summarizeMerge, summarizeReplace, type ImportSummary } from './import-summary';
import { getItemKeyIgnoringRecipe, type NamedItem } from './item';
import { buildMergedTables, computeMergeChanges, type MergeChanges } from './merge';
import type { PlanConflict } from './merge-cycle';
import type { StateConflict } from './merge-doses';
import {
  createItemDoseLookup,
  listLocalOnlyDoses,
  listSavedCycles,
  type MergeContext,
} from './merge-sources';
import { computeReplaceLoss, type ReplaceLoss } from './replace-loss';
import { countTables, sumCounts, type TableCounts } from './table-counts';
import { indexById } from './tables';

/** The doses of one item that the two sides log differently, and that have one outcome. */
export interface DoseNotice {
  itemName: string;
  outcome: StateConflict['outcome'];
  dates: LocalDate[];
}

/** Tells the user about one item whose doses after Merge differ from those in the archive. */
export interface PlanNotice {
  itemKey: string;
  itemName: string;
  /** `conflict`: the local plan stays. `overlap`: a cycle from each side plans the same days. */
  kind: 'conflict' | 'overlap';
  conflicts: PlanConflict[];
  /** The dates, in order, on which one dose may end up recorded twice. */
  possibleDuplicateDates: LocalDate[];
  lastTakenAt?: LocalDateTime;
  nextDose?: Dose;
  /** Present if `nextDose` follows the last taken dose sooner than its plan spaces two doses. */
  shortInterval?: ShortInterval;
}

export interface ImportPreview {
  archiveCounts: TableCounts;
  hasLocalData: boolean;
  mergeSummary: ImportSummary;
  doseNotices: DoseNotice[];
  planNotices: PlanNotice[];
  replaceSummary: ImportSummary;
  replaceLoss: ReplaceLoss;
}

function listDoseNotices({ componentChanges }: MergeChanges): DoseNotice[] {
  const changesByItemName = groupByKey(componentChanges, ({ item }) => item.itemName);
  return [...changesByItemName].flatMap(([itemName, itemChanges]) => {
    const conflicts = itemChanges.flatMap(({ stateConflicts }) => stateConflicts);
    return [...groupByKey(conflicts, ({ outcome }) => outcome)].map(([outcome, group]) => ({
      itemName,
      outcome,
      dates: group.map(({ date }) => date),
    }));
  });
}

function getItemDateKey(item: NamedItem, dose: Dose): string {
  return `${getDoseDate(dose)} ${getItemKeyIgnoringRecipe(item)}`;
}

/** Returns the items that gain an upcoming dose on a date that only the local data plans. */
function listOverlappingItems(context: MergeContext, changes: MergeChanges): NamedItem[] {
  const { local, archive, now } = context;
  const archiveCycles = listSavedCycles(archive);
  const archiveCyclesById = indexById(archiveCycles);
  const localKeys = new Set<string>();
  for (const { id, components } of listSavedCycles(local)) {
    for (const saved of components) {
      for (const dose of listLocalOnlyDoses(saved, archiveCyclesById.get(id))) {
        localKeys.add(getItemDateKey(saved.component, dose));
      }
    }
  }

  const addedDosesById = indexById(changes.addedRows.doses);
  return archiveCycles
    .flatMap(({ components }) => components)
    .filter(({ component, doses }) =>
      doses
        .filter((dose) => addedDosesById.has(dose.id) && isUpcoming(dose, now))
        .some((dose) => localKeys.has(getItemDateKey(component, dose))),
    )
    .map(({ component }) => component);
}

function listPlanNotices(context: MergeContext, changes: MergeChanges): PlanNotice[] {
  const overlappingItems = listOverlappingItems(context, changes);
  const overlappingKeys = new Set(overlappingItems.map(getItemKeyIgnoringRecipe));
  const conflictingChanges = changes.componentChanges.filter(
    ({ planConflict, possibleDuplicateDates }) =>
      planConflict !== undefined || possibleDuplicateDates.length > 0,
  );
  const items = [...overlappingItems, ...conflictingChanges.map(({ item }) => item)];
  const namesByItemKey = new Map(
    items.map((item) => [getItemKeyIgnoringRecipe(item), item.itemName]),
  );
  const merged = buildMergedTables(context.local, changes);
  const componentsById = indexById(merged.cycleComponents);
  const listItemDoses = createItemDoseLookup(merged, getItemKeyIgnoringRecipe);

  return [...namesByItemKey].map(([itemKey, itemName]) => {
    const itemChanges = conflictingChanges.filter(
      ({ item }) => getItemKeyIgnoringRecipe(item) === itemKey,
    );
    const duplicateDates = itemChanges.flatMap(
      ({ possibleDuplicateDates }) => possibleDuplicateDates,
    );
    const doses = listItemDoses(itemKey);
    const takenTimes = doses.flatMap(({ actualAt }) => actualAt ?? []).map(getWallClockTime);
    const nextDose = doses.find((dose) => getDoseStatus(dose, context.now) === 'planned');
    const nextPlan = nextDose && componentsById.get(nextDose.componentId);
    const kind = overlappingKeys.has(itemKey) ? 'overlap' : 'conflict';
    return {
      itemKey,
      itemName,
      kind,
      conflicts: itemChanges.flatMap(({ planConflict }) => planConflict ?? []),
      possibleDuplicateDates: [...new Set(duplicateDates)].sort(),
      lastTakenAt: takenTimes.sort().at(-1),
      nextDose,
      shortInterval: nextPlan && findShortInterval(nextDose, nextPlan, doses),
    };
  });
}

export function createImportPreview(context: MergeContext): ImportPreview {
  const { local, archive } = context;
  const changes = computeMergeChanges(context);
  return {
    archiveCounts: countTables(archive),
    hasLocalData: sumCounts(countTables(local)) > 0,
    mergeSummary: summarizeMerge(context, changes),
    doseNotices: listDoseNotices(changes),
    planNotices: listPlanNotices(context, changes),
    replaceSummary: summarizeReplace(context),
    replaceLoss: computeReplaceLoss(local, archive),
  };
}
