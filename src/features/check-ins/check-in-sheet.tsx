import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { deleteCheckIn, findCheckIn, findCheckInOnDate, saveCheckIn } from '@/db/check-ins';
import { sleepHoursSchema, type CheckIn } from '@/domain/check-in';
import type { LocalDate } from '@/domain/dates';
import { createNumberTextSchema, noteTextSchema } from '@/domain/field-schemas';
import { ratingSchema } from '@/domain/rating';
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
import { NO_BREAK_SPACE } from '@/ui/no-break-space';
import { NoteField } from '@/ui/note-field';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useTextField } from '@/ui/use-text-field';

import { MOOD_ICONS, MOOD_TITLES, SLEEP_QUALITY_TITLES } from './check-in-text';
import { SleepHoursField } from './sleep-hours-field';

type FormOutput = Omit<CheckIn, 'id' | 'date'>;

interface FormValues extends Pick<CheckIn, 'mood' | 'sleepQuality'> {
  sleepHours: string;
  note: string;
}

const formSchema = Joi.object({
  mood: ratingSchema.allow(null),
  sleepHours: createNumberTextSchema(sleepHoursSchema).empty('').default(null),
  sleepQuality: ratingSchema.allow(null),
  note: noteTextSchema,
});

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
  const { control, formState, handleSubmit } = useSchemaForm<FormValues, FormOutput>(formSchema, {
    mood: checkIn?.mood ?? null,
    sleepHours: savedHours === null ? '' : formatter.formatNumber(savedHours),
    sleepQuality: checkIn?.sleepQuality ?? null,
    note: checkIn?.note ?? '',
  });
  const { closeWithoutPrompt } = useDiscardGuard(formState.isDirty);
  const { value: mood, onChange: setMood } = useController({ control, name: 'mood' }).field;
  const { value: quality, onChange: setQuality } = useController({
    control,
    name: 'sleepQuality',
  }).field;
  const hoursField = useTextField(control, 'sleepHours');
  const noteField = useTextField(control, 'note');
  const isEmpty =
    mood === null && quality === null && hoursField.value === '' && noteField.value.trim() === '';

  function submitCheckIn(values: FormOutput): void {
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
        <SleepHoursField {...hoursField} />
        <RatingField
          label="Sleep quality"
          titles={SLEEP_QUALITY_TITLES}
          value={quality}
          onChange={setQuality}
        />
      </RowGroup>
      <NoteField label="Note" {...noteField} />
      {checkIn && (
        <Button
          title="Delete check-in"
          variant="plainDanger"
          onPress={() =>
            confirmDeletion({
              entryId: checkIn.id,
              description: `the check-in of ${dateText.replaceAll(' ', NO_BREAK_SPACE)}`,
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
