import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';
import { isUpcoming, type DoseWithVial } from '@/domain/dose';
import { DoseActionButtons } from '@/features/doses/dose-action-buttons';
import { useRouteDose } from '@/features/doses/use-route-dose';
import { DoseDraw, OpenVialRows } from '@/features/vials/dose-draw';
import { useNow } from '@/state/use-now';
import { Footnote } from '@/ui/footnote';
import { MissingScreen } from '@/ui/missing-screen';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { DoseEditForm } from './dose-edit-form';
import { OtherDateBanner } from './other-date-banner';
import { PlannedRows } from './planned-rows';
import { useDoseSubtitle } from './use-dose-subtitle';

function UpcomingDose({ dose, today }: { dose: DoseWithVial; today: LocalDate }): ReactElement {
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
          onReschedule={() => router.replace(`/reschedule/${dose.id}`)}
          onRecorded={closeScreen}
        />
      }
    >
      <OtherDateBanner dose={dose} today={today} />
      <DoseDraw dose={dose} today={today} />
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
  if (isUpcoming(dose, now)) {
    return <UpcomingDose dose={dose} today={now.date} />;
  }
  const startsAsTaken = state === 'taken' && dose.state === 'pending';
  return <DoseEditForm dose={dose} initialState={startsAsTaken ? 'taken' : dose.state} />;
}
