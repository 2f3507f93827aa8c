import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { listUnfinishedComponents } from '@/db/components';
import type { LocalDate } from '@/domain/dates';
import { isSameItemIgnoringRecipe } from '@/domain/item';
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
  const hasOtherRecipe = useDatabaseQuery(listUnfinishedComponents, today).some(
    ({ component }) =>
      component.blendId !== vial.blendId && isSameItemIgnoringRecipe(component, vial),
  );
  const message = hasOtherRecipe
    ? `Your plan has another recipe, so no dose uses this vial. ${SWITCH_RECIPE_TEXT}`
    : 'No planned dose uses this vial, so there is nothing to convert.';

  return <Banner icon={Info} message={message} />;
}
