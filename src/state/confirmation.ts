import { router } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  /** Runs after the confirmation sheet has closed. */
  onConfirm: () => void;
}

export const confirmationRequestAtom = atom<ConfirmationRequest | null>(null);

/** Returns a function that opens the confirmation sheet. */
export function useConfirmation(): (request: ConfirmationRequest) => void {
  const setRequest = useSetAtom(confirmationRequestAtom);

  return useCallback(
    (request) => {
      setRequest(request);
      router.navigate('/confirm');
    },
    [setRequest],
  );
}
