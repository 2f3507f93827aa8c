import { getWallClockTime, type LocalDate, type LocalDateTime } from './dates';
import { getDoseDate, getDoseStatus, isUpcoming, type Dose } from './dose';
import { getItemKey, type Item, type NamedItem } from './item';
import { computeMergeChanges, type MergeChanges } from './merge';
import { listLocalOnlyDoses, listSavedCycles, type MergeContext } from './merge-sources';
import { countTables, countUnmatchedRecords, sumCounts, type TableCounts } from './table-counts';
import { indexById, listNewRows, type Tables } from './tables';

export interface ImportSummary {
  addedCounts: TableCounts;
  /** Local doses that the archive marks as taken or skipped. */
  updatedDoseCount: number;
  filledCheckInCount: number;
  /** Local records that stay as they are. */
  keptCount: number;
}

/** Tells the user about one item whose doses after Merge differ from those in the archive. */
export interface PlanNotice {
  itemKey: string;
  itemName: string;
  /** `conflict`: the local plan stays. `overlap`: a cycle from each side plans the same days. */
  kind: 'conflict' | 'overlap';
  /** The dates, in order, on which one dose may end up recorded twice. */
  possibleDuplicateDates: LocalDate[];
  lastTakenAt?: LocalDateTime;
  nextDose?: Dose;
}

export interface ImportPreview {
  archiveCounts: TableCounts;
  hasLocalData: boolean;
  mergeSummary: ImportSummary;
  planNotices: PlanNotice[];
  /** What Replace would delete and not restore. */
  lostCounts: TableCounts;
}

export function summarizeMerge(local: Tables, changes: MergeChanges): ImportSummary {
  const counts = countTables(changes.addedRows);
  const updatedDoseCount = changes.removedDoses.filter(({ origin }) => origin === 'plan').length;
  const filledCheckInCount = changes.filledCheckIns.length;
  return {
    addedCounts: { ...counts, doseCount: counts.doseCount - updatedDoseCount },
    updatedDoseCount,
    filledCheckInCount,
    keptCount: sumCounts(countTables(local)) - updatedDoseCount - filledCheckInCount,
  };
}

export function summarizeReplace(archive: Tables): ImportSummary {
  const addedCounts = countTables(archive);
  return { addedCounts, updatedDoseCount: 0, filledCheckInCount: 0, keptCount: 0 };
}

function getItemDateKey(item: Item, dose: Dose): string {
  return `${getDoseDate(dose)} ${getItemKey(item)}`;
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

/** Returns the doses of the item, in every cycle, as Merge would leave them. */
function listMergedDoses(itemKey: string, local: Tables, changes: MergeChanges): Dose[] {
  const components = [...local.cycleComponents, ...changes.addedRows.cycleComponents];
  const componentsById = indexById(components.filter((item) => getItemKey(item) === itemKey));
  const hasItem = ({ componentId }: Dose): boolean => componentsById.has(componentId);
  const keptDoses = listNewRows(local.doses.filter(hasItem), changes.removedDoses);
  return [...keptDoses, ...changes.addedRows.doses.filter(hasItem)];
}

function listPossibleDuplicateDates(itemKey: string, changes: MergeChanges): LocalDate[] {
  const dates = changes.conflictingItems
    .filter((item) => getItemKey(item) === itemKey)
    .flatMap(({ possibleDuplicateDates }) => possibleDuplicateDates);
  return [...new Set(dates)].sort();
}

function listPlanNotices(context: MergeContext, changes: MergeChanges): PlanNotice[] {
  const overlappingItems = listOverlappingItems(context, changes);
  const overlappingKeys = new Set(overlappingItems.map(getItemKey));
  const items = [...overlappingItems, ...changes.conflictingItems];
  const namesByItemKey = new Map(items.map((item) => [getItemKey(item), item.itemName]));

  return [...namesByItemKey].map(([itemKey, itemName]) => {
    const doses = listMergedDoses(itemKey, context.local, changes);
    const takenTimes = doses.flatMap(({ actualAt }) => actualAt ?? []).map(getWallClockTime);
    const [nextDose] = doses
      .filter((dose) => getDoseStatus(dose, context.now) === 'planned')
      .sort((first, second) => (first.scheduledAt < second.scheduledAt ? -1 : 1));
    const kind = overlappingKeys.has(itemKey) ? 'overlap' : 'conflict';
    return {
      itemKey,
      itemName,
      kind,
      possibleDuplicateDates: listPossibleDuplicateDates(itemKey, changes),
      lastTakenAt: takenTimes.sort().at(-1),
      nextDose,
    };
  });
}

export function createImportPreview(context: MergeContext): ImportPreview {
  const { local, archive } = context;
  const changes = computeMergeChanges(context);
  return {
    archiveCounts: countTables(archive),
    hasLocalData: sumCounts(countTables(local)) > 0,
    mergeSummary: summarizeMerge(local, changes),
    planNotices: listPlanNotices(context, changes),
    lostCounts: countUnmatchedRecords(local, archive),
  };
}
