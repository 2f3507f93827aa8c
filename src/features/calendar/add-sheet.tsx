import { router } from 'expo-router';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';

import { listExtraDoseTargets } from '@/features/dose-edit/extra-dose-targets';
import { QuickAddTiles } from '@/features/log-entries/quick-add-tiles';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';

export function AddSheet(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const canLogExtraDose = useDatabaseQuery(listExtraDoseTargets, today).length > 0;

  return (
    <Sheet title="Add" subtitle={formatter.formatDate(today, 'medium')}>
      <QuickAddTiles date={today} onSelect={(href) => router.replace(href)} />
      <RowGroup>
        {canLogExtraDose && (
          <ListRow
            icon={CirclePlus}
            title="Log an extra dose"
            onPress={() => router.replace('/extra-dose')}
          />
        )}
        <ListRow
          icon={ChartNoAxesGantt}
          title="Plan a cycle"
          onPress={() => router.replace('/editor/cycle')}
        />
      </RowGroup>
    </Sheet>
  );
}
