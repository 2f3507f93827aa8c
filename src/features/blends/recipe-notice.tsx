import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';

import { isRecipeFixed } from '@/db/blends';
import { listOpenVials } from '@/db/vial-queries';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

import { SWITCH_RECIPE_TEXT } from './recipe-text';

/** Says what a change of the ingredients does to the blend's cycles and vial. */
export const RecipeNotice = memo(function RecipeNotice({
  blendId,
}: {
  blendId: string;
}): ReactElement | null {
  const hasFixedRecipe = useDatabaseQuery(isRecipeFixed, blendId);
  const hasOpenVial = useDatabaseQuery(listOpenVials).some((vial) => vial.blendId === blendId);
  const effects = [
    hasFixedRecipe && 'existing cycles keep the old recipe',
    hasOpenVial && 'the vial in use is closed',
  ].filter(Boolean);

  if (effects.length === 0) {
    return null;
  }
  const effectText = `If you change the ingredients, ${effects.join(' and ')}.`;
  const message = hasFixedRecipe ? `${effectText} ${SWITCH_RECIPE_TEXT}` : effectText;
  return <Banner icon={Info} message={message} />;
});
