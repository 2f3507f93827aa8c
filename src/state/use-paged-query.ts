import { useState } from 'react';

import type { Database } from '@/db/database';
import { FIRST_PAGE_SIZE } from '@/db/paging';

import { useDatabaseQuery } from './use-database-query';

interface PagedRows<Row> {
  rows: Row[];
  /** For a list's `onEndReached`. */
  loadMoreRows: () => void;
}

/**
 * Runs `query` with a limit that starts at one page, and starts over when `parameters` change. The
 * limit doubles, so that reading to the end of a long list costs time linear in its length.
 */
export function usePagedQuery<Parameters extends unknown[], Row>(
  query: (database: Database, limit: number, ...parameters: Parameters) => Row[],
  ...parameters: Parameters
): PagedRows<Row> {
  const parameterKey = JSON.stringify(parameters);
  const [paging, setPaging] = useState({ parameterKey, limit: FIRST_PAGE_SIZE });
  const limit = paging.parameterKey === parameterKey ? paging.limit : FIRST_PAGE_SIZE;
  const rows = useDatabaseQuery(query, limit, ...parameters);

  function loadMoreRows(): void {
    if (rows.length === limit) {
      setPaging({ parameterKey, limit: 2 * limit });
    }
  }

  return { rows, loadMoreRows };
}
