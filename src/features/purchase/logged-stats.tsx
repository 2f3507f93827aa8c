import type { ReactElement } from 'react';

import { countRecords, MAX_EXACT_COUNT } from '@/db/record-counts';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { StatRow, type Stat } from '@/ui/stat-row';

const MAX_STAT_COUNT = 3;

function createStat(count: number, singular: string, plural: string): Stat {
  const value = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count;
  return { value, caption: count === 1 ? singular : plural };
}

export function LoggedStats(): ReactElement | null {
  const counts = useDatabaseQuery(countRecords);
  const stats = [
    createStat(counts.takenDoseCount, 'dose taken', 'doses taken'),
    createStat(counts.checkInCount, 'check-in', 'check-ins'),
    createStat(counts.photoCount, 'photo', 'photos'),
    createStat(counts.cycleCount, 'cycle', 'cycles'),
  ].filter(({ value }) => value !== 0);

  if (stats.length === 0) {
    return null;
  }
  return (
    <Card>
      <StatRow stats={stats.slice(0, MAX_STAT_COUNT)} />
    </Card>
  );
}
