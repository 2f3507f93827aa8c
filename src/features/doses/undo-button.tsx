import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';

import { useDoseActions } from './use-dose-actions';

interface UndoButtonProps {
  doseId: string;
  doseLabel: string;
}

export function UndoButton({ doseId, doseLabel }: UndoButtonProps): ReactElement {
  const { revertDose } = useDoseActions();

  return (
    <IconButton
      icon={Undo2}
      label={`Undo: ${doseLabel}`}
      variant="plainMuted"
      onPress={() => revertDose(doseId)}
    />
  );
}
