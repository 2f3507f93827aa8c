import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { listUnfinishedComponents, type ComponentInCycle } from '@/db/components';
import type { Database } from '@/db/database';
import type { NamedComponent } from '@/domain/component';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { getLaterDate, type LocalDate } from '@/domain/dates';
import { getItemKey, isSameItemIgnoringRecipe } from '@/domain/item';
import { getPlanRange } from '@/domain/schedule';
import type { Now } from '@/domain/time';
import { getPlanPreview } from '@/features/plan-preview/plan-preview-query';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Banner } from '@/ui/banner';

function isOverlapping(
  first: ComponentInCycle,
  second: ComponentInCycle,
  today: LocalDate,
): boolean {
  if (first === second || !isSameItemIgnoringRecipe(first.component, second.component)) {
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

/** Returns the active components as `plan` would be saved, which can move an item's later one. */
function listResultingComponents(database: Database, plan: CyclePlan, now: Now): NamedComponent[] {
  const components = listActiveComponents(plan);
  const hasRepeatedItem = new Set(components.map(getItemKey)).size < components.length;
  if (!hasRepeatedItem) {
    return components;
  }
  const { edits } = getPlanPreview(database, plan, now);
  return components.map(
    (component) => edits.find((edit) => edit.component.id === component.id)?.component ?? component,
  );
}

/** Points out an item that is planned twice over the same days, in this cycle or another. */
export function OverlapNotices({ plan, now }: { plan: CyclePlan; now: Now }): ReactElement[] {
  const today = now.date;
  const ownEntries = useDatabaseQuery(listResultingComponents, plan, now).map((component) => ({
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
