import { atom } from 'jotai';

import { useOpenWithRequest } from '@/state/screen-request';

import type { VialReview } from './vial-review';

interface VialReviewRequest extends VialReview {
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

export const vialReviewRequestAtom = atom<VialReviewRequest | null>(null);

/** Returns a function that shows what saving a vial changes, and asks to confirm it. */
export function useVialReview(): (request: VialReviewRequest) => void {
  return useOpenWithRequest(vialReviewRequestAtom, '/vial-review');
}
