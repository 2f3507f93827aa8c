import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getComponent } from '@/db/components';
import type { LocalDate } from '@/domain/dates';
import { getDoseDate, getDoseQuantity, type DoseWithVial } from '@/domain/dose';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { AddRow } from '@/ui/add-row';
import { Banner } from '@/ui/banner';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

import { describeDiscardDate } from './dose-vial-text';
import { DrawCard } from './draw-card';
import { useNewVial } from './use-new-vial';
import { formatVialSummary } from './vial-text';

interface PendingDoseProps {
  dose: DoseWithVial;
  today: LocalDate;
}

/** Converts a pending dose with its item's open vial, if there is one. */
export function DoseDraw({ dose, today }: PendingDoseProps): ReactElement | null {
  const vial = dose.openVial;

  if (vial === null) {
    return null;
  }
  const discardText = describeDiscardDate(vial, getDoseDate(dose), today);
  return (
    <>
      {discardText !== null && <Banner icon={TriangleAlert} tone="warning" message={discardText} />}
      <DrawCard vial={vial} dose={getDoseQuantity(dose)} />
    </>
  );
}

/** Names the vial that a pending dose would be drawn from, and opens another. */
export function OpenVialRows({ dose, today }: PendingDoseProps): ReactElement {
  const formatter = useFormatter();
  const { component } = useDatabaseQuery(getComponent, dose.componentId);
  const openNewVial = useNewVial();
  const vial = dose.openVial;

  return (
    <RowGroup>
      {vial && <ListRow title="Vial" value={formatVialSummary(vial, formatter, today)} />}
      <AddRow
        title={vial ? 'Open a new vial' : 'Add a vial'}
        onPress={() => openNewVial({ item: component })}
      />
    </RowGroup>
  );
}
