import { atom, useStore } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/icon-button';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/ui/stable-height-view';

import { useDoseActions } from './use-dose-actions';

const isUndoBlockedAtom = atom(false);

interface UndoButtonProps {
  doseId: string;
  doseLabel: string;
  /** The next row then moves under the finger, so every Undo ignores a double tap's second tap. */
  removesRow?: boolean;
}

export function UndoButton({ doseId, doseLabel, removesRow }: UndoButtonProps): ReactElement {
  const store = useStore();
  const { revertDose } = useDoseActions();

  function revertUnlessBlocked(): void {
    if (store.get(isUndoBlockedAtom)) {
      return;
    }
    if (removesRow) {
      store.set(isUndoBlockedAtom, true);
      setTimeout(() => store.set(isUndoBlockedAtom, false), DOUBLE_TAP_TIMEOUT_MS);
    }
    revertDose(doseId);
  }

  return (
    <IconButton
      icon={Undo2}
      label={`Undo: ${doseLabel}`}
      variant="plainMuted"
      onPress={revertUnlessBlocked}
    />
  );
}
