import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isStopped } from '@/domain/component';
import { MAX_COMPONENT_COUNT, upsertComponent, type CyclePlan } from '@/domain/cycle';
import type { LocalDate } from '@/domain/dates';
import {
  useComponentEditor,
  type ComponentDraft,
} from '@/features/component-editor/use-component-editor';
import { useItemPicker, type ItemSelection } from '@/features/item-picker/use-item-picker';
import { useServices } from '@/services/services-context';
import { AddRow } from '@/ui/add-row';
import { FieldError } from '@/ui/field-error';
import { Footnote } from '@/ui/footnote';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { ComponentRow } from './component-row';
import { createComponentDraft, PICKER_OPTIONS, type CycleFormControl } from './cycle-form';

interface ComponentRowsProps {
  control: CycleFormControl;
  /** Has the form's current start date and components. */
  plan: CyclePlan;
  /** The day on which an added component starts. */
  firstDate: LocalDate;
}

export const ComponentRows = memo(function ComponentRows({
  control,
  plan,
  firstDate,
}: ComponentRowsProps): ReactElement {
  const { startDate, components } = plan;
  const { generateId } = useServices();
  const openItemPicker = useItemPicker();
  const openComponentEditor = useComponentEditor();
  const { field, fieldState } = useController({ control, name: 'components' });
  const { onChange: setComponents } = field;
  const isFull =
    components.filter((component) => !isStopped(component)).length >= MAX_COMPONENT_COUNT;

  function editComponent(draft: ComponentDraft): void {
    openComponentEditor({
      draft,
      startDate,
      onSubmit: (component) => setComponents(upsertComponent(plan, component).components),
      onRemove: (componentId) => setComponents(components.filter(({ id }) => id !== componentId)),
    });
  }

  function addComponent(selection: ItemSelection): void {
    editComponent(createComponentDraft({ id: generateId(), plan, selection, firstDate }));
  }

  return (
    <>
      <SectionHeader title="What you take" />
      <RowGroup>
        {components.map((component) => (
          <ComponentRow
            key={component.id}
            startDate={startDate}
            component={component}
            onPress={() => editComponent(component)}
          />
        ))}
        {!isFull && (
          <AddRow
            title="Add peptide or blend"
            onPress={() => openItemPicker({ ...PICKER_OPTIONS, onSelect: addComponent })}
          />
        )}
      </RowGroup>
      {fieldState.error && (
        <FieldError message={fieldState.error.message} style={styles.listError} />
      )}
      {isFull && <Footnote>A cycle holds up to {MAX_COMPONENT_COUNT} items.</Footnote>}
    </>
  );
});

const styles = StyleSheet.create({
  listError: { paddingHorizontal: spacing.xs },
});
