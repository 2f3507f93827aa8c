import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { listUnfinishedComponents, type ComponentInCycle } from '@/db/components';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import { getItemKey } from '@/domain/item';
import { getPlanRange } from '@/domain/schedule';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

function isOverlapping(
  first: ComponentInCycle,
  second: ComponentInCycle,
  today: LocalDate,
): boolean {
  if (first === second || getItemKey(first.component) !== getItemKey(second.component)) {
    return false;
  }
  const firstRange = getPlanRange(first.startDate, first.component);
  const secondRange = getPlanRange(second.startDate, second.component);
  const overlapStart = getLaterDate(
    today,
    getLaterDate(firstRange.startDate, secondRange.startDate),
  );
  return overlapStart <= firstRange.endDate && overlapStart <= secondRange.endDate;
}

/** Points out an item that is planned twice over the same days, in this cycle or another. */
export function OverlapNotices({
  plan,
  today,
}: {
  plan: CyclePlan;
  today: LocalDate;
}): ReactElement[] {
  const ownEntries = listActiveComponents(plan).map((component) => ({
    startDate: plan.startDate,
    cycleName: 'this cycle',
    component,
  }));
  const otherEntries = useDatabaseQuery(listUnfinishedComponents, today).filter(
    ({ component }) => component.cycleId !== plan.id,
  );

  const messages = ownEntries.flatMap((entry) =>
    [...ownEntries, ...otherEntries]
      .filter((other) => isOverlapping(entry, other, today))
      .map(
        ({ cycleName }) =>
          `${entry.component.itemName} is already in ${cycleName} over the same dates`,
      ),
  );
  return [...new Set(messages)].map((message) => (
    <Banner key={message} icon={TriangleAlert} tone="warning" message={message} />
  ));
}
