import { useState, type ReactElement } from 'react';

import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { findResumablePause, resumeComponent } from '@/domain/pause';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useFormatter } from '@/state/formatter-context';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { KeepCountSwitch, ScopeChips } from './pause-controls';
import { useRoutePlan } from './use-route-plan';

function ResumeForm({ plan }: { plan: CyclePlan }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const openPreview = usePlanPreview();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [keepsDoseCount, setKeepsDoseCount] = useState(true);

  const pauses = listActiveComponents(plan).flatMap((component) => {
    const range = findResumablePause(component, now);
    return range ? { component, range } : [];
  });
  const selectedPauses = pauses.filter(
    ({ component }) => selectedId === null || component.id === selectedId,
  );

  function reviewResume(): void {
    const options = { startDate: plan.startDate, keepsDoseCount, now };
    const components = plan.components.map((component) => {
      const isSelected = selectedPauses.some((pause) => pause.component === component);
      return isSelected ? resumeComponent(component, options) : component;
    });
    openPreview({ plan: { ...plan, components }, onSaved: closeScreen });
  }

  return (
    <Sheet
      title="Resume"
      subtitle={plan.name}
      footer={<Button title="Review and resume" onPress={reviewResume} />}
    >
      <ScopeChips
        components={pauses.map(({ component }) => component)}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <RowGroup>
        {selectedPauses.map(({ component, range }) => (
          <ListRow
            key={component.id}
            title={component.itemName}
            subtitle={`Paused ${formatter.formatDateRange(range, now.date)}`}
          />
        ))}
      </RowGroup>
      <KeepCountSwitch value={keepsDoseCount} onChange={setKeepsDoseCount} />
    </Sheet>
  );
}

export function ResumeSheet(): ReactElement {
  const plan = useRoutePlan();
  return plan ? <ResumeForm plan={plan} /> : <MissingScreen />;
}
