import type { LocalDate } from './dates';
import { getDoseDate } from './dose';
import { groupByKey } from './group-by';
import { getItemKey, getItemName } from './item';
import { createItemDoseLookup } from './merge-sources';
import type { Tables } from './tables';
import { listVialIngredients, sortLatestFirst, type NamedVial, type Vial } from './vial';
import { getConcentrationRatio } from './vial-conversion';
import { listNextDoses, type PlannedDose } from './vial-supply';

/** An item whose open vial after an import has another concentration than its vial before. */
export interface ConcentrationChange {
  previous: NamedVial;
  next: NamedVial;
  nextDoses: PlannedDose[];
}

function buildNamedVial(tables: Tables, vial: Vial): NamedVial {
  const blend = tables.blends.find(({ id }) => id === vial.blendId);
  const recipe = tables.blendIngredients.filter(({ blendId }) => blendId === vial.blendId);
  const itemName = getItemName(vial, blend?.name);
  return { ...vial, itemName, ingredients: listVialIngredients(vial, recipe) };
}

/** Returns, by item key, each item's latest open vial, or else its latest closed one. */
function indexCurrentVials(tables: Tables): Map<string, NamedVial> {
  const currentVials = new Map<string, NamedVial>();
  for (const [itemKey, vials] of groupByKey(sortLatestFirst(tables.vials), getItemKey)) {
    const vial = vials.find(({ closedAt }) => closedAt === null) ?? vials[0];
    if (vial) {
      currentVials.set(itemKey, buildNamedVial(tables, vial));
    }
  }
  return currentVials;
}

/** `imported` holds the rows as the import leaves them, before it closes superseded vials. */
export function listConcentrationChanges(
  local: Tables,
  imported: Tables,
  today: LocalDate,
): ConcentrationChange[] {
  const localVials = indexCurrentVials(local);
  const listItemDoses = createItemDoseLookup(imported, getItemKey);
  return [...indexCurrentVials(imported)].flatMap(([itemKey, next]) => {
    const previous = localVials.get(itemKey);
    if (!previous || next.closedAt !== null || getConcentrationRatio(previous, next) === 1) {
      return [];
    }
    const plannedDoses = listItemDoses(itemKey)
      .filter((dose) => dose.state === 'pending' && getDoseDate(dose) >= today)
      .map((dose) => ({ ...dose, amount: dose.plannedAmount }));
    return { previous, next, nextDoses: listNextDoses(plannedDoses) };
  });
}
