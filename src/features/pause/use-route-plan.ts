import { useLocalSearchParams } from 'expo-router';

import { findCyclePlan } from '@/db/cycle-queries';
import type { CyclePlan } from '@/domain/cycle';
import { useDatabaseQuery } from '@/state/use-database-query';

/** Returns the plan of the cycle that the route's `cycleId` names. */
export function useRoutePlan(): CyclePlan | undefined {
  const { cycleId } = useLocalSearchParams<{ cycleId: string }>();
  return useDatabaseQuery(findCyclePlan, cycleId);
}
