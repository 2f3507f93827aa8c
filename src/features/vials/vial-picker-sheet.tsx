import type { ReactElement } from 'react';

import { useFormatter } from '@/state/formatter-context';
import { useScreenRequest } from '@/state/screen-request';
import { useToday } from '@/state/use-now';
import { MissingScreen } from '@/ui/missing-screen';
import { OptionRow } from '@/ui/option-row';
import { RowGroup } from '@/ui/row-group';
import { Sheet } from '@/ui/sheet';
import { useCloseScreen } from '@/ui/use-close-screen';

import { vialPickerRequestAtom } from './use-vial-picker';
import { capitalizeText, formatMixedDate, formatMixture } from './vial-text';

export function VialPickerSheet(): ReactElement {
  const request = useScreenRequest(vialPickerRequestAtom);
  const today = useToday();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();

  if (request === null) {
    return <MissingScreen />;
  }
  const { vials, vialId, onSelect } = request;

  function selectVial(selectedId: string | null): void {
    onSelect(selectedId);
    closeScreen();
  }

  return (
    <Sheet title="Vial" subtitle="Which one is this dose from?">
      <RowGroup role="radiogroup">
        {vials.map((vial) => (
          <OptionRow
            key={vial.id}
            title={capitalizeText(formatMixedDate(vial, formatter, today))}
            subtitle={`${formatMixture(vial, formatter)} · ${vial.closedAt === null ? 'in use' : 'closed'}`}
            isSelected={vial.id === vialId}
            onPress={() => selectVial(vial.id)}
          />
        ))}
        <OptionRow
          title="None of these"
          isSelected={vialId === null}
          onPress={() => selectVial(null)}
        />
      </RowGroup>
    </Sheet>
  );
}
