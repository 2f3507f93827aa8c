import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Database } from '@/db/database';
import { getEarlierDate, type LocalDate } from '@/domain/dates';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useRouteDate } from '@/state/use-route-date';

export interface RouteEntry<Entry> {
  /** The id of `entry`, or the id that a new entry takes. */
  entryId: string;
  /** As it was when the screen opened. Undefined if the screen creates an entry. */
  entry?: Entry;
  /** The date for a new entry, which is never in the future. */
  defaultDate: LocalDate;
}

/** Reads the route's `entryId` and `date`. Returns null if `entryId` names no entry. */
export function useRouteEntry<Entry>(
  findEntry: (database: Database, entryId: string) => Entry | undefined,
): RouteEntry<Entry> | null {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const routeDate = useRouteDate();
  const database = useDatabase();
  const { clock, generateId } = useServices();

  const [routeEntry] = useState(() => {
    const defaultDate = getEarlierDate(routeDate, clock.getNow().date);
    if (entryId === undefined) {
      return { entryId: generateId(), defaultDate };
    }
    const entry = findEntry(database, entryId);
    return entry === undefined ? null : { entryId, entry, defaultDate };
  });
  return routeEntry;
}
