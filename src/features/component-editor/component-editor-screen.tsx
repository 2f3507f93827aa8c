import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { findSavedComponent } from '@/db/components';
import { getDayNumber } from '@/domain/cycle';
import { isRecorded } from '@/domain/dose';
import { findNextAmountDate } from '@/domain/edit-preview';
import { formatWeekCount } from '@/domain/plan-text';
import { getPlanRange } from '@/domain/schedule';
import { useFormatter } from '@/state/formatter-context';
import { useScreenRequest } from '@/state/screen-request';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useNow } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { FormScreen } from '@/ui/form-screen';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { StackHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { useFocusCheck } from '@/ui/use-focus-check';

import { AmountStepFields } from './amount-step-fields';
import {
  componentFormSchema,
  findCurrentStepIndex,
  getComponentFormValues,
  type ComponentFormOutput,
  type ComponentFormValues,
} from './component-form';
import { CountRow } from './count-row';
import { CurrentAmountCard } from './current-amount-card';
import { FrequencyFields } from './frequency-fields';
import { AmountField, ChangeItemRow, CustomNameField } from './item-fields';
import { ReminderRow } from './reminder-row';
import { TimeFields } from './time-fields';
import { componentEditorRequestAtom, type ComponentEditorRequest } from './use-component-editor';
import { useSchedulePreview } from './use-schedule-preview';

function ComponentEditor({
  draft,
  startDate,
  onSubmit,
  onRemove,
}: ComponentEditorRequest): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const hasFocus = useFocusCheck();
  const saved = useDatabaseQuery(findSavedComponent, draft.id);
  const isNew = draft.amount === null;
  const hasRecordedDoses = saved?.doses.some(isRecorded) ?? false;

  const { control, formState, handleSubmit, setError, setFocus, setValue } = useSchemaForm<
    ComponentFormValues,
    ComponentFormOutput
  >(componentFormSchema, getComponentFormValues(draft, formatter));
  const [item, steps] = useWatch({ control, name: ['item', 'amountSteps'] });
  const { preview, summary, isAnchorDirty, chooseAnchorDate } = useSchedulePreview({
    control,
    setValue,
    draft,
    startDate,
    saved,
    now,
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty || isAnchorDirty);
  const range = preview && getPlanRange(startDate, preview.component);
  const firstDate = (range ?? getPlanRange(startDate, draft)).startDate;
  // Steps added on this screen do not reorder its sections, which would move the focused field.
  const startsWithSteps = draft.amountSteps.length > 0;
  // The saved doses stand in while the schedule is invalid, so that typing does not swap the card.
  const amountDate = preview
    ? preview.nextAmountDate
    : findNextAmountDate({ keptDoses: saved?.doses ?? [], addedDoses: [] }, now.date);
  const hasNextDose = amountDate !== undefined;
  const currentStepIndex = findCurrentStepIndex(
    steps,
    getDayNumber(firstDate, amountDate ?? now.date),
  );
  const stepFields = (
    <AmountStepFields
      control={control}
      range={range}
      currentStepIndex={currentStepIndex}
      hasBadge={hasNextDose && firstDate <= now.date}
      today={now.date}
    />
  );

  /** Also closes the picker, which lies between this screen and the cycle for a new component. */
  function returnToCycle(): void {
    if (hasFocus()) {
      disableGuard();
      navigation.dispatch(StackActions.popToTop());
    }
  }

  function submitComponent(): void {
    if (!preview || preview.doses.length === 0) {
      setError('durationDays', { message: 'No dose falls in these days' }, { shouldFocus: true });
    } else if (preview.blocker) {
      setFocus('frequencyChoice');
    } else {
      onSubmit(preview.component);
      returnToCycle();
    }
  }

  function removeComponent(): void {
    if (saved && hasRecordedDoses) {
      onSubmit({ ...saved.component, stoppedAt: now.timestamp });
    } else {
      onRemove?.(draft.id);
    }
    returnToCycle();
  }

  return (
    <FormScreen
      header={<StackHeader title={item.customName === null ? item.itemName : 'Custom name'} />}
      footer={
        <>
          <Text variant="secondary" color="textSecondary" align="center">
            {summary}
          </Text>
          <Button
            title={isNew ? 'Add to cycle' : 'Done'}
            onPress={() => void handleSubmit(submitComponent)()}
          />
        </>
      }
    >
      {item.customName !== null && <CustomNameField control={control} />}
      {currentStepIndex === null ? (
        <AmountField control={control} />
      ) : (
        <CurrentAmountCard
          control={control}
          stepIndex={currentStepIndex}
          hasNextDose={hasNextDose}
          onChange={() => setFocus(`amountSteps.${currentStepIndex}.amount`)}
        />
      )}
      {startsWithSteps && stepFields}
      <SectionHeader title="How often" />
      <FrequencyFields
        control={control}
        preview={preview}
        now={now}
        onChooseAnchorDate={chooseAnchorDate}
      />
      <RowGroup>
        <TimeFields control={control} />
        <CountRow
          control={control}
          name="durationDays"
          title="Lasts"
          noun="day"
          hint={preview ? formatWeekCount(preview.component.durationDays) : undefined}
        />
        {hasRecordedDoses ? (
          <FieldRow
            title="Starts on"
            hint="The item and its start are fixed, because doses are logged."
          >
            <Text color="textSecondary">Day {draft.startOffsetDays + 1}</Text>
          </FieldRow>
        ) : (
          <CountRow
            control={control}
            name="startDay"
            title="Starts on"
            prefix="Day"
            hint={range ? formatter.formatRelativeDate(range.startDate, now.date) : undefined}
          />
        )}
        <ReminderRow control={control} />
        {!hasRecordedDoses && <ChangeItemRow control={control} setValue={setValue} />}
      </RowGroup>
      {!startsWithSteps && stepFields}
      {!isNew && (
        <Button
          title={hasRecordedDoses ? 'Stop and keep its history' : 'Remove from cycle'}
          variant="plainDanger"
          onPress={removeComponent}
        />
      )}
    </FormScreen>
  );
}

export function ComponentEditorScreen(): ReactElement {
  const request = useScreenRequest(componentEditorRequestAtom);
  return request ? <ComponentEditor {...request} /> : <MissingScreen />;
}
