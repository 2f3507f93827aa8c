import { atom } from 'jotai';

import { useOpenWithRequest } from './screen-request';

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
  return useOpenWithRequest(confirmationRequestAtom, '/confirm');
}
