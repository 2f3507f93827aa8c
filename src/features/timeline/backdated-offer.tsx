import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { listBackdatedDoseIds } from '@/db/cycle-doses';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/plural';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';

/** Offers to fill in the past of a plan that was entered after it began. */
export function BackdatedOffer({
  cycleId,
  today,
}: {
  cycleId: string;
  today: LocalDate;
}): ReactElement | null {
  const doseIds = useDatabaseQuery(listBackdatedDoseIds, cycleId, today);
  const requestConfirmation = useConfirmation();
  const { takeDoses } = useDoseActions();
  const title = `Mark ${formatCount(doseIds.length, 'earlier dose')} as taken`;

  function confirmMarking(): void {
    requestConfirmation({
      title: `${title}?`,
      message:
        'Each is logged at its planned time and amount. After that, the start date is fixed.',
      confirmTitle: 'Mark as taken',
      onConfirm: () => takeDoses(doseIds, 'plannedTime'),
    });
  }

  if (doseIds.length === 0) {
    return null;
  }
  return <Button icon={CheckCheck} title={title} variant="tonal" onPress={confirmMarking} />;
}
