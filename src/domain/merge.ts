import { isSameRecipe, type BlendIngredient } from './blend';
import type { CheckIn } from './check-in';
import type { LocalDate } from './dates';
import type { Dose } from './dose';
import type { NamedItem } from './item';
import { mergeCycle } from './merge-cycle';
import { mergeCheckIns, mergeMetrics } from './merge-log';
import { listSavedCycles, type MergeContext } from './merge-sources';
import type { Photo } from './photo';
import { indexById, listNewRows, type Tables } from './tables';
import type { Vial } from './vial';

interface ConflictingItem extends NamedItem {
  possibleDuplicateDates: LocalDate[];
}

export interface MergeChanges {
  addedRows: Tables;
  /** Local doses that were not taken or skipped. A dose in `addedRows` replaces each. */
  removedDoses: Dose[];
  filledCheckIns: CheckIn[];
  /** The items that the archive plans differently. Their local plans stay. */
  conflictingItems: ConflictingItem[];
}

/** Saving a blend gives its ingredients new ids, so they are added only with their blend. */
function mergeBlends({
  local,
  archive,
}: MergeContext): Pick<Tables, 'blends' | 'blendIngredients'> {
  const blends = listNewRows(archive.blends, local.blends);
  const blendsById = indexById(blends);
  const blendIngredients = archive.blendIngredients.filter(({ blendId }) =>
    blendsById.has(blendId),
  );
  return { blends, blendIngredients };
}

function listRecipe(tables: Tables, vial: Vial): BlendIngredient[] {
  return tables.blendIngredients.filter(({ blendId }) => blendId === vial.blendId);
}

/** Closes a vial whose blend has another recipe here, because its conversions would be wrong. */
function listAddedVials({ local, archive, now }: MergeContext): Vial[] {
  return listNewRows(archive.vials, local.vials).map((vial) => {
    const localRecipe = listRecipe(local, vial);
    const hasOtherRecipe =
      localRecipe.length > 0 && !isSameRecipe(localRecipe, listRecipe(archive, vial));
    return hasOtherRecipe ? { ...vial, closedAt: vial.closedAt ?? now.timestamp } : vial;
  });
}

function listAddedPhotos({ local, archive }: MergeContext): Photo[] {
  const fileNames = new Set(local.photos.map(({ fileName }) => fileName));
  return listNewRows(archive.photos, local.photos).filter(
    ({ fileName }) => !fileNames.has(fileName),
  );
}

/** Returns what Merge changes. Applying the result and calling this again yields no change. */
export function computeMergeChanges(context: MergeContext): MergeChanges {
  const { local, archive } = context;
  const localCyclesById = indexById(listSavedCycles(local));
  const componentChanges = listSavedCycles(archive).flatMap((archiveCycle) =>
    mergeCycle(archiveCycle, localCyclesById.get(archiveCycle.id), context),
  );
  const { addedCheckIns, filledCheckIns } = mergeCheckIns(context);

  return {
    addedRows: {
      ...mergeBlends(context),
      ...mergeMetrics(context),
      cycles: listNewRows(archive.cycles, local.cycles),
      cycleComponents: componentChanges.flatMap(({ addedComponent }) => addedComponent ?? []),
      vials: listAddedVials(context),
      doses: componentChanges.flatMap(({ addedDoses }) => addedDoses),
      checkIns: addedCheckIns,
      sideEffects: listNewRows(archive.sideEffects, local.sideEffects),
      journalEntries: listNewRows(archive.journalEntries, local.journalEntries),
      photos: listAddedPhotos(context),
    },
    removedDoses: componentChanges.flatMap(({ removedDoses }) => removedDoses),
    filledCheckIns,
    conflictingItems: componentChanges.flatMap(
      ({ conflictingComponent, possibleDuplicateDates }) =>
        conflictingComponent ? { ...conflictingComponent, possibleDuplicateDates } : [],
    ),
  };
}
