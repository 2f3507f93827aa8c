import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import { getDoseDate, type DoseWithVial } from '@/domain/dose';
import { DoseActionButtons } from '@/features/doses/dose-action-buttons';
import { useRouteDose } from '@/features/doses/use-route-dose';
import { DoseDraw, OpenVialRows } from '@/features/vials/dose-draw';
import { useNow } from '@/state/use-now';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { DoseEditForm } from './dose-edit-form';
import { PlannedRows } from './planned-rows';
import { RecentDoseBanner } from './recent-dose-banner';
import { useDoseSubtitle } from './use-dose-subtitle';

function PendingDose({ dose, today }: { dose: DoseWithVial; today: LocalDate }): ReactElement {
  const subtitle = useDoseSubtitle(dose);
  const closeScreen = useCloseScreen();

  return (
    <Sheet
      title={dose.itemName}
      subtitle={subtitle}
      footer={
        <DoseActionButtons
          dose={dose}
          isPrimary
          onOpenRoute={router.replace}
          onRecorded={closeScreen}
        />
      }
    >
      <RecentDoseBanner dose={dose} />
      <DoseDraw dose={dose} today={today} />
      {getDoseDate(dose) <= today && (
        <RowGroup>
          <ListRow
            icon={Pencil}
            title="Other amount, time or note"
            onPress={() => router.setParams({ state: 'taken' })}
          />
        </RowGroup>
      )}
      <PlannedRows dose={dose} today={today} />
      <OpenVialRows dose={dose} today={today} />
      {dose.note !== null && <Footnote>{dose.note}</Footnote>}
    </Sheet>
  );
}

export function DoseEditSheet(): ReactElement {
  const { state } = useLocalSearchParams<{ state?: string }>();
  const dose = useRouteDose();
  const now = useNow();

  if (!dose) {
    return <MissingScreen />;
  }
  if (dose.state === 'pending' && state !== 'taken') {
    return <PendingDose dose={dose} today={now.date} />;
  }
  return <DoseEditForm dose={dose} />;
}
