import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { listUnfinishedComponents } from '@/db/components';
import type { LocalDate } from '@/domain/dates';
import type { VialDetail } from '@/domain/vial';
import { SWITCH_RECIPE_TEXT } from '@/features/blends/recipe-text';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

interface UnusedVialNoticeProps {
  vial: VialDetail;
  today: LocalDate;
}

/** For an open vial whose item has no planned dose. */
export function UnusedVialNotice({ vial, today }: UnusedVialNoticeProps): ReactElement {
  // A new recipe is saved under a new `blendId`, so only the name links it to the old one.
  const hasOtherRecipe = useDatabaseQuery(listUnfinishedComponents, today).some(
    ({ component }) =>
      vial.blendId !== null &&
      component.blendId !== null &&
      component.blendId !== vial.blendId &&
      component.itemName === vial.itemName,
  );
  const message = hasOtherRecipe
    ? `Your plan has another recipe, so no dose uses this vial. ${SWITCH_RECIPE_TEXT}`
    : 'No planned dose uses this vial, so there is nothing to convert.';

  return <Banner icon={Info} message={message} />;
}
