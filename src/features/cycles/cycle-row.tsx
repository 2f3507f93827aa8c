import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCycleRange, getCycleStatus, type CycleWithDates } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

import { STATUS_BADGES } from './cycle-text';

export function CycleRow({
  cycle,
  today,
}: {
  cycle: CycleWithDates;
  today: LocalDate;
}): ReactElement {
  const rangeText = useFormatter().formatDateRange(getCycleRange(cycle), today);
  const badge = STATUS_BADGES[getCycleStatus(cycle, today)];

  return (
    <ListRow
      title={cycle.name}
      subtitle={rangeText}
      label={`${cycle.name}, ${rangeText}, ${badge.title}`}
      trailing={<Badge {...badge} />}
      onPress={() => router.navigate(`/cycle/${cycle.id}`)}
    />
  );
}
