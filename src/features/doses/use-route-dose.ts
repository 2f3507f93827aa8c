import { useLocalSearchParams } from 'expo-router';

import { findDose } from '@/db/dose-queries';
import type { DoseWithVial } from '@/domain/dose';
import { useDatabaseQuery } from '@/state/use-database-query';

/** Returns the dose that the route's `doseId` names. */
export function useRouteDose(): DoseWithVial | undefined {
  const { doseId } = useLocalSearchParams<{ doseId: string }>();
  return useDatabaseQuery(findDose, doseId);
}
