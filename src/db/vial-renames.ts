import { inArray } from 'drizzle-orm';

import type { ComponentEdit } from '@/domain/component-edit';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { getItemKey, type Item, type NamedItem } from '@/domain/item';

import type { Database, WriteContext } from './database';
import { vials } from './schema/vials';
import { listPlannedDoses } from './vial-doses';
import { listItemVials, listOpenItemVials } from './vial-queries';
import { closeVials } from './vial-writes';

/** A component whose new custom name makes it another item. */
interface Rename {
  previousItem: NamedItem;
  item: Item;
  hasTakenDose: boolean;
}

interface RenameContext {
  database: Database;
  edits: ComponentEdit[];
  today: LocalDate;
}

/** What happens to the vials of `previousItem`. */
interface VialUpdate extends Pick<Rename, 'previousItem' | 'item'> {
  action: 'rename' | 'close';
  vialIds: string[];
}

function hasOpenVial(database: Database, item: Item): boolean {
  return listOpenItemVials(database, item).length > 0;
}

function listRenames(edits: ComponentEdit[]): Rename[] {
  const renames: Rename[] = [];
  for (const { previousComponent: previousItem, component: item, previousDoses } of edits) {
    if (!previousItem || previousItem.customName === null || item.customName === null) {
      continue;
    }
    if (getItemKey(previousItem) !== getItemKey(item)) {
      const hasTakenDose = previousDoses.some(({ state }) => state === 'taken');
      renames.push({ previousItem, item, hasTakenDose });
    }
  }
  return renames;
}

/** Whether `item` has a pending dose from `today` on once `edits` are applied. */
function remainsPlanned(item: Item, { database, edits, today }: RenameContext): boolean {
  const editedIds = edits.map(({ component }) => component.id);
  const editedDoses = edits
    .filter(({ component }) => getItemKey(component) === getItemKey(item))
    .flatMap(({ keptDoses, addedDoses }) => [
      ...keptDoses.filter(({ state }) => state === 'pending'),
      ...addedDoses,
    ]);
  return (
    editedDoses.some((dose) => getDoseDate(dose) >= today) ||
    listPlannedDoses(database, item, today).some(
      ({ componentId }) => !editedIds.includes(componentId),
    )
  );
}

/** All `renames` have the same `previousItem`. Returns undefined if its vials stay as they are. */
function findVialUpdate(renames: Rename[], context: RenameContext): VialUpdate | undefined {
  const [firstRename] = renames;
  if (!firstRename) {
    return undefined;
  }
  const { previousItem, item } = firstRename;
  // Before the first dose, a new name can be another substance instead of a correction.
  const isCorrection = renames.some(({ hasTakenDose }) => hasTakenDose);
  const isPreviousNamePlanned = remainsPlanned(previousItem, context);
  if (isPreviousNamePlanned && !isCorrection) {
    return undefined;
  }

  const hasOneNewName = renames.every((rename) => getItemKey(rename.item) === getItemKey(item));
  const canRename =
    isCorrection && hasOneNewName && !isPreviousNamePlanned && !hasOpenVial(context.database, item);
  const vialIds = listItemVials(context.database, previousItem).map(({ id }) => id);
  return { action: canRename ? 'rename' : 'close', previousItem, item, vialIds };
}

/** Gives the same result before and after `context.edits` are applied. */
function listVialUpdates(context: RenameContext): VialUpdate[] {
  const renamesByItemKey = groupByKey(listRenames(context.edits), ({ previousItem }) =>
    getItemKey(previousItem),
  );
  const updates = [...renamesByItemKey.values()].flatMap(
    (renames) => findVialUpdate(renames, context) ?? [],
  );

  // An item has at most one open vial, also where two names are corrected to the same one.
  const openItemKeys = new Set<string>();
  for (const update of updates) {
    if (update.action === 'rename' && hasOpenVial(context.database, update.previousItem)) {
      const itemKey = getItemKey(update.item);
      update.action = openItemKeys.has(itemKey) ? 'close' : 'rename';
      openItemKeys.add(itemKey);
    }
  }
  return updates;
}

/** Returns the name of each item whose open vial `edits` would close. */
export function listClosingVialNames(
  database: Database,
  edits: ComponentEdit[],
  today: LocalDate,
): string[] {
  return listVialUpdates({ database, edits, today })
    .filter(({ action, previousItem }) => action === 'close' && hasOpenVial(database, previousItem))
    .map(({ previousItem }) => previousItem.itemName);
}

/**
 * Vials take the corrected custom name of their components. Where it is uncertain which doses an
 * open vial now supplies, it is closed, or it would read too full.
 */
export function applyRenamesToVials(context: WriteContext, edits: ComponentEdit[]): void {
  const { database, now } = context;
  for (const { action, item, vialIds } of listVialUpdates({ database, edits, today: now.date })) {
    if (action === 'rename') {
      const { customName } = item;
      database.update(vials).set({ customName }).where(inArray(vials.id, vialIds)).run();
    } else {
      closeVials(context, vialIds);
    }
  }
}
