import { router, type Href } from 'expo-router';

import { markDosesSkipped, markDosesTaken, undoDose } from '@/db/dose-writes';
import type { DoseDetail } from '@/domain/dose';
import { getTakePrompt } from '@/domain/dose-actions';
import { useServices } from '@/services/services-context';
import { useConfirmation } from '@/state/confirmation';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';

import { useFollowUpOffers } from './use-follow-up-offers';

type TakenAt = 'now' | 'plannedTime';

interface DoseActions {
  /**
   * Asks first if the dose is on a later day, or too old to have been taken just now. `openRoute`
   * opens the sheet that asks for the time, and defaults to `router.navigate`.
   */
  takeDose: (dose: DoseDetail, openRoute?: (href: Href) => void) => void;
  takeDoses: (doseIds: string[], takenAt: TakenAt) => void;
  skipDoses: (doseIds: string[]) => void;
  revertDose: (doseId: string) => void;
}

function formatSubject(doseIds: string[]): string {
  return doseIds.length === 1 ? 'Dose' : `${doseIds.length} doses`;
}

/** `onSaved` runs after each action that succeeds. */
export function useDoseActions(onSaved?: () => void): DoseActions {
  const { clock, haptics, toast } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const { offerShift } = useFollowUpOffers();
  const writeTaken = useDatabaseMutation(markDosesTaken);
  const writeSkipped = useDatabaseMutation(markDosesSkipped);
  const writeUndo = useDatabaseMutation(undoDose, { successMessage: 'Undone' });

  function takeDoses(doseIds: string[], takenAt: TakenAt): void {
    if (!writeTaken({ doseIds, takenAt }).isSuccess) {
      return;
    }
    haptics.playSuccess();
    toast.showSuccess(`${formatSubject(doseIds)} marked taken`);
    onSaved?.();
    if (takenAt === 'now') {
      offerShift(...doseIds);
    }
  }

  function takeDose(dose: DoseDetail, openRoute: (href: Href) => void = router.navigate): void {
    const now = clock.getNow();
    const prompt = getTakePrompt(dose, now);
    if (prompt === 'none') {
      takeDoses([dose.id], 'now');
    } else if (prompt === 'chooseTime') {
      openRoute(`/taken-time/${dose.id}`);
    } else {
      const plannedText = formatter.formatInlineDateTime(dose.scheduledAt, now.date);
      requestConfirmation({
        title: 'Taken early?',
        message: `${dose.itemName} is planned for ${plannedText}. It will be logged as taken now.`,
        confirmTitle: 'Mark taken now',
        onConfirm: () => takeDoses([dose.id], 'now'),
      });
    }
  }

  function skipDoses(doseIds: string[]): void {
    if (writeSkipped(doseIds).isSuccess) {
      toast.showSuccess(`${formatSubject(doseIds)} skipped`);
      onSaved?.();
    }
  }

  function revertDose(doseId: string): void {
    if (writeUndo(doseId).isSuccess) {
      onSaved?.();
    }
  }

  return { takeDose, takeDoses, skipDoses, revertDose };
}
