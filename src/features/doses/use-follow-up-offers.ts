import { findSavedComponent } from '@/db/components';
import { getCyclePlan } from '@/db/cycle-queries';
import type { Database } from '@/db/database';
import { getDose } from '@/db/dose-queries';
import type { NamedComponent } from '@/domain/component';
import { upsertComponent } from '@/domain/cycle';
import { getDatePart } from '@/domain/dates';
import { getOriginalDate, type DoseDetail } from '@/domain/dose';
import { applyAmountToLaterDoses, shiftLaterDoses } from '@/domain/dose-follow-ups';
import type { Now } from '@/domain/time';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';

export function findShiftedComponent(
  database: Database,
  dose: DoseDetail,
  now: Now,
): NamedComponent | null {
  // A dose taken on its own day is the common case, and needs none of the component's doses.
  if (dose.actualAt === null || getDatePart(dose.actualAt) <= getOriginalDate(dose)) {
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
  offerAmount: (doseId: string) => void;
}

export function useFollowUpOffers(): FollowUpOffers {
  const database = useDatabase();
  const { clock } = useServices();
  const openPreview = usePlanPreview();

  function offerEdit(
    component: NamedComponent,
    confirmTitle: string,
    onAnswered?: () => void,
  ): void {
    openPreview({
      plan: upsertComponent(getCyclePlan(database, component.cycleId), component),
      title: `${confirmTitle}?`,
      confirmTitle,
      cancelTitle: 'Keep the plan',
      onSaved: onAnswered,
      onDeclined: onAnswered,
    });
  }

  function offerShift(...doseIds: string[]): void {
    for (const [index, doseId] of doseIds.entries()) {
      const component = findShiftedComponent(database, getDose(database, doseId), clock.getNow());
      if (component) {
        offerEdit(component, 'Move later doses too', () => offerShift(...doseIds.slice(index + 1)));
        return;
      }
    }
  }

  function offerAmount(doseId: string): void {
    const component = findComponentWithAmount(database, getDose(database, doseId), clock.getNow());
    if (component) {
      offerEdit(component, 'Use for later doses too');
    }
  }

  return { offerShift, offerAmount };
}
