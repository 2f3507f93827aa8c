import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getComponent } from '@/db/components';
import { editDose, type DoseOutcome } from '@/db/dose-edits';
import { getDatePart } from '@/domain/dates';
import { parseDecimal } from '@/domain/decimal';
import { joinNotes, type DoseState, type DoseWithVial } from '@/domain/dose';
import { canUndoDose, hasFixedState, resetDose } from '@/domain/dose-actions';
import { useEarlyDoseCheck } from '@/features/doses/use-early-dose-check';
import { findComponentWithAmount, useFollowUpOffers } from '@/features/doses/use-follow-up-offers';
import { FormNoteField } from '@/features/forms/form-note-field';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseMutation } from '@/state/use-database-mutation';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useNow } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { RowGroup } from '@/ui/row-group';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';

import { getDraftValues, useDoseDraft } from './dose-draft';
import {
  doseFormSchema,
  getInitialTakenAt,
  type DoseFormOutput,
  type DoseFormValues,
} from './dose-form';
import { DoseOptions } from './dose-options';
import { InjectionFields } from './injection-fields';
import { PlanComparison } from './plan-comparison';
import { PlannedRows } from './planned-rows';
import { RecentDoseBanner } from './recent-dose-banner';
import { useDoseSubtitle } from './use-dose-subtitle';

const RECORDED_OPTIONS: SegmentOption<DoseState>[] = [
  { value: 'taken', title: 'Taken' },
  { value: 'skipped', title: 'Skipped' },
];
const ALL_OPTIONS: SegmentOption<DoseState>[] = [
  ...RECORDED_OPTIONS,
  { value: 'pending', title: 'Not logged' },
];

const StateControl = memo(SegmentedControl<DoseState>);

/** Corrects a recorded dose, or records a pending one with values other than the plan's. */
export const DoseEditForm = memo(function DoseEditForm({
  dose,
}: {
  dose: DoseWithVial;
}): ReactElement {
  const { toast } = useServices();
  const now = useNow();
  const formatter = useFormatter();
  const subtitle = useDoseSubtitle(dose);
  const checkEarlyDoses = useEarlyDoseCheck();
  const { offerShift, offerShiftReversal, offerAmount } = useFollowUpOffers();
  const writeEdit = useDatabaseMutation(editDose, { isSingleUse: true });

  // Taking a skipped dose undoes the skip first, which can give it a newer amount and unit.
  const plan = useDatabaseQuery(getComponent, dose.componentId);
  const doseToTake = dose.state === 'skipped' ? resetDose(dose, plan, now.date) : dose;

  const savedValues: DoseFormValues = {
    state: dose.state === 'pending' ? 'taken' : dose.state,
    amount: formatter.formatNumber(doseToTake.amountTaken ?? doseToTake.plannedAmount),
    takenAt: getInitialTakenAt(dose, now),
    site: dose.site,
    selectedVialId: undefined,
    note: dose.note ?? '',
  };
  const draft = useDoseDraft(dose.id);
  const { control, formState, handleSubmit } = useSchemaForm<DoseFormValues, DoseFormOutput>(
    doseFormSchema,
    draft ? getDraftValues(draft, doseToTake, savedValues.amount) : savedValues,
  );
  const hasUnsavedChanges = formState.isDirty || draft !== null;
  const { closeWithoutPrompt } = useDiscardGuard(hasUnsavedChanges);
  const { value: state, onChange: setState } = useController({ control, name: 'state' }).field;

  const typedAmount = parseDecimal(
    useWatch({ control, name: 'amount' }),
    formatter.locale.decimalSeparator,
  );
  const amountTaken = state === 'taken' && 'value' in typedAmount ? typedAmount.value : null;
  const canReuseAmount =
    useDatabaseQuery(findComponentWithAmount, { ...doseToTake, amountTaken }, now) !== null;
  const [isReuseSelected, setIsReuseSelected] = useState(false);
  const reusesAmount = canReuseAmount && isReuseSelected;

  const staysPending = dose.state === 'pending' && state === 'pending';
  const submitTitle = dose.state === 'pending' && state === 'taken' ? 'Mark taken' : 'Save';
  const canBePending = dose.state === 'pending' || canUndoDose(dose, now);

  function hasChanges(note: string | null): boolean {
    if (state !== dose.state) {
      return true;
    }
    // The note is the only field of a dose that is not taken.
    return state === 'taken' ? formState.isDirty || reusesAmount : note !== dose.note;
  }

  function saveDose(doseId: string, { note, ...values }: DoseFormOutput): void {
    const outcome: DoseOutcome =
      state === 'taken' ? { ...values, state, unit: doseToTake.unit } : { state };
    if (!writeEdit({ doseId, outcome, note }).isSuccess) {
      return;
    }
    toast.showSuccess(staysPending ? 'Note saved' : 'Dose saved');
    closeWithoutPrompt();
    const savedDate = dose.actualAt && getDatePart(dose.actualAt);
    if (state !== 'taken') {
      offerShiftReversal(dose);
    } else if (reusesAmount) {
      offerAmount(doseId);
    } else if (getDatePart(values.takenAt) !== savedDate) {
      offerShift(doseId);
    }
  }

  function takeDose(output: DoseFormOutput): void {
    checkEarlyDoses({
      doses: [dose],
      takenAt: output.takenAt,
      onConfirm: ([chosenDose = dose]) => {
        if (chosenDose.id === dose.id) {
          saveDose(dose.id, output);
        } else if (chosenDose.unit === doseToTake.unit) {
          // The choice shows the planned amount of `chosenDose`, which only a typed one replaces.
          const isAmountEdited = output.amount !== doseToTake.plannedAmount;
          saveDose(chosenDose.id, {
            ...output,
            amount: isAmountEdited ? output.amount : chosenDose.plannedAmount,
            note: joinNotes(chosenDose.note, output.note),
          });
        } else {
          // The typed amount must not be saved under another unit.
          router.replace(`/dose/${chosenDose.id}?state=taken`);
        }
      },
    });
  }

  function submitForm(output: DoseFormOutput): void {
    if (!hasChanges(output.note)) {
      closeWithoutPrompt();
    } else if (state === 'taken' && dose.state !== 'taken') {
      takeDose(output);
    } else {
      saveDose(dose.id, output);
    }
  }

  return (
    <Sheet
      title={dose.itemName}
      subtitle={subtitle}
      footer={<Button title={submitTitle} onPress={() => void handleSubmit(submitForm)()} />}
    >
      {!hasFixedState(dose) && (
        <StateControl
          label="State"
          options={canBePending ? ALL_OPTIONS : RECORDED_OPTIONS}
          value={state}
          onChange={setState}
        />
      )}
      <RecentDoseBanner dose={dose} />
      {state === 'taken' ? (
        <PlanComparison dose={doseToTake} now={now} control={control} />
      ) : (
        <PlannedRows dose={dose} today={now.date} />
      )}
      {canReuseAmount && (
        <RowGroup>
          <SwitchRow
            title="Use for later doses too"
            value={isReuseSelected}
            onChange={setIsReuseSelected}
          />
        </RowGroup>
      )}
      {state === 'taken' && (
        <InjectionFields item={plan.component} savedDose={dose} now={now} control={control} />
      )}
      <FormNoteField control={control} name="note" label="Note" />
      <DoseOptions
        dose={dose}
        now={now}
        hasUnsavedChanges={hasUnsavedChanges}
        onDone={closeWithoutPrompt}
      />
      <Footnote>
        {reusesAmount ? 'You will see the change to your plan first.' : 'Your plan stays as it is.'}
      </Footnote>
    </Sheet>
  );
});
