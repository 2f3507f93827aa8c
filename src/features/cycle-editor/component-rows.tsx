import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { isStopped, type NamedComponent } from '@/domain/component';
import { MAX_COMPONENT_COUNT } from '@/domain/cycle';
import { AddRow } from '@/ui/add-row';
import { FieldError } from '@/ui/field-error';
import { Footnote } from '@/ui/footnote';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

import { ComponentRow } from './component-row';
import type { CycleFormControl } from './cycle-form';

interface ComponentRowsProps {
  control: CycleFormControl;
  onAdd: () => void;
  onEdit: (component: NamedComponent) => void;
}

export function ComponentRows({ control, onAdd, onEdit }: ComponentRowsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'components' });
  const startDate = useWatch({ control, name: 'startDate' });
  const components = field.value;
  const isFull =
    components.filter((component) => !isStopped(component)).length >= MAX_COMPONENT_COUNT;

  return (
    <>
      <SectionHeader title="What you take" />
      <RowGroup>
        {components.map((component) => (
          <ComponentRow
            key={component.id}
            startDate={startDate}
            component={component}
            onPress={() => onEdit(component)}
          />
        ))}
        {!isFull && <AddRow title="Add peptide or blend" onPress={onAdd} />}
      </RowGroup>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      {isFull && <Footnote>A cycle holds up to {MAX_COMPONENT_COUNT} items.</Footnote>}
    </>
  );
}
