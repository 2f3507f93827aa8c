import type { ReactElement } from 'react';

import type { TableCounts } from '@/domain/table-counts';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';

import { COUNT_NOUNS, formatTableCounts } from './count-text';

const STAT_KEYS = ['cycleCount', 'doseCount', 'entryCount', 'photoCount'] as const;

/** For the inside of a `Card`. */
export function CountStats({ counts }: { counts: TableCounts }): ReactElement {
  const { blendCount, vialCount, customMetricCount } = counts;
  const otherText = formatTableCounts({ blendCount, vialCount, customMetricCount });
  const stats = STAT_KEYS.map((key) => ({
    value: counts[key],
    caption: counts[key] === 1 ? COUNT_NOUNS[key].singular : COUNT_NOUNS[key].plural,
  }));

  return (
    <>
      <StatRow stats={stats} />
      {otherText !== '' && (
        <Text variant="secondary" color="textSecondary">
          Also {otherText}
        </Text>
      )}
    </>
  );
}
