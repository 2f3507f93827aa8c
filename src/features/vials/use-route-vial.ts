import { useLocalSearchParams } from 'expo-router';

import { findVial } from '@/db/vial-queries';
import type { VialDetail } from '@/domain/vial';
import { useDatabaseQuery } from '@/state/use-database-query';

/** Returns the vial that the route's `vialId` names. */
export function useRouteVial(): VialDetail | undefined {
  const { vialId } = useLocalSearchParams<{ vialId: string }>();
  return useDatabaseQuery(findVial, vialId);
}
