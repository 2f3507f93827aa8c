import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';

export function LogScreen(): ReactElement {
  return (
    <Screen header={<TabHeader title="Log" />}>
      <EmptyState icon={NotebookPen} title="No entries" message="Doses are on the Calendar." />
    </Screen>
  );
}
