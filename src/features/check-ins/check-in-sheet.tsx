import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { deleteCheckIn, findCheckIn, findCheckInOnDate, saveCheckIn } from '@/db/check-ins';
import type { LocalDate } from '@/domain/dates';
import { FormNoteField } from '@/features/forms/form-note-field';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { RatingField } from '@/features/log-entries/rating-field';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useRouteEntry } from '@/features/log-entries/use-route-entry';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { MissingScreen } from '@/ui/missing-screen';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';

import {
  checkInFormSchema,
  isFormEmpty,
  type CheckInFormOutput,
  type CheckInFormValues,
} from './check-in-form';
import { MOOD_ICONS, MOOD_TITLES, SLEEP_QUALITY_TITLES } from './check-in-text';
import { SleepHoursField } from './sleep-hours-field';

function CheckInForm({ date }: { date: LocalDate }): ReactElement {
  const formatter = useFormatter();
  const dateText = formatter.formatUnambiguousDate(date, useToday(), 'medium');
  const checkIn = useDatabaseQuery(findCheckInOnDate, date);
  const confirmDeletion = useEntryDeletion(deleteCheckIn, 'Check-in');
  const writeCheckIn = useDatabaseMutation(saveCheckIn, {
    successMessage: 'Check-in saved',
    isSingleUse: true,
  });

  const savedHours = checkIn?.sleepHours ?? null;
  const { control, formState, handleSubmit } = useSchemaForm<CheckInFormValues, CheckInFormOutput>(
    checkInFormSchema,
    {
      mood: checkIn?.mood ?? null,
      sleepHours: savedHours === null ? '' : formatter.formatNumber(savedHours),
      sleepQuality: checkIn?.sleepQuality ?? null,
      note: checkIn?.note ?? '',
    },
  );
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const { value: mood, onChange: setMood } = useController({ control, name: 'mood' }).field;
  const { value: quality, onChange: setQuality } = useController({
    control,
    name: 'sleepQuality',
  }).field;
  const isEmpty = useWatch({ control, compute: isFormEmpty });

  function submitCheckIn(values: CheckInFormOutput): void {
    if (!isEmpty && writeCheckIn({ date, ...values }).isSuccess) {
      closeWithoutPrompt();
    }
  }

  return (
    <Sheet
      title="Check-in"
      subtitle={dateText}
      footer={<Button title="Save" onPress={() => void handleSubmit(submitCheckIn)()} />}
    >
      <RowGroup>
        <RatingField
          label="Mood"
          titles={MOOD_TITLES}
          icons={MOOD_ICONS}
          value={mood}
          error={formState.isSubmitted && isEmpty ? 'Add a mood, sleep or a note' : undefined}
          onChange={setMood}
        />
      </RowGroup>
      <RowGroup>
        <SleepHoursField control={control} />
        <RatingField
          label="Sleep quality"
          titles={SLEEP_QUALITY_TITLES}
          value={quality}
          onChange={setQuality}
        />
      </RowGroup>
      <FormNoteField control={control} name="note" label="Note" />
      {checkIn && (
        <Button
          title="Delete check-in"
          variant="plainDanger"
          onPress={() =>
            confirmDeletion({
              entryId: checkIn.id,
              description: `the check-in of ${preventLineBreaks(dateText)}`,
              onDeleted: closeWithoutPrompt,
            })
          }
        />
      )}
    </Sheet>
  );
}

/** A day has one check-in, so adding to a day that has one edits it. */
export function CheckInSheet(): ReactElement {
  const routeEntry = useRouteEntry(findCheckIn);
  if (!routeEntry) {
    return <MissingScreen />;
  }
  return <CheckInForm date={routeEntry.entry?.date ?? routeEntry.defaultDate} />;
}
