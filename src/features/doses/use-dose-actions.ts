import { router, type Href } from 'expo-router';

import { markDosesSkipped, markDosesTaken, undoDose } from '@/db/dose-writes';
import type { DoseDetail } from '@/domain/dose';
import { getTakePrompt } from '@/domain/dose-actions';
import { useServices } from '@/services/services-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';

import { useEarlyDoseCheck } from './use-early-dose-check';
import { useFollowUpOffers } from './use-follow-up-offers';

type TakenAt = 'now' | 'plannedTime';

interface DoseActions {
  /**
   * Asks first if the dose may not be the one meant, or is too old to have been taken just now.
   * `openRoute` opens the sheet that asks for the time, and defaults to `router.navigate`.
   */
  takeDose: (dose: DoseDetail, openRoute?: (href: Href) => void) => void;
  /** Like `takeDose`, for doses that share a time which is today or under 12 hours ago. */
  takeDoseGroup: (doses: DoseDetail[]) => void;
  /** Asks nothing. */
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
  const checkEarlyDoses = useEarlyDoseCheck();
  const { offerShift, offerShiftReversal } = useFollowUpOffers();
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

  function takeDoseGroup(doses: DoseDetail[]): void {
    checkEarlyDoses({
      doses,
      onConfirm: (confirmedDoses) => {
        const doseIds = confirmedDoses.map(({ id }) => id);
        takeDoses(doseIds, 'now');
      },
    });
  }

  function takeDose(dose: DoseDetail, openRoute: (href: Href) => void = router.navigate): void {
    if (getTakePrompt(dose, clock.getNow()) === 'chooseTime') {
      openRoute(`/taken-time/${dose.id}`);
    } else {
      takeDoseGroup([dose]);
    }
  }

  function skipDoses(doseIds: string[]): void {
    if (writeSkipped(doseIds).isSuccess) {
      toast.showSuccess(`${formatSubject(doseIds)} skipped`);
      onSaved?.();
    }
  }

  function revertDose(doseId: string): void {
    const result = writeUndo(doseId);
    if (result.isSuccess) {
      onSaved?.();
      offerShiftReversal(result.output);
    }
  }

  return { takeDose, takeDoseGroup, takeDoses, skipDoses, revertDose };
}
