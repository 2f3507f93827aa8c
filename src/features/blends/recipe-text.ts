import type { Ingredient } from '@/domain/blend';
import type { Formatter } from '@/domain/formatter';
import { getItemName } from '@/domain/item';

export const SWITCH_RECIPE_TEXT =
  'To switch a cycle, open the item in Edit plan and tap Change item, or stop it and add the new blend.';

/** Returns "5 mg of BPC-157 + 2 mg of TB-500". */
export function formatRecipe(ingredients: Ingredient[], formatter: Formatter): string {
  return ingredients
    .map((item) => `${formatter.formatAmount(item.amount, item.unit)} of ${getItemName(item)}`)
    .join(' + ');
}
