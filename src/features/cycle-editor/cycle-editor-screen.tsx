import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { NamedComponent } from '@/domain/component';
import { upsertComponent, type CyclePlan } from '@/domain/cycle';
import {
  useComponentEditor,
  type ComponentDraft,
} from '@/features/component-editor/use-component-editor';
import { useDiscardGuard } from '@/features/forms/use-discard-guard';
import { useItemPicker, type ItemSelection } from '@/features/item-picker/use-item-picker';
import { getPlanPreview } from '@/features/plan-preview/plan-preview-query';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useSaveCycle } from '@/features/plan-preview/use-save-cycle';
import { useServices } from '@/services/services-context';
import { useDatabase } from '@/state/database-context';
import { useNow } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { MissingScreen } from '@/ui/missing-screen';
import { NoteField } from '@/ui/note-field';
import { StackHeader } from '@/ui/screen-header';
import { useTextField } from '@/ui/use-text-field';

import { ComponentRows } from './component-rows';
import { CycleFields } from './cycle-fields';
import {
  createComponentDraft,
  cycleFormSchema,
  PICKER_OPTIONS,
  type CycleFormControl,
  type CycleFormValues,
} from './cycle-form';
import { FirstItemPicker } from './first-item-picker';
import { OverlapNotices } from './overlap-notices';
import { PlanOverview } from './plan-overview';
import { useInitialPlan } from './use-initial-plan';

function NotesField({ control }: { control: CycleFormControl }): ReactElement {
  return <NoteField label="Notes" placeholder="Notes" {...useTextField(control, 'notes')} />;
}

function CycleEditor({
  initialPlan,
  isNew,
}: {
  initialPlan: CyclePlan;
  isNew: boolean;
}): ReactElement {
  const now = useNow();
  const navigation = useNavigation();
  const database = useDatabase();
  const { generateId } = useServices();
  const openItemPicker = useItemPicker();
  const openComponentEditor = useComponentEditor();
  const openPreview = usePlanPreview();
  const { isSaving, commitCycle } = useSaveCycle();

  const { control, formState, handleSubmit, setValue } = useSchemaForm<CycleFormValues, CyclePlan>(
    cycleFormSchema,
    {
      ...initialPlan,
      notes: initialPlan.notes ?? '',
    },
  );
  const { closeWithoutPrompt, disableGuard } = useDiscardGuard(isNew || formState.isDirty);
  const [startDate, components] = useWatch({ control, name: ['startDate', 'components'] });
  const draftPlan = { ...initialPlan, startDate, components };

  function setComponents(newComponents: NamedComponent[]): void {
    setValue('components', newComponents, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  }

  function editComponent(draft: ComponentDraft): void {
    openComponentEditor({
      draft,
      startDate,
      onSubmit: (component) => setComponents(upsertComponent(draftPlan, component).components),
      onRemove: (componentId) => setComponents(components.filter(({ id }) => id !== componentId)),
    });
  }

  function addComponent(selection: ItemSelection): void {
    // An item added to a running cycle starts today, so that it has no doses on earlier days.
    const firstDate = isNew ? startDate : now.date;
    editComponent(
      createComponentDraft({ id: generateId(), plan: draftPlan, selection, firstDate }),
    );
  }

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
      <CycleFields control={control} cycleId={initialPlan.id} today={now.date} />
      <ComponentRows
        control={control}
        onAdd={() => openItemPicker({ ...PICKER_OPTIONS, onSelect: addComponent })}
        onEdit={editComponent}
      />
      <OverlapNotices plan={draftPlan} today={now.date} />
      {components.length > 0 && <PlanOverview plan={draftPlan} now={now} />}
      <NotesField control={control} />
    </FormScreen>
  );
}

export function CycleEditorScreen(): ReactElement {
  const { plan, isNew } = useInitialPlan();
  const [firstComponent, setFirstComponent] = useState<NamedComponent>();

  if (!plan) {
    return <MissingScreen />;
  }
  const initialPlan = firstComponent ? upsertComponent(plan, firstComponent) : plan;
  if (initialPlan.components.length === 0) {
    return <FirstItemPicker plan={plan} onSubmit={setFirstComponent} />;
  }
  return <CycleEditor initialPlan={initialPlan} isNew={isNew} />;
}
