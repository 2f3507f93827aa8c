import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useFormatter } from '@/state/formatter-context';
import { useNow } from '@/state/use-now';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { formatItemAndAmount } from './dose-text';
import { useDoseActions } from './use-dose-actions';
import { useRouteDose } from './use-route-dose';

export function TakenTimeSheet(): ReactElement {
  const dose = useRouteDose();
  const now = useNow();
  const formatter = useFormatter();
  const { takeDoses } = useDoseActions(useCloseScreen());

  if (!dose) {
    return <MissingScreen />;
  }
  return (
    <Sheet title="When did you take it?" subtitle={formatItemAndAmount(dose, formatter)}>
      <RowGroup>
        <ListRow
          icon={CalendarCheck}
          title="As planned"
          subtitle={formatter.formatRelativeDateTime(dose.scheduledAt, now.date)}
          onPress={() => takeDoses([dose.id], 'plannedTime')}
        />
        <ListRow
          icon={Clock}
          title="Just now"
          subtitle={formatter.formatRelativeDateTime(now.dateTime, now.date)}
          onPress={() => takeDoses([dose.id], 'now')}
        />
        <ListRow
          icon={Pencil}
          title="Another time"
          subtitle="Choose the date and time"
          onPress={() => router.replace(`/dose/${dose.id}?state=taken`)}
        />
      </RowGroup>
    </Sheet>
  );
}
