import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { DoseDetail } from '@/domain/dose';
import { useFormatter } from '@/state/formatter-context';
import { IconButton } from '@/ui/icon-button';

import { formatDoseLabel } from './dose-text';
import { useDoseActions } from './use-dose-actions';

export function UndoButton({ dose }: { dose: DoseDetail }): ReactElement {
  const formatter = useFormatter();
  const { revertDose } = useDoseActions();

  return (
    <IconButton
      icon={Undo2}
      label={`Undo: ${formatDoseLabel(dose, formatter)}`}
      variant="plainMuted"
      onPress={() => revertDose(dose.id)}
    />
  );
}
