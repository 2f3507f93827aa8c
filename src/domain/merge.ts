import { isSameRecipe, type BlendIngredient } from './blend';
import type { CheckIn } from './check-in';
import type { Dose } from './dose';
import { isJsonEqual } from './equality';
import { mergeCycle, type ComponentChanges } from './merge-cycle';
import { fillBlankFields } from './merge-dose-fields';
import { addSameDateDuplicates, pairIdenticalExtraDoses } from './merge-duplicates';
import { mergeCheckIns, mergeMetrics } from './merge-log';
import { listSavedCycles, type MergeContext } from './merge-sources';
import type { Photo } from './photo';
import { createTables, indexById, listNewRows, type Tables } from './tables';
import type { Vial } from './vial';

export interface MergeChanges {
  addedRows: Tables;
  /** Local doses that were not taken. A dose in `addedRows` replaces each. */
  removedDoses: Dose[];
  filledDoses: Dose[];
  filledCheckIns: CheckIn[];
  /** The changes to doses by component, with the conflicts that the preview names. */
  componentChanges: ComponentChanges[];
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

function mergeCycles(
  context: MergeContext,
): Pick<MergeChanges, 'componentChanges' | 'filledDoses'> {
  const { local, archive } = context;
  const extraPairs = pairIdenticalExtraDoses(context);
  const archiveDoses = listNewRows(
    archive.doses,
    extraPairs.map(({ archiveDose }) => archiveDose.original),
  );
  const filledExtraDoses = extraPairs.flatMap((pair) => {
    const filledDose = fillBlankFields(pair);
    return isJsonEqual(filledDose, pair.localDose) ? [] : filledDose.original;
  });

  const localCyclesById = indexById(listSavedCycles(local));
  const changes = listSavedCycles({ ...archive, doses: archiveDoses }).flatMap((archiveCycle) =>
    mergeCycle(archiveCycle, localCyclesById.get(archiveCycle.id), context),
  );
  const localOnlyDoses = listNewRows(local.doses, [
    ...changes.flatMap(({ keptDoses }) => keptDoses),
    ...extraPairs.map(({ localDose }) => localDose.original),
  ]);
  return {
    componentChanges: addSameDateDuplicates(changes, { ...local, doses: localOnlyDoses }),
    filledDoses: [...changes.flatMap(({ filledDoses }) => filledDoses), ...filledExtraDoses],
  };
}

/** Returns what Merge changes. Applying the result and calling this again yields no change. */
export function computeMergeChanges(context: MergeContext): MergeChanges {
  const { local, archive } = context;
  const { componentChanges, filledDoses } = mergeCycles(context);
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
    filledDoses,
    filledCheckIns,
    componentChanges,
  };
}

/** Returns `local` after the additions and removals of `changes`. No blank is filled. */
export function buildMergedTables(local: Tables, changes: MergeChanges): Tables {
  const keptRows = { ...local, doses: listNewRows(local.doses, changes.removedDoses) };
  return createTables((tableName) => [...keptRows[tableName], ...changes.addedRows[tableName]]);
}
