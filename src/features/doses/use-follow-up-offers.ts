import { router } from 'expo-router';

import { findSavedComponent } from '@/db/components';
import { getCyclePlan } from '@/db/cycle-queries';
import type { Database } from '@/db/database';
import { getDose } from '@/db/dose-queries';
import type { NamedComponent } from '@/domain/component';
import { upsertComponent } from '@/domain/cycle';
import { getDatePart } from '@/domain/dates';
import { getOriginalDate, type DoseDetail } from '@/domain/dose';
import { applyAmountToLaterDoses, shiftLaterDoses } from '@/domain/dose-follow-ups';
import { findShiftReversal } from '@/domain/shift-reversal';
import type { Now } from '@/domain/time';
import { usePlanPreview, type PlanPreviewRequest } from '@/features/plan-preview/use-plan-preview';
import { useServices } from '@/services/services-context';
import { useConfirmation } from '@/state/confirmation';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';

/** A dose taken on its own day is the common case, and needs none of the component's doses. */
function isTakenOnLaterDate(dose: DoseDetail): boolean {
  return dose.actualAt !== null && getDatePart(dose.actualAt) > getOriginalDate(dose);
}

export function findShiftedComponent(
  database: Database,
  dose: DoseDetail,
  now: Now,
): NamedComponent | null {
  if (!isTakenOnLaterDate(dose)) {
    return null;
  }
  const saved = findSavedComponent(database, dose.componentId);
  return saved ? shiftLaterDoses(saved, dose, now) : null;
}

export function findComponentWithAmount(
  database: Database,
  dose: DoseDetail,
  now: Now,
): NamedComponent | null {
  if (dose.amountTaken === null || dose.amountTaken === dose.plannedAmount) {
    return null;
  }
  const saved = findSavedComponent(database, dose.componentId);
  return saved ? applyAmountToLaterDoses(saved, dose, now) : null;
}

/** Each function opens the preview of a plan edit, if the saved dose calls for one. */
interface FollowUpOffers {
  /** Offers the shift of each late dose in turn. */
  offerShift: (...doseIds: string[]) => void;
  /** Takes the dose as it was before Undo. If its shift cannot be reversed, says that it stays. */
  offerShiftReversal: (takenDose: DoseDetail) => void;
  offerAmount: (doseId: string) => void;
}

export function useFollowUpOffers(): FollowUpOffers {
  const database = useDatabase();
  const { clock } = useServices();
  const formatter = useFormatter();
  const openPreview = usePlanPreview();
  const requestConfirmation = useConfirmation();

  function offerEdit(
    component: NamedComponent,
    confirmTitle: string,
    overrides: Partial<PlanPreviewRequest> = {},
  ): void {
    openPreview({
      plan: upsertComponent(getCyclePlan(database, component.cycleId), component),
      title: `${confirmTitle}?`,
      confirmTitle,
      cancelTitle: 'Keep the plan',
      ...overrides,
    });
  }

  function offerShift(...doseIds: string[]): void {
    for (const [index, doseId] of doseIds.entries()) {
      const component = findShiftedComponent(database, getDose(database, doseId), clock.getNow());
      if (component) {
        const offerNext = (): void => offerShift(...doseIds.slice(index + 1));
        offerEdit(component, 'Move later doses too', { onSaved: offerNext, onDeclined: offerNext });
        return;
      }
    }
  }

  function offerShiftReversal(takenDose: DoseDetail): void {
    if (!isTakenOnLaterDate(takenDose)) {
      return;
    }
    const now = clock.getNow();
    const saved = findSavedComponent(database, takenDose.componentId);
    const reversal = saved && findShiftReversal(saved, takenDose, now);
    if (!reversal) {
      return;
    }
    if (reversal.component) {
      offerEdit(reversal.component, 'Move later doses back', { cancelTitle: 'Keep them moved' });
      return;
    }
    const dateText = formatter.formatInlineDate(reversal.shiftedDate, now.date);
    requestConfirmation({
      title: 'Later doses stay moved',
      message: `The dose after this one is still planned for ${dateText}. To change the next date, open ${takenDose.itemName} in the plan and set Next dose.`,
      confirmTitle: 'Edit plan',
      cancelTitle: 'Keep them moved',
      onConfirm: () => router.navigate(`/editor/cycle?cycleId=${takenDose.cycleId}`),
    });
  }

  function offerAmount(doseId: string): void {
    const component = findComponentWithAmount(database, getDose(database, doseId), clock.getNow());
    if (component) {
      offerEdit(component, 'Use for later doses too');
    }
  }

  return { offerShift, offerShiftReversal, offerAmount };
}
