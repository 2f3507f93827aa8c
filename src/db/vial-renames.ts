import { inArray } from 'drizzle-orm';

import type { ComponentEdit } from '@/domain/component-edit';
import { groupByKey } from '@/domain/group-by';
import { getItemKey, type Item } from '@/domain/item';

import type { WriteContext } from './database';
import { vials } from './schema/vials';
import { listPlannedDoses } from './vial-doses';
import { listItemVials } from './vial-queries';
import { closeVials } from './vial-writes';

/** A component whose new custom name makes it another item. */
interface Rename {
  previousItem: Item;
  item: Item;
  hasTakenDose: boolean;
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

/** All `renames` have the same `previousItem`. */
function updateItemVials(context: WriteContext, renames: Rename[]): void {
  const { database, now } = context;
  const [firstRename] = renames;
  if (!firstRename) {
    return;
  }
  const { previousItem, item } = firstRename;
  // Before the first dose, a new name can be another substance instead of a correction.
  const isCorrection = renames.some(({ hasTakenDose }) => hasTakenDose);
  const isPreviousNamePlanned = listPlannedDoses(database, previousItem, now.date).length > 0;
  if (isPreviousNamePlanned && !isCorrection) {
    return;
  }

  const hasOneNewName = renames.every((rename) => getItemKey(rename.item) === getItemKey(item));
  const hasOwnOpenVial = listItemVials(database, item).some(({ closedAt }) => closedAt === null);
  const vialIds = listItemVials(database, previousItem).map(({ id }) => id);
  if (isCorrection && hasOneNewName && !isPreviousNamePlanned && !hasOwnOpenVial) {
    const { customName } = item;
    database.update(vials).set({ customName }).where(inArray(vials.id, vialIds)).run();
  } else {
    closeVials(context, vialIds);
  }
}

/**
 * Runs after `edits` are applied. Vials take the corrected custom name of their components. Where
 * it is uncertain which doses an open vial now supplies, it is closed, or it would read too full.
 */
export function applyRenamesToVials(context: WriteContext, edits: ComponentEdit[]): void {
  const renamesByItemKey = groupByKey(listRenames(edits), ({ previousItem }) =>
    getItemKey(previousItem),
  );
  for (const renames of renamesByItemKey.values()) {
    updateItemVials(context, renames);
  }
}
