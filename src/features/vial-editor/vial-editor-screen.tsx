import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Database } from '@/db/database';
import { listPlannedDoses } from '@/db/vial-doses';
import { findCurrentVial, findLastSyringeCapacity } from '@/db/vial-queries';
import type { LocalDate } from '@/domain/dates';
import { getLabelUnit } from '@/domain/vial';
import type { ItemSelection } from '@/features/item-picker/use-item-picker';
import { newVialRequestAtom } from '@/features/vials/use-new-vial';
import { useRouteVial } from '@/features/vials/use-route-vial';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useScreenRequest } from '@/state/screen-request';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { MissingScreen } from '@/ui/missing-screen';

import { VialEditor } from './vial-editor';
import { getVialFormValues, type VialFormValues } from './vial-form';
import { VialItemChooser } from './vial-item-chooser';

const DEFAULT_SYRINGE_CAPACITY = 100;

/** The amount and the volume start empty, because the next vial can differ from the last. */
function getNewVialValues(
  database: Database,
  { item, defaultUnit }: ItemSelection,
  today: LocalDate,
): Omit<VialFormValues, 'id'> {
  const { catalogId, blendId, customName } = item;
  const lastVial = findCurrentVial(database, item);
  const doseUnit = listPlannedDoses(database, item, today)[0]?.unit ?? defaultUnit;

  return {
    catalogId,
    blendId,
    customName,
    amount: blendId === null ? '' : null,
    unit: blendId === null ? (lastVial?.unit ?? getLabelUnit(doseUnit)) : null,
    volumeMl: '',
    syringeCapacity:
      lastVial?.syringeCapacity ?? findLastSyringeCapacity(database) ?? DEFAULT_SYRINGE_CAPACITY,
    mixedDate: today,
    discardDate: null,
  };
}

interface NewVialEditorProps {
  selection: ItemSelection;
  onSaved?: (vialId: string) => void;
}

function NewVialEditor({ selection, onSaved }: NewVialEditorProps): ReactElement {
  const [id] = useState(useServices().generateId);
  const values = useDatabaseQuery(getNewVialValues, selection, useToday());

  return (
    <VialEditor
      itemName={selection.item.itemName}
      initialValues={{ ...values, id }}
      onSaved={onSaved}
    />
  );
}

function SavedVialEditor(): ReactElement {
  const vial = useRouteVial();
  const formatter = useFormatter();

  if (!vial) {
    return <MissingScreen />;
  }
  return (
    <VialEditor
      itemName={vial.itemName}
      initialValues={getVialFormValues(vial, formatter)}
      savedVial={vial}
    />
  );
}

export function VialEditorScreen(): ReactElement {
  const { vialId } = useLocalSearchParams<{ vialId?: string }>();
  const request = useScreenRequest(newVialRequestAtom);
  const [selection, setSelection] = useState<ItemSelection | null>(null);

  if (vialId !== undefined) {
    return <SavedVialEditor />;
  }
  if (request) {
    return <NewVialEditor selection={{ item: request.item }} onSaved={request.onSaved} />;
  }
  if (selection) {
    return (
      <NewVialEditor
        selection={selection}
        onSaved={(savedId) => router.navigate(`/vial/${savedId}`)}
      />
    );
  }
  return <VialItemChooser onSelect={setSelection} />;
}
