import { and, asc, eq, isNull, ne, sql } from 'drizzle-orm';

import {
  blendIngredientSchema,
  blendSchema,
  ingredientListSchema,
  isSameRecipe,
  type Blend,
  type BlendIngredient,
  type BlendWithIngredients,
  type Ingredient,
} from '@/domain/blend';
import { assertValid } from '@/domain/field-schemas';
import { groupByKey } from '@/domain/group-by';

import type { Database, WriteContext } from './database';
import { isInJsonArray, prepareOnce } from './prepared-query';
import { blendIngredients, blends } from './schema/blends';
import { cycleComponents } from './schema/cycles';
import { doses } from './schema/doses';
import { vials } from './schema/vials';

const getIngredientsQuery = prepareOnce((database) =>
  database
    .select()
    .from(blendIngredients)
    .where(isInJsonArray(blendIngredients.blendId, sql.placeholder('blendIds')))
    .orderBy(asc(blendIngredients.sortIndex)),
);

export function listIngredientsByBlendId(
  database: Database,
  blendIds: string[],
): Map<string, BlendIngredient[]> {
  if (blendIds.length === 0) {
    return new Map();
  }
  const ingredientRows = getIngredientsQuery(database).all({ blendIds: JSON.stringify(blendIds) });
  return groupByKey(ingredientRows, ({ blendId }) => blendId);
}

function attachIngredients(database: Database, blendRows: Blend[]): BlendWithIngredients[] {
  const blendIds = blendRows.map(({ id }) => id);
  const ingredientsByBlendId = listIngredientsByBlendId(database, blendIds);
  return blendRows.map((blend) => ({
    ...blend,
    ingredients: ingredientsByBlendId.get(blend.id) ?? [],
  }));
}

const getBlendsQuery = prepareOnce((database) =>
  database
    .select()
    .from(blends)
    .where(isNull(blends.deletedAt))
    .orderBy(sql`${blends.name} collate nocase`),
);

export function listBlends(database: Database): BlendWithIngredients[] {
  return attachIngredients(database, getBlendsQuery(database).all());
}

export function findBlend(database: Database, blendId: string): BlendWithIngredients | undefined {
  const blendRows = database.select().from(blends).where(eq(blends.id, blendId)).all();
  return attachIngredients(database, blendRows)[0];
}

/** Whether a cycle or a vial refers to the blend. */
export function isBlendInUse(database: Database, blendId: string): boolean {
  const component = database
    .select({ id: cycleComponents.id })
    .from(cycleComponents)
    .where(eq(cycleComponents.blendId, blendId))
    .limit(1)
    .get();
  const vial = database
    .select({ id: vials.id })
    .from(vials)
    .where(eq(vials.blendId, blendId))
    .limit(1)
    .get();
  return component !== undefined || vial !== undefined;
}

/** Whether history depends on the blend's ingredients, so that they can no longer change. */
export function isRecipeFixed(database: Database, blendId: string): boolean {
  const recordedDose = database
    .select({ id: doses.id })
    .from(cycleComponents)
    .innerJoin(doses, eq(doses.componentId, cycleComponents.id))
    .where(and(eq(cycleComponents.blendId, blendId), ne(doses.state, 'pending')))
    .limit(1)
    .get();
  return recordedDose !== undefined;
}

/** Hides a blend that is in use, and deletes any other. */
export function deleteBlend({ database, now }: WriteContext, blendId: string): void {
  if (isBlendInUse(database, blendId)) {
    database.update(blends).set({ deletedAt: now.timestamp }).where(eq(blends.id, blendId)).run();
  } else {
    database.delete(blends).where(eq(blends.id, blendId)).run();
  }
}

function replaceIngredients(
  context: WriteContext,
  blendId: string,
  ingredients: Ingredient[],
): void {
  const { database, generateId } = context;
  assertValid(ingredientListSchema, ingredients);

  database.delete(blendIngredients).where(eq(blendIngredients.blendId, blendId)).run();
  for (const [sortIndex, { catalogId, customName, amount, unit }] of ingredients.entries()) {
    const row = { id: generateId(), blendId, sortIndex, catalogId, customName, amount, unit };
    assertValid(blendIngredientSchema, row);
    database.insert(blendIngredients).values(row).run();
  }
}

interface BlendInput {
  id: string;
  name: string;
  ingredients: Ingredient[];
}

/**
 * Creates or updates a blend, and returns its id. A new recipe for a blend that has recorded doses
 * is saved under a new id, so existing cycles keep the old one. Any new recipe closes the blend's
 * open vial, which could hold either recipe.
 */
export function saveBlend(context: WriteContext, input: BlendInput): string {
  const { database, now, generateId } = context;
  const savedBlend = findBlend(database, input.id);
  const hasNewRecipe = !savedBlend || !isSameRecipe(savedBlend.ingredients, input.ingredients);
  if (hasNewRecipe) {
    database
      .update(vials)
      .set({ closedAt: now.timestamp })
      .where(and(eq(vials.blendId, input.id), isNull(vials.closedAt)))
      .run();
  }
  if (hasNewRecipe && isRecipeFixed(database, input.id)) {
    deleteBlend(context, input.id);
    return saveBlend(context, { ...input, id: generateId() });
  }

  const blend = {
    id: input.id,
    name: input.name,
    createdAt: savedBlend?.createdAt ?? now.timestamp,
    updatedAt: now.timestamp,
    deletedAt: null,
  };
  assertValid(blendSchema, blend);
  database.insert(blends).values(blend).onConflictDoUpdate({ target: blends.id, set: blend }).run();
  replaceIngredients(context, blend.id, input.ingredients);
  return blend.id;
}
