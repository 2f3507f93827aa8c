import { useState, type ReactElement } from 'react';

import { rescheduleDose } from '@/db/dose-writes';
import { MAX_DURATION_DAYS } from '@/domain/component';
import { addDays } from '@/domain/dates';
import type { DoseDetail } from '@/domain/dose';
import { hasPassed } from '@/domain/time';
import { DateTimeRows } from '@/features/forms/date-time-rows';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { MissingScreen } from '@/ui/missing-screen';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { formatDosePlan } from './dose-text';
import { RescheduleNotices } from './reschedule-notices';
import { getTomorrowAtSameTime, listRescheduleShortcuts } from './reschedule-shortcuts';
import { useRouteDose } from './use-route-dose';

function RescheduleForm({ dose }: { dose: DoseDetail }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const writeReschedule = useDatabaseMutation(rescheduleDose, {
    successMessage: 'Dose rescheduled',
    isSingleUse: true,
  });
  const [scheduledAt, setScheduledAt] = useState(() => getTomorrowAtSameTime(dose, now));
  const isPast = hasPassed(scheduledAt, now);
  const isUnchanged = scheduledAt === dose.scheduledAt;
  const moveTitle = `Move to ${formatter.formatInlineDateTime(scheduledAt, now.date)}`;

  function moveDose(): void {
    if (writeReschedule({ doseId: dose.id, scheduledAt }).isSuccess) {
      closeScreen();
    }
  }

  return (
    <Sheet
      title="Reschedule"
      subtitle={formatDosePlan(dose, formatter, now)}
      footer={
        <Button
          title={isUnchanged ? 'Choose a new time' : moveTitle}
          disabled={isPast || isUnchanged}
          onPress={moveDose}
        />
      }
    >
      <ChipGroup>
        {listRescheduleShortcuts(dose, now).map(({ title, dateTime }) => (
          <Chip
            key={title}
            title={title}
            isSelected={dateTime === scheduledAt}
            onPress={() => setScheduledAt(dateTime)}
          />
        ))}
      </ChipGroup>
      <DateTimeRows
        value={scheduledAt}
        minimumDate={now.date}
        maximumDate={addDays(now.date, 2 * MAX_DURATION_DAYS)}
        error={isPast ? 'Choose a time after now' : undefined}
        onChange={setScheduledAt}
      />
      <RescheduleNotices dose={dose} scheduledAt={scheduledAt} />
    </Sheet>
  );
}

export function RescheduleSheet(): ReactElement {
  const dose = useRouteDose();
  return dose ? <RescheduleForm dose={dose} /> : <MissingScreen />;
}
