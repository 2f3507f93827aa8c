import { memo, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { listAssignableVials } from '@/db/vial-queries';
import type { Dose } from '@/domain/dose';
import type { Item } from '@/domain/item';
import { SITE_NAMES } from '@/domain/site';
import { resolveEditedTimestamp, type Now } from '@/domain/time';
import { resolveVialId, wasMixedBy } from '@/domain/vial-assignment';
import { useSitePicker } from '@/features/sites/use-site-picker';
import { useVialPicker } from '@/features/vials/use-vial-picker';
import { formatVialSummary } from '@/features/vials/vial-text';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

import type { DoseFormOutput, DoseFormValues } from './dose-form';

const OFFERED_VIAL_COUNT = 4;

interface InjectionFieldsProps {
  item: Item;
  /** Absent for a new dose. */
  savedDose?: Dose;
  now: Now;
  control: Control<DoseFormValues, unknown, DoseFormOutput>;
}

/** The optional site of a taken dose, and its vial if its item had one by then. */
export const InjectionFields = memo(function InjectionFields({
  item,
  savedDose,
  now,
  control,
}: InjectionFieldsProps): ReactElement {
  const formatter = useFormatter();
  const openSitePicker = useSitePicker();
  const openVialPicker = useVialPicker();
  const { value: site, onChange: setSite } = useController({ control, name: 'site' }).field;
  const { value: selectedVialId, onChange: setSelectedVialId } = useController({
    control,
    name: 'selectedVialId',
  }).field;

  const takenAt = useWatch({ control, name: 'takenAt' });
  const actualAt = resolveEditedTimestamp(savedDose?.actualAt ?? null, takenAt, now);
  const vials = useDatabaseQuery(listAssignableVials, item, { savedDose, actualAt });
  const vialId = resolveVialId({ vials, savedDose, actualAt, selectedVialId });
  const vial = vials.find(({ id }) => id === vialId);
  const offeredVials = vials
    .filter((candidate) => wasMixedBy(candidate, actualAt))
    .filter(({ id }, index) => index < OFFERED_VIAL_COUNT || id === vialId);

  function chooseSite(): void {
    openSitePicker({
      doseId: savedDose?.id,
      site,
      confirmTitle: 'Done',
      onSubmit: (selectedSite) => {
        setSite(selectedSite);
        return true;
      },
    });
  }

  return (
    <RowGroup>
      <ListRow
        title="Site"
        value={site === null ? 'Not set' : SITE_NAMES[site]}
        onPress={chooseSite}
      />
      {offeredVials.length > 0 && (
        <ListRow
          title="Vial"
          value={vial ? formatVialSummary(vial, formatter, now.date) : 'None'}
          onPress={() =>
            openVialPicker({ vials: offeredVials, vialId, onSelect: setSelectedVialId })
          }
        />
      )}
    </RowGroup>
  );
});
