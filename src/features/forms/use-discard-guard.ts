import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useCloseScreen } from '@/ui/use-close-screen';

import { useConfirmation } from '@/state/confirmation';

interface DiscardGuard {
  /** For after a save or a delete. */
  closeWithoutPrompt: () => void;
  /** Lets the screen be left by other navigation, such as `router.replace`. */
  disableGuard: () => void;
}

/** Asks before the screen closes with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  const disableGuard = useCallback(() => {
    isDisabledRef.current = true;
  }, []);

  const closeWithoutPrompt = useCallback(() => {
    disableGuard();
    closeScreen();
  }, [closeScreen, disableGuard]);

  return { closeWithoutPrompt, disableGuard };
}
