import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { hasCycles } from '@/db/cycle-queries';
import { findNextPendingDose } from '@/db/dose-queries';
import { getDoseDate } from '@/domain/dose';
import type { Now } from '@/domain/time';
import { formatDoseAmount } from '@/features/doses/dose-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

function NothingPlanned(): ReactElement {
  const hasHistory = useDatabaseQuery(hasCycles);

  return (
    <Card>
      <EmptyState
        title={hasHistory ? 'No doses ahead' : 'Nothing planned yet'}
        message="Plan a cycle and each dose shows up here on its day."
      >
        <Button title="Plan a cycle" onPress={() => router.navigate('/editor/cycle')} />
        {!hasHistory && (
          <Button
            title="Import from another phone"
            variant="plain"
            size="medium"
            onPress={() => router.navigate('/import')}
          />
        )}
      </EmptyState>
    </Card>
  );
}

/** Takes the place of today's doses on a day that has none. */
export function NextDose({ now }: { now: Now }): ReactElement {
  const formatter = useFormatter();
  const dose = useDatabaseQuery(findNextPendingDose, now.dateTime);

  if (!dose) {
    return <NothingPlanned />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        title={`Next: ${formatter.formatInlineDateTime(dose.scheduledAt, now.date)}`}
        subtitle={`${dose.itemName} · ${formatDoseAmount(dose, formatter)}`}
        onPress={() => router.navigate(`/day/${getDoseDate(dose)}`)}
      />
    </RowGroup>
  );
}
