import { getSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import { useDatabaseQuery } from './use-database-query';

export function useSettings(): Settings {
  return useDatabaseQuery(getSettings);
}
