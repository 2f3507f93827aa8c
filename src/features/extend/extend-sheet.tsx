import Joi from 'joi';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';

import type { Database } from '@/db/database';
import { loadSavedComponent } from '@/db/plan-edits';
import { dayCountSchema } from '@/domain/component';
import type { SavedComponent } from '@/domain/component-edit';
import type { CyclePlan } from '@/domain/cycle';
import { DAYS_PER_WEEK } from '@/domain/dates';
import {
  extendComponent,
  listComponentsRunningToEnd,
  listExtendableComponents,
} from '@/domain/extension';
import { createNumberTextSchema } from '@/domain/field-schemas';
import { OverlapNotices } from '@/features/cycle-editor/overlap-notices';
import { ScopeChips } from '@/features/pause/scope-chips';
import { useRoutePlan } from '@/features/pause/use-route-plan';
import { getPlanPreview } from '@/features/plan-preview/plan-preview-query';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { useSchemaForm } from '@/state/use-schema-form';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { HeroNumberField } from '@/ui/hero-number-field';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';
import { useTextField } from '@/ui/use-text-field';

import { ExtensionRow } from './extension-row';

type ExtensionUnit = 'week' | 'day';

const UNIT_OPTIONS = [
  { value: 'week', title: 'Weeks' },
  { value: 'day', title: 'Days' },
] as const;

const extensionFormSchema = Joi.object<{ count: number }>({
  count: createNumberTextSchema(dayCountSchema),
});

/** Returns null while `text` is invalid. */
function parseCount(text: string, decimalSeparator: string): number | null {
  const result = extensionFormSchema.validate({ count: text }, { context: { decimalSeparator } });
  return result.error ? null : result.value.count;
}

function loadExtendableComponents(database: Database, plan: CyclePlan): SavedComponent[] {
  return listExtendableComponents(plan).map((component) =>
    loadSavedComponent(database, plan, component),
  );
}

const ExtensionUnitControl = memo(SegmentedControl<ExtensionUnit>);

function ExtendForm({ plan }: { plan: CyclePlan }): ReactElement {
  const now = useNow();
  const { decimalSeparator } = useFormatter().locale;
  const closeScreen = useCloseScreen();
  const openPreview = usePlanPreview();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [unit, setUnit] = useState<ExtensionUnit>('week');
  const { control, handleSubmit, setError, clearErrors } = useSchemaForm<
    { count: string },
    { count: number }
  >(extensionFormSchema, { count: '' });
  const countField = useTextField(control, 'count');

  const extendableComponents = useMemo(() => listExtendableComponents(plan), [plan]);
  const listedComponents = useDatabaseQuery(loadExtendableComponents, plan).filter(
    ({ component }) => selectedId === null || component.id === selectedId,
  );
  const targetIds =
    selectedId === null ? listComponentsRunningToEnd(plan).map(({ id }) => id) : [selectedId];
  const targetComponents = listedComponents.filter(({ component }) =>
    targetIds.includes(component.id),
  );
  const count = parseCount(countField.value, decimalSeparator);
  const daysPerUnit = unit === 'week' ? DAYS_PER_WEEK : 1;
  const components = plan.components.map((component) => {
    const target = targetComponents.find((saved) => saved.component.id === component.id);
    return target && count !== null ? extendComponent(target, count * daysPerUnit, now) : component;
  });
  const extendedPlan = { ...plan, components };
  const { edits, refusalMessage } = useDatabaseQuery(getPlanPreview, extendedPlan, now);

  const selectScope = useCallback(
    (componentId: string | null) => {
      setSelectedId(componentId);
      clearErrors();
    },
    [clearErrors],
  );

  const selectUnit = useCallback(
    (newUnit: ExtensionUnit) => {
      setUnit(newUnit);
      clearErrors();
    },
    [clearErrors],
  );

  function reviewExtension(): void {
    if (edits.some(({ addedDoses }) => addedDoses.length > 0)) {
      openPreview({ plan: extendedPlan, onSaved: closeScreen });
    } else {
      setError('count', { message: refusalMessage ?? 'No dose falls in these days' });
    }
  }

  return (
    <Sheet
      title="Extend"
      subtitle={plan.name}
      footer={
        <Button title="Review extension" onPress={() => void handleSubmit(reviewExtension)()} />
      }
    >
      <ScopeChips
        components={extendableComponents}
        selectedId={selectedId}
        onSelect={selectScope}
      />
      <HeroNumberField
        label="Extend by"
        inputMode="numeric"
        suffix={count === 1 ? unit : `${unit}s`}
        autoFocus
        {...countField}
        error={refusalMessage ?? countField.error}
      >
        <ExtensionUnitControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={selectUnit}
        />
      </HeroNumberField>
      <RowGroup>
        {listedComponents.map((saved) => (
          <ExtensionRow
            key={saved.component.id}
            saved={saved}
            addedDoses={edits.find((edit) => edit.component.id === saved.component.id)?.addedDoses}
          />
        ))}
      </RowGroup>
      {targetComponents.length < listedComponents.length && (
        <Footnote>An item that ends earlier stays as it is. Choose it above to extend it.</Footnote>
      )}
      <OverlapNotices plan={extendedPlan} now={now} />
    </Sheet>
  );
}

export function ExtendSheet(): ReactElement {
  const plan = useRoutePlan();
  return plan ? <ExtendForm plan={plan} /> : <MissingScreen />;
}
