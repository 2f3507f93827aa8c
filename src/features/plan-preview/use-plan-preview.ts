import { atom } from 'jotai';

import type { CyclePlan } from '@/domain/cycle';
import { useOpenWithRequest } from '@/state/screen-request';

export interface PlanPreviewRequest {
  plan: CyclePlan;
  title?: string;
  confirmTitle?: string;
  cancelTitle?: string;
  /** Runs after the plan is saved and the preview has closed. */
  onSaved?: () => void;
  /** Runs after the cancel button has closed the preview. */
  onDeclined?: () => void;
}

export const planPreviewRequestAtom = atom<PlanPreviewRequest | null>(null);

/** Returns a function that shows what an edited plan would change, and saves it if confirmed. */
export function usePlanPreview(): (request: PlanPreviewRequest) => void {
  return useOpenWithRequest(planPreviewRequestAtom, '/plan-preview');
}
