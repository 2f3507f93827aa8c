import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirmation } from './confirmation';

/**
 * Asks before the screen closes with unsaved changes. Returns a function that turns the guard
 * off; call it after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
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

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
