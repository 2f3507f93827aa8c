import { and, asc, desc, eq, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import {
  componentSchema,
  MAX_DURATION_DAYS,
  type CycleComponent,
  type NamedComponent,
} from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import { addDays, type LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';
import { getItemKey, getItemName } from '@/domain/item';

import type { Database } from './database';
import { listComponentDoses } from './dose-rows';
import { NO_LIMIT } from './paging';
import { prepareOnce, type SelectBuilder } from './prepared-query';
import { bindRow, encodeRow } from './row-placeholders';
import { blends } from './schema/blends';
import { cycleComponents, cycles } from './schema/cycles';

const RECENT_COMPONENT_COUNT = 12;
/** The largest offset plus the longest duration. */
const MAX_CYCLE_DAYS = 2 * MAX_DURATION_DAYS;

/** A component's last day, in a query that joins its cycle. */
export const componentEndDate = sql<LocalDate>`date(${cycles.startDate},
  (${cycleComponents.startOffsetDays} + ${cycleComponents.durationDays} - 1) || ' days')`;

export interface ComponentInCycle {
  /** The cycle's start date. */
  startDate: LocalDate;
  cycleName: string;
  component: NamedComponent;
}

interface ComponentRow extends Omit<ComponentInCycle, 'component'> {
  component: CycleComponent;
  blendName: string | null;
}

/** Selects the components of the newest cycle first. */
function selectComponents(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): SelectBuilder<ComponentRow> {
  return database
    .select({
      component: cycleComponents,
      startDate: cycles.startDate,
      cycleName: cycles.name,
      blendName: blends.name,
    })
    .from(cycles)
    .innerJoin(cycleComponents, eq(cycleComponents.cycleId, cycles.id))
    .leftJoin(blends, eq(blends.id, cycleComponents.blendId))
    .where(condition)
    .orderBy(desc(cycles.startDate), asc(cycleComponents.sortIndex))
    .limit(limit);
}

function buildComponentInCycle(row: ComponentRow): ComponentInCycle {
  const { component, startDate, cycleName, blendName } = row;
  return {
    startDate,
    cycleName,
    component: { ...component, itemName: getItemName(component, blendName) },
  };
}

const getCycleComponentsQuery = prepareOnce((database) =>
  selectComponents(database, eq(cycles.id, sql.placeholder('cycleId'))),
);

export function listCycleComponents(database: Database, cycleId: string): NamedComponent[] {
  const rows = getCycleComponentsQuery(database).all({ cycleId });
  return rows.map((row) => buildComponentInCycle(row).component);
}

const getComponentQuery = prepareOnce((database) =>
  selectComponents(database, eq(cycleComponents.id, sql.placeholder('componentId'))),
);

function findComponent(database: Database, componentId: string): ComponentInCycle | undefined {
  return getComponentQuery(database).all({ componentId }).map(buildComponentInCycle)[0];
}

export function getComponent(database: Database, componentId: string): ComponentInCycle {
  const component = findComponent(database, componentId);
  if (!component) {
    throw new Error(`Component ${componentId} does not exist.`);
  }
  return component;
}

export function findSavedComponent(
  database: Database,
  componentId: string,
): SavedComponent | undefined {
  const component = findComponent(database, componentId);
  return component && { ...component, doses: listComponentDoses(database, componentId) };
}

const getUnfinishedComponentsQuery = prepareOnce((database) => {
  const isUnfinished = and(
    isNull(cycleComponents.stoppedAt),
    gte(componentEndDate, sql.placeholder('date')),
    // The end date has no index, and this implied bound lets SQLite skip old cycles.
    gte(cycles.startDate, sql.placeholder('earliestStartDate')),
  );
  return selectComponents(database, isUnfinished);
});

/** Returns the components that are not stopped and whose last day is `date` or later. */
export function listUnfinishedComponents(database: Database, date: LocalDate): ComponentInCycle[] {
  const earliestStartDate = addDays(date, -MAX_CYCLE_DAYS);
  const rows = getUnfinishedComponentsQuery(database).all({ date, earliestStartDate });
  return rows.map(buildComponentInCycle);
}

/** Returns the latest component of each recently planned item, blends excluded. */
export function listRecentComponents(database: Database): NamedComponent[] {
  const recentCycleIds = database
    .select({ id: cycles.id })
    .from(cycles)
    .orderBy(desc(cycles.startDate))
    .limit(RECENT_COMPONENT_COUNT);
  const isRecent = and(inArray(cycles.id, recentCycleIds), isNull(blends.id));
  const rows = selectComponents(database, isRecent, RECENT_COMPONENT_COUNT).all();
  const componentsByItemKey = new Map<string, NamedComponent>();
  for (const { component } of rows.map(buildComponentInCycle)) {
    if (!componentsByItemKey.has(getItemKey(component))) {
      componentsByItemKey.set(getItemKey(component), component);
    }
  }
  return [...componentsByItemKey.values()];
}

const getComponentUpsertQuery = prepareOnce((database) => {
  const row = bindRow(cycleComponents);
  return database
    .insert(cycleComponents)
    .values(row)
    .onConflictDoUpdate({ target: cycleComponents.id, set: row });
});

export function upsertComponentRow(database: Database, component: NamedComponent): void {
  const { itemName: _itemName, ...row } = component;
  assertValid(componentSchema, row);
  getComponentUpsertQuery(database).run(encodeRow(cycleComponents, row));
}

export function deleteComponentRow(database: Database, componentId: string): void {
  database.delete(cycleComponents).where(eq(cycleComponents.id, componentId)).run();
}
