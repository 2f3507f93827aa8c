import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { NamedComponent } from '@/domain/component';
import { upsertComponent, type CyclePlan } from '@/domain/cycle';
import { FormNoteField } from '@/features/forms/form-note-field';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { getPlanPreview } from '@/features/plan-preview/plan-preview-query';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useSaveCycle } from '@/features/plan-preview/use-save-cycle';
import { useDatabase } from '@/state/database-context';
import { useNow } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { MissingScreen } from '@/ui/missing-screen';
import { StackHeader } from '@/ui/screen-header';

import { ComponentRows } from './component-rows';
import { CycleFields } from './cycle-fields';
import { cycleFormSchema, type CycleFormValues } from './cycle-form';
import { FirstItemPicker } from './first-item-picker';
import { OverlapNotices } from './overlap-notices';
import { PlanOverview } from './plan-overview';
import { useInitialPlan } from './use-initial-plan';
import { useStartDateFit } from './use-start-date-fit';

interface CycleEditorProps {
  initialPlan: CyclePlan;
  isNew: boolean;
  /** A repeat keeps its number of doses when its start date changes. */
  isRepeat: boolean;
}

function CycleEditor({ initialPlan, isNew, isRepeat }: CycleEditorProps): ReactElement {
  const now = useNow();
  const navigation = useNavigation();
  const database = useDatabase();
  const openPreview = usePlanPreview();
  const { isSaving, commitCycle } = useSaveCycle();

  const { control, formState, getValues, handleSubmit, setValue } = useSchemaForm<
    CycleFormValues,
    CyclePlan
  >(cycleFormSchema, {
    ...initialPlan,
    notes: initialPlan.notes ?? '',
  });
  // The first item of a new cycle is entered before this form mounts. A repeat's items are copies.
  const hasEnteredFirstItem = isNew && !isRepeat;
  const { closeWithoutPrompt, disableGuard } = useDiscardGuard(
    formState.isDirty || hasEnteredFirstItem,
  );
  const [startDate, components] = useWatch({ control, name: ['startDate', 'components'] });
  const draftPlan = useMemo(
    () => ({ ...initialPlan, startDate, components }),
    [components, initialPlan, startDate],
  );
  // An item added to a running cycle starts today, so that it has no doses on earlier days.
  const firstDate = isNew ? startDate : now.date;
  const fitComponents = useStartDateFit(getValues, setValue);

  /** Compares with the database, since a tapped reminder can lead to a plan edit over this screen. */
  function requiresPreview(plan: CyclePlan): boolean {
    const { edits, refusalMessage } = getPlanPreview(database, plan, now);
    return edits.length > 0 || refusalMessage !== undefined;
  }

  /** The guard dispatches the action again, which works only if the root stack is its source. */
  function replaceWithTimeline(cycleId: string): void {
    disableGuard();
    navigation.getParent()?.dispatch(StackActions.replace('cycle/[cycleId]', { cycleId }));
  }

  async function submitPlan(plan: CyclePlan): Promise<void> {
    if (!isNew && requiresPreview(plan)) {
      openPreview({ plan, onSaved: closeWithoutPrompt });
      return;
    }
    if (!(await commitCycle({ plan }))) {
      return;
    }
    if (isNew) {
      replaceWithTimeline(plan.id);
    } else {
      closeWithoutPrompt();
    }
  }

  return (
    <FormScreen
      header={<StackHeader leading="close" title={isNew ? 'New cycle' : 'Edit cycle'} />}
      footer={
        <Button
          title={isSaving ? 'Saving…' : 'Save cycle'}
          disabled={isSaving}
          onPress={() => void handleSubmit(submitPlan)()}
        />
      }
    >
      <CycleFields
        control={control}
        cycleId={initialPlan.id}
        today={now.date}
        onStartDateChange={isRepeat ? fitComponents : undefined}
      />
      <ComponentRows control={control} plan={draftPlan} firstDate={firstDate} />
      <OverlapNotices plan={draftPlan} now={now} />
      {components.length > 0 && <PlanOverview plan={draftPlan} now={now} />}
      <FormNoteField control={control} name="notes" label="Notes" placeholder="Notes" />
    </FormScreen>
  );
}

export function CycleEditorScreen(): ReactElement {
  const { plan, isNew, isRepeat } = useInitialPlan();
  const [firstComponent, setFirstComponent] = useState<NamedComponent>();

  if (!plan) {
    return <MissingScreen />;
  }
  const initialPlan = firstComponent ? upsertComponent(plan, firstComponent) : plan;
  if (initialPlan.components.length === 0) {
    return <FirstItemPicker plan={plan} onSubmit={setFirstComponent} />;
  }
  return <CycleEditor initialPlan={initialPlan} isNew={isNew} isRepeat={isRepeat} />;
}
