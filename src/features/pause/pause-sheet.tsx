import { useState, type ReactElement } from 'react';

import type { Database } from '@/db/database';
import { loadSavedComponent } from '@/db/plan-edits';
import type { SavedComponent } from '@/domain/component-edit';
import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { countDaysInRange, getLaterDate } from '@/domain/dates';
import { isUpcoming } from '@/domain/dose';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { DateField } from '@/features/forms/date-time-fields';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { useCloseScreen } from '@/ui/use-close-screen';

import { createPausedPlan, getInitialPauseRange } from './pause-draft';
import { ScopeChips } from './scope-chips';
import { useRoutePlan } from './use-route-plan';

function listPausableComponents(database: Database, plan: CyclePlan, now: Now): SavedComponent[] {
  return listActiveComponents(plan)
    .map((component) => loadSavedComponent(database, plan, component))
    .filter(({ doses }) => doses.some((dose) => isUpcoming(dose, now)));
}

function PauseForm({ plan }: { plan: CyclePlan }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const openPreview = usePlanPreview();
  const pausableComponents = useDatabaseQuery(listPausableComponents, plan, now);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [range, setRange] = useState(() => getInitialPauseRange(pausableComponents, now));
  const [keepsDoseCount, setKeepsDoseCount] = useState(true);

  const savedComponents = pausableComponents.filter(
    ({ component }) => selectedId === null || component.id === selectedId,
  );
  const draft = createPausedPlan({ plan, savedComponents, range, keepsDoseCount, formatter, now });

  function reviewPause(): void {
    if ('plan' in draft) {
      openPreview({ plan: draft.plan, onSaved: closeScreen });
    }
  }

  return (
    <Sheet
      title="Pause"
      subtitle={plan.name}
      footer={<Button title="Review pause" disabled={'error' in draft} onPress={reviewPause} />}
    >
      <ScopeChips
        components={pausableComponents.map(({ component }) => component)}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <RowGroup>
        <FieldRow title="First day off">
          <DateField
            label="First day off"
            value={range.startDate}
            minimumDate={now.date}
            onChange={(startDate) =>
              setRange({ startDate, endDate: getLaterDate(startDate, range.endDate) })
            }
          />
        </FieldRow>
        <FieldRow
          title="Last day off"
          hint={`${formatCount(countDaysInRange(range), 'day')} without doses`}
          error={'error' in draft ? draft.error : undefined}
        >
          <DateField
            label="Last day off"
            value={range.endDate}
            minimumDate={range.startDate}
            onChange={(endDate) => setRange({ ...range, endDate })}
          />
        </FieldRow>
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Keep the number of doses"
          subtitle={keepsDoseCount ? 'The end date moves.' : 'The end date stays.'}
          value={keepsDoseCount}
          onChange={setKeepsDoseCount}
        />
      </RowGroup>
    </Sheet>
  );
}

export function PauseSheet(): ReactElement {
  const plan = useRoutePlan();
  return plan ? <PauseForm plan={plan} /> : <MissingScreen />;
}
