import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findCycle, findCyclePlan, getCyclePlan } from '@/db/cycle-queries';
import { loadSavedComponent } from '@/db/plan-edits';
import { copyCyclePlan, type CyclePlan } from '@/domain/cycle';
import { getRepeatStartDate } from '@/domain/repeat-start';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';

import { getDefaultCycleName, getNameForStartDate } from './cycle-name';

/**
 * Returns the plan that the editor opens with: the cycle `cycleId`, a copy of `sourceCycleId`, or
 * an empty one. It is undefined if the named cycle does not exist.
 */
export function useInitialPlan(): {
  plan: CyclePlan | undefined;
  isNew: boolean;
  isRepeat: boolean;
} {
  const { cycleId, sourceCycleId } = useLocalSearchParams<{
    cycleId?: string;
    sourceCycleId?: string;
  }>();
  const database = useDatabase();
  const formatter = useFormatter();
  const { clock, generateId } = useServices();

  function loadPlan(): CyclePlan | undefined {
    const now = clock.getNow();
    const today = now.date;
    if (cycleId !== undefined) {
      return findCyclePlan(database, cycleId);
    }
    if (sourceCycleId === undefined) {
      const name = getDefaultCycleName(today, formatter);
      return { id: generateId(), name, startDate: today, notes: null, components: [] };
    }

    const sourceCycle = findCycle(database, sourceCycleId);
    if (!sourceCycle) {
      return undefined;
    }
    const sourcePlan = getCyclePlan(database, sourceCycleId);
    const savedComponents = sourcePlan.components.map((component) =>
      loadSavedComponent(database, sourcePlan, component),
    );
    const startDate = getRepeatStartDate(sourceCycle, savedComponents, now);
    const name = getNameForStartDate(sourcePlan, startDate, formatter);
    const doses = savedComponents.flatMap((saved) => saved.doses);
    return copyCyclePlan({ plan: { ...sourcePlan, name }, doses, startDate, generateId });
  }

  const [plan] = useState(loadPlan);
  return { plan, isNew: cycleId === undefined, isRepeat: sourceCycleId !== undefined };
}
