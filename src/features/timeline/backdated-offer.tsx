import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';

import { listBackdatedDoseIds } from '@/db/cycle-doses';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/plural';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { useConfirmation } from '@/state/confirmation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { waitForPaint } from '@/state/wait-for-paint';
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
  const [isSaving, setIsSaving] = useState(false);
  const title = `Mark ${formatCount(doseIds.length, 'earlier dose')} taken`;

  async function markDoses(): Promise<void> {
    setIsSaving(true);
    await waitForPaint();
    takeDoses(doseIds, 'plannedTime');
    setIsSaving(false);
  }

  function confirmMarking(): void {
    requestConfirmation({
      title: `${title}?`,
      message:
        'Each is logged at its planned time and amount. After that, the start date is fixed.',
      confirmTitle: 'Mark as taken',
      onConfirm: () => void markDoses(),
    });
  }

  if (doseIds.length === 0) {
    return null;
  }
  return (
    <Button
      icon={CheckCheck}
      title={isSaving ? 'Saving…' : title}
      disabled={isSaving}
      variant="tonal"
      onPress={confirmMarking}
    />
  );
}
