import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ComponentSummary } from '@/db/summary-doses';
import type { LocalDate } from '@/domain/dates';
import { getDoseQuantity } from '@/domain/dose';
import { formatQuantity } from '@/features/vials/vial-text';
import { useFormatter } from '@/state/formatter-context';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';

interface ExtraDosesSectionProps {
  components: ComponentSummary[];
  today: LocalDate;
}

export function ExtraDosesSection({
  components,
  today,
}: ExtraDosesSectionProps): ReactElement | null {
  const formatter = useFormatter();
  const rows = components.flatMap(({ component, extraDoses }) =>
    extraDoses.map((dose) => ({ dose, itemName: component.itemName })),
  );

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Extra doses" detail="Outside the plan" />
      <RowGroup>
        {rows.map(({ dose, itemName }) => (
          <ListRow
            key={dose.id}
            title={itemName}
            subtitle={[
              formatQuantity(getDoseQuantity(dose), formatter),
              formatter.formatInlineDateTime(dose.scheduledAt, today),
            ].join(' · ')}
            onPress={() => router.navigate(`/dose/${dose.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
