import { atom } from 'jotai';

import type { Site } from '@/domain/site';
import { useOpenWithRequest } from '@/state/screen-request';

export interface SitePickerRequest {
  /** The dose that the site is for, which does not count as a use. Absent for a new dose. */
  doseId?: string;
  site: Site | null;
  confirmTitle: string;
  /** Returns whether the choice was accepted, which closes the picker. */
  onSubmit: (site: Site | null) => boolean;
}

export const sitePickerRequestAtom = atom<SitePickerRequest | null>(null);

/** Returns a function that opens the body map. */
export function useSitePicker(): (request: SitePickerRequest) => void {
  return useOpenWithRequest(sitePickerRequestAtom, '/site');
}
