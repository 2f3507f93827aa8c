import { useStore } from 'jotai';
import { useCallback, useMemo, useState } from 'react';

import type { Database } from '@/db/database';

import { useDatabase } from './database-context';
import { databaseRevisionAtom } from './database-revision-atom';
import { useFocusedSubscription } from './use-focused-subscription';

/** Follows the revision only while the screen has focus, so a covered screen runs no query. */
function useFocusedRevision(): number {
  const store = useStore();
  const [revision, setRevision] = useState(() => store.get(databaseRevisionAtom));

  useFocusedSubscription(
    useCallback((listener) => store.sub(databaseRevisionAtom, listener), [store]),
    useCallback(() => setRevision(store.get(databaseRevisionAtom)), [store]),
  );

  return revision;
}

/**
 * Runs `query` during render, and again after a write or when `parameters` change. Parameters are
 * compared as JSON, so an inline object needs no memoization.
 */
export function useDatabaseQuery<Parameters extends unknown[], Result>(
  query: (database: Database, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const database = useDatabase();
  const revision = useFocusedRevision();
  const cacheKey = JSON.stringify([revision, parameters]);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- `cacheKey` stands for `parameters`.
  return useMemo(() => query(database, ...parameters), [database, query, cacheKey]);
}
