import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { isStopped, type NamedComponent } from '@/domain/component';
import { MAX_COMPONENT_COUNT } from '@/domain/cycle';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { formatCadence, formatPlanAmounts, formatPlanSpan } from '@/domain/plan-text';
import { getPlanRange } from '@/domain/schedule';
import { useFormatter } from '@/state/formatter-context';
import { AddRow } from '@/ui/add-row';
import { FieldError } from '@/ui/field-error';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

import type { CycleFormControl } from './cycle-form';

interface ComponentRowsProps {
  control: CycleFormControl;
  onAdd: () => void;
  onEdit: (component: NamedComponent) => void;
}

export function ComponentRows({ control, onAdd, onEdit }: ComponentRowsProps): ReactElement {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'components' });
  const startDate = useWatch({ control, name: 'startDate' });
  const components = field.value;
  const isFull =
    components.filter((component) => !isStopped(component)).length >= MAX_COMPONENT_COUNT;

  /** Names the day of a weekly component, because it moves with the cycle's start date. */
  function formatSchedule(component: NamedComponent): string {
    const cadence = formatCadence(component, formatter);
    if (component.everyN !== DAYS_PER_WEEK) {
      return cadence;
    }
    const anchorDate = component.anchorDate ?? getPlanRange(startDate, component).startDate;
    return `${cadence} on ${formatter.formatDate(anchorDate, 'shortWeekday')}`;
  }

  function formatSummary(component: NamedComponent): string {
    return [
      formatPlanAmounts(component, formatter),
      formatSchedule(component),
      formatPlanSpan(component),
    ].join(' · ');
  }

  return (
    <>
      <SectionHeader title="What you take" />
      <RowGroup>
        {components.map((component) => (
          <ListRow
            key={component.id}
            title={component.itemName}
            subtitle={isStopped(component) ? 'Stopped' : formatSummary(component)}
            onPress={isStopped(component) ? undefined : (): void => onEdit(component)}
          />
        ))}
        {!isFull && <AddRow title="Add peptide or blend" onPress={onAdd} />}
      </RowGroup>
      {fieldState.error && <FieldError message={fieldState.error.message} />}
      {isFull && <Footnote>A cycle holds up to {MAX_COMPONENT_COUNT} items.</Footnote>}
    </>
  );
}
