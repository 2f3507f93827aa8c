import { getComponent } from '@/db/components';
import { getDosePosition } from '@/db/dose-queries';
import type { DoseDetail } from '@/domain/dose';
import { useDatabaseQuery } from '@/state/use-database-query';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';

/** Returns "Winter recovery · dose 19 of 28". */
export function useDoseSubtitle(dose: DoseDetail): string {
  const { cycleName } = useDatabaseQuery(getComponent, dose.componentId);
  const { scheduledAt } = dose.originalDose ?? dose;
  const { doseNumber, doseCount } = useDatabaseQuery(
    getDosePosition,
    dose.componentId,
    scheduledAt,
  );

  const positionText =
    dose.origin === 'unplanned' ? 'extra dose' : `dose ${doseNumber} of ${doseCount}`;
  return `${cycleName} · ${preventLineBreaks(positionText)}`;
}
