import Joi from 'joi';

import { amountSchema, unitSchema, type Unit } from './amount';
import {
  createRecordSchema,
  idSchema,
  nameSchema,
  NULL_IS_ABSENT,
  timestampSchema,
} from './field-schemas';
import { getItemKey, getItemName, itemFieldSchemas } from './item';

export const MAX_INGREDIENT_COUNT = 20;

export interface Blend {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Set when the blend is hidden but a cycle still refers to it. */
  deletedAt: string | null;
}

/** What one vial of a blend holds of one substance. */
export interface Ingredient {
  catalogId: string | null;
  customName: string | null;
  amount: number;
  unit: Unit;
}

export interface BlendIngredient extends Ingredient {
  id: string;
  blendId: string;
  sortIndex: number;
}

export interface BlendWithIngredients extends Blend {
  ingredients: BlendIngredient[];
}

export const blendSchema = createRecordSchema<Blend>({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.allow(null),
});

export const blendIngredientSchema = createRecordSchema<BlendIngredient>({
  id: idSchema,
  blendId: idSchema,
  sortIndex: Joi.number().integer().min(0),
  catalogId: itemFieldSchemas.catalogId,
  customName: itemFieldSchemas.customName,
  amount: amountSchema,
  unit: unitSchema,
}).xor('catalogId', 'customName', NULL_IS_ABSENT);

export const ingredientListSchema = Joi.array()
  .min(1)
  .max(MAX_INGREDIENT_COUNT)
  .messages({
    'array.min': 'Add at least one ingredient',
    'array.max': `A blend holds at most ${MAX_INGREDIENT_COUNT} ingredients`,
  });

function getRecipeKey(ingredients: Ingredient[]): string {
  const keys = ingredients.map(
    ({ catalogId, customName, amount, unit }) =>
      `${getItemKey({ catalogId, customName, blendId: null })} ${amount} ${unit}`,
  );
  return keys.sort().join('\n');
}

/** The order of the ingredients does not matter. */
export function isSameRecipe(first: Ingredient[], second: Ingredient[]): boolean {
  return getRecipeKey(first) === getRecipeKey(second);
}

export function listIngredientNames(blend: BlendWithIngredients): string[] {
  return blend.ingredients.map((ingredient) => getItemName(ingredient));
}
