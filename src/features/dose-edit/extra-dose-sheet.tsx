import { router, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { ComponentInCycle } from '@/db/components';
import { logExtraDose } from '@/db/dose-edits';
import type { Unit } from '@/domain/amount';
import { combineDateAndTime, getDatePart, getTimePart, type LocalDate } from '@/domain/dates';
import { UnloggedDoseBanner } from '@/features/doses/unlogged-dose-banner';
import { DateTimeRows } from '@/features/forms/date-time-rows';
import { FormNoteField } from '@/features/forms/form-note-field';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useNow } from '@/state/use-now';
import { useRouteDate } from '@/state/use-route-date';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { HeroNumberField } from '@/ui/hero-number-field';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useTextField } from '@/ui/use-text-field';

import { doseDraftAtom } from './dose-draft';
import {
  doseFormSchema,
  getTakenAtError,
  type DoseFormOutput,
  type DoseFormValues,
} from './dose-form';
import { listExtraDoseTargets } from './extra-dose-targets';
import { InjectionFields } from './injection-fields';

interface AmountFieldProps {
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
  unit: Unit;
}

function AmountField({ control, unit }: AmountFieldProps): ReactElement {
  const field = useTextField(control, 'amount');
  return <HeroNumberField label="Amount taken" suffix={unit} autoFocus {...field} />;
}

function ExtraDoseForm({
  target,
  date,
}: {
  target: ComponentInCycle;
  date: LocalDate;
}): ReactElement {
  const { id: componentId, itemName, unit } = target.component;
  const now = useNow();
  const setDraft = useSetAtom(doseDraftAtom);
  const writeDose = useDatabaseMutation(logExtraDose, {
    successMessage: 'Extra dose logged',
    isSingleUse: true,
  });
  const { control, formState, getValues, handleSubmit } = useSchemaForm<
    DoseFormValues,
    DoseFormOutput
  >(doseFormSchema, {
    state: 'taken',
    amount: '',
    takenAt: combineDateAndTime(date, getTimePart(now.dateTime)),
    site: null,
    selectedVialId: undefined,
    note: '',
  });
  const { closeWithoutPrompt, disableGuard } = useDiscardGuard(formState.isDirty);
  const { value: takenAt, onChange: setTakenAt } = useController({
    control,
    name: 'takenAt',
  }).field;

  function saveDose({ amount, site, selectedVialId, note }: DoseFormOutput): void {
    if (writeDose({ componentId, amount, unit, takenAt, site, selectedVialId, note }).isSuccess) {
      closeWithoutPrompt();
    }
  }

  function openPlannedDose(doseId: string): void {
    if (!formState.isDirty) {
      router.replace(`/dose/${doseId}`);
      return;
    }
    setDraft({ doseId, values: getValues(), unit });
    disableGuard();
    router.replace(`/dose/${doseId}?state=taken`);
  }

  return (
    <Sheet
      title="Extra dose"
      subtitle={`${itemName} · ${target.cycleName}`}
      footer={<Button title="Log dose" onPress={() => void handleSubmit(saveDose)()} />}
    >
      <UnloggedDoseBanner
        item={target.component}
        date={getDatePart(takenAt)}
        now={now}
        onOpenDose={openPlannedDose}
      />
      <AmountField control={control} unit={unit} />
      <DateTimeRows
        value={takenAt}
        maximumDate={now.date}
        error={getTakenAtError(null, takenAt, now)}
        onChange={setTakenAt}
      />
      <InjectionFields item={target.component} now={now} control={control} />
      <FormNoteField control={control} name="note" label="Note" />
    </Sheet>
  );
}

export function ExtraDoseSheet(): ReactElement {
  const { cycleId } = useLocalSearchParams<{ cycleId?: string }>();
  const date = useRouteDate();
  const targets = useDatabaseQuery(listExtraDoseTargets, date).filter(
    ({ component }) => cycleId === undefined || component.cycleId === cycleId,
  );
  const [selectedTarget, setSelectedTarget] = useState(
    targets.length === 1 ? targets[0] : undefined,
  );

  if (selectedTarget) {
    return <ExtraDoseForm target={selectedTarget} date={date} />;
  }
  if (targets.length === 0) {
    return <MissingScreen />;
  }
  return (
    <Sheet title="Extra dose" subtitle="What did you take?">
      <RowGroup>
        {targets.map((target) => (
          <ListRow
            key={target.component.id}
            title={target.component.itemName}
            subtitle={target.cycleName}
            onPress={() => setSelectedTarget(target)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
