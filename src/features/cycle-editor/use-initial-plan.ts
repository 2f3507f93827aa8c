import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findCycle, findCyclePlan, getCyclePlan } from '@/db/cycle-queries';
import { copyCyclePlan, getCycleRange, type CyclePlan } from '@/domain/cycle';
import { addDays, getLaterDate, type LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useFormatter } from '@/state/formatter-context';

export function getDefaultCycleName(startDate: LocalDate, formatter: Formatter): string {
  return `${formatter.formatDate(startDate, 'month')} cycle`;
}

/**
 * Returns the plan that the editor opens with: the cycle `cycleId`, a copy of `sourceCycleId`, or
 * an empty one. It is undefined if the named cycle does not exist.
 */
export function useInitialPlan(): { plan: CyclePlan | undefined; isNew: boolean } {
  const { cycleId, sourceCycleId } = useLocalSearchParams<{
    cycleId?: string;
    sourceCycleId?: string;
  }>();
  const database = useDatabase();
  const formatter = useFormatter();
  const { clock, generateId } = useServices();

  function loadPlan(): CyclePlan | undefined {
    const today = clock.getNow().date;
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
    // A copy that overlapped its source would double every dose.
    const startDate = getLaterDate(today, addDays(getCycleRange(sourceCycle).endDate, 1));
    return copyCyclePlan(getCyclePlan(database, sourceCycleId), startDate, generateId);
  }

  const [plan] = useState(loadPlan);
  return { plan, isNew: cycleId === undefined };
}
