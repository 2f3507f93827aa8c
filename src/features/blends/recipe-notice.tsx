import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';

import { isRecipeFixed } from '@/db/blends';
import { listOpenVials } from '@/db/vial-queries';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

/** Says what a change of the ingredients does to the blend's cycles and vial. */
export const RecipeNotice = memo(function RecipeNotice({
  blendId,
}: {
  blendId: string;
}): ReactElement | null {
  const hasFixedRecipe = useDatabaseQuery(isRecipeFixed, blendId);
  const hasOpenVial = useDatabaseQuery(listOpenVials).some((vial) => vial.blendId === blendId);
  const effects = [
    hasOpenVial && 'the vial in use is closed',
    hasFixedRecipe && 'existing cycles keep the old recipe until you switch it in Edit plan',
  ].filter(Boolean);

  if (effects.length === 0) {
    return null;
  }
  const message = `If you change the ingredients, ${effects.join(' and ')}.`;
  return <Banner icon={Info} message={message} />;
});
