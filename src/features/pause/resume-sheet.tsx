import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';

import { listActiveComponents, type CyclePlan } from '@/domain/cycle';
import { findResumablePause, isDatePaused, resumeComponent } from '@/domain/pause';
import { usePlanPreview } from '@/features/plan-preview/use-plan-preview';
import { useFormatter } from '@/state/formatter-context';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { ScopeChips } from './scope-chips';
import { useRoutePlan } from './use-route-plan';

function ResumeForm({ plan }: { plan: CyclePlan }): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const openPreview = usePlanPreview();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const pauses = listActiveComponents(plan).flatMap((component) => {
    const range = findResumablePause(component, now);
    return range ? { component, range } : [];
  });
  // The chosen component's pause can end while the sheet is open.
  const selectedId = pauses.some(({ component }) => component.id === chosenId) ? chosenId : null;
  const selectedPauses = pauses.filter(
    ({ component }) => selectedId === null || component.id === selectedId,
  );
  const hasStarted = isDatePaused(
    selectedPauses.map(({ range }) => range),
    now.date,
  );

  function reviewResume(): void {
    const context = { startDate: plan.startDate, now };
    const components = plan.components.map((component) => {
      const isSelected = selectedPauses.some((pause) => pause.component === component);
      return isSelected ? resumeComponent(component, context) : component;
    });
    openPreview({ plan: { ...plan, components }, onSaved: closeScreen });
  }

  if (pauses.length === 0) {
    return (
      <Sheet
        title="Resume"
        subtitle={plan.name}
        footer={<Button title="Done" onPress={closeScreen} />}
      >
        <EmptyState icon={Play} title="The pause is over" message="Doses continue as planned." />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={hasStarted ? 'Resume' : 'Cancel pause'}
      subtitle={plan.name}
      footer={
        <Button
          title={hasStarted ? 'Review and resume' : 'Review changes'}
          onPress={reviewResume}
        />
      }
    >
      <ScopeChips
        components={pauses.map(({ component }) => component)}
        selectedId={selectedId}
        onSelect={setChosenId}
      />
      <RowGroup>
        {selectedPauses.map(({ component, range }) => (
          <ListRow
            key={component.id}
            title={component.itemName}
            subtitle={`${range.startDate <= now.date ? 'Paused' : 'Pause planned for'} ${formatter.formatDateRange(range, now.date)}`}
          />
        ))}
      </RowGroup>
      <Footnote>If the pause moved the end date, it moves back.</Footnote>
    </Sheet>
  );
}

export function ResumeSheet(): ReactElement {
  const plan = useRoutePlan();
  return plan ? <ResumeForm plan={plan} /> : <MissingScreen />;
}
