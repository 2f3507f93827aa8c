import type { ReactElement } from 'react';

import { listCheckIns } from '@/db/check-ins';
import { EmptyTab } from '@/features/log-entries/empty-tab';
import { MonthList } from '@/features/log-entries/month-list';
import { formatDateInMonth } from '@/features/log-entries/month-sections';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { usePagedQuery } from '@/state/use-paged-query';

import { CheckInRow } from './check-in-row';
import { CheckInTrendCard } from './check-in-trend-card';

const INITIAL_CELL_COUNT = 5;

export function CheckInsTab(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { rows: checkIns, loadMoreRows } = usePagedQuery(listCheckIns);

  if (checkIns.length === 0) {
    return (
      <EmptyTab
        kind="checkIn"
        title="No check-ins yet"
        message="Note your mood and sleep once a day, and see how they change."
        actionTitle="Check in"
      />
    );
  }
  return (
    <MonthList
      entries={checkIns}
      header={<CheckInTrendCard />}
      initialCellCount={INITIAL_CELL_COUNT}
      getEntryDate={({ date }) => date}
      renderRow={(checkIn) => (
        <CheckInRow checkIn={checkIn} title={formatDateInMonth(checkIn.date, today, formatter)} />
      )}
      onEndReached={loadMoreRows}
    />
  );
}
