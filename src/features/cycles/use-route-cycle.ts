import { useLocalSearchParams } from 'expo-router';

import { findCycle } from '@/db/cycle-queries';
import type { CycleWithDates } from '@/domain/cycle';
import { useDatabaseQuery } from '@/state/use-database-query';

/** Returns the cycle that the route's `cycleId` names. */
export function useRouteCycle(): CycleWithDates | undefined {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return useDatabaseQuery(findCycle, cycleId);
}
