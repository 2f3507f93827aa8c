import type { ReactElement } from 'react';

import type { TableCounts } from '@/domain/table-counts';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';

import { COUNT_KEYS, COUNT_NOUNS, formatList, listCountTexts } from './count-text';

const MAX_STAT_COUNT = 4;

interface CountStatsProps {
  counts: TableCounts;
  omitsZeros?: boolean;
}

/** For the inside of a `Card`. */
export function CountStats({ counts, omitsZeros }: CountStatsProps): ReactElement {
  const keys = omitsZeros ? COUNT_KEYS.filter((key) => counts[key] > 0) : COUNT_KEYS;
  const otherText = formatList(listCountTexts(counts, keys.slice(MAX_STAT_COUNT)));
  const stats = keys.slice(0, MAX_STAT_COUNT).map((key) => ({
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
