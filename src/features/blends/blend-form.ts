import Joi from 'joi';
import type { Control } from 'react-hook-form';

import { amountSchema, unitSchema } from '@/domain/amount';
import { ingredientListSchema, type BlendWithIngredients, type Ingredient } from '@/domain/blend';
import { createNumberTextSchema, nameSchema } from '@/domain/field-schemas';
import type { Formatter } from '@/domain/formatter';
import { itemFieldSchemas } from '@/domain/item';

export interface IngredientValues extends Omit<Ingredient, 'amount'> {
  amount: string;
}

export interface BlendFormValues {
  name: string;
  ingredients: IngredientValues[];
}

export interface BlendFormOutput {
  name: string;
  ingredients: Ingredient[];
}

export type BlendFormControl = Control<BlendFormValues, unknown, BlendFormOutput>;

export const blendFormSchema = Joi.object({
  name: nameSchema,
  ingredients: ingredientListSchema.items(
    Joi.object({
      catalogId: itemFieldSchemas.catalogId,
      customName: itemFieldSchemas.customName,
      amount: createNumberTextSchema(amountSchema),
      unit: unitSchema,
    }),
  ),
});

export function getBlendFormValues(
  blend: BlendWithIngredients | undefined,
  formatter: Formatter,
): BlendFormValues {
  return {
    name: blend?.name ?? '',
    ingredients: (blend?.ingredients ?? []).map(({ catalogId, customName, amount, unit }) => ({
      catalogId,
      customName,
      amount: formatter.formatNumber(amount),
      unit,
    })),
  };
}
