import type { NamedComponent } from './component';
import type { SavedComponent } from './component-edit';
import type { Cycle } from './cycle';
import type { Timestamp } from './dates';
import { getDoseDate, type Dose } from './dose';
import { groupByKey } from './group-by';
import { getItemName, type NamedItem } from './item';
import type { Tables } from './tables';
import type { Now } from './time';

export interface MergeContext {
  local: Tables;
  archive: Tables;
  exportedAt: Timestamp;
  now: Now;
  generateId: () => string;
}

export interface SavedCycle extends Cycle {
  components: SavedComponent[];
}

function listNamedComponents(tables: Tables): NamedComponent[] {
  const blendNames = new Map<string | null, string>(
    tables.blends.map(({ id, name }) => [id, name]),
  );
  return tables.cycleComponents.map((row) => ({
    ...row,
    itemName: getItemName(row, blendNames.get(row.blendId)),
  }));
}

export function listSavedCycles(tables: Tables): SavedCycle[] {
  const componentsByCycleId = groupByKey(listNamedComponents(tables), ({ cycleId }) => cycleId);
  const dosesByComponentId = groupByKey(tables.doses, ({ componentId }) => componentId);

  return tables.cycles.map((cycle) => {
    const components = (componentsByCycleId.get(cycle.id) ?? []).map((component) => ({
      startDate: cycle.startDate,
      component,
      doses: dosesByComponentId.get(component.id) ?? [],
    }));
    return { ...cycle, components };
  });
}

/** Returns a function that lists an item's doses in every cycle, in time order. */
export function createItemDoseLookup(
  tables: Tables,
  getKey: (item: NamedItem) => string,
): (itemKey: string) => Dose[] {
  const itemKeys = new Map(listNamedComponents(tables).map((row) => [row.id, getKey(row)]));
  const dosesByItemKey = groupByKey(tables.doses, ({ componentId }) => itemKeys.get(componentId));
  return (itemKey) => {
    const doses = dosesByItemKey.get(itemKey) ?? [];
    return doses.sort((first, second) => (first.scheduledAt < second.scheduledAt ? -1 : 1));
  };
}

export function findCounterpart(
  { component }: SavedComponent,
  otherCycle: SavedCycle | undefined,
): SavedComponent | undefined {
  return otherCycle?.components.find((other) => other.component.id === component.id);
}

export function listPlanDoses(saved: SavedComponent | undefined): Dose[] {
  return saved?.doses.filter(({ origin }) => origin === 'plan') ?? [];
}

/** Returns the `plan` doses of `local` on the dates that the archive does not plan for it. */
export function listLocalOnlyDoses(
  local: SavedComponent,
  archiveCycle: SavedCycle | undefined,
): Dose[] {
  const archiveDates = new Set(
    listPlanDoses(findCounterpart(local, archiveCycle)).map(getDoseDate),
  );
  return listPlanDoses(local).filter((dose) => !archiveDates.has(getDoseDate(dose)));
}
