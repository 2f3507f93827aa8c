import { atom } from 'jotai';

import type { NamedItem } from '@/domain/item';
import { useOpenWithRequest } from '@/state/screen-request';

interface NewVialRequest {
  item: NamedItem;
  /** Runs after the editor has closed. */
  onSaved?: (vialId: string) => void;
}

export const newVialRequestAtom = atom<NewVialRequest | null>(null);

/** Returns a function that opens the editor for a new vial of a known item. */
export function useNewVial(): (request: NewVialRequest) => void {
  return useOpenWithRequest(newVialRequestAtom, '/editor/vial');
}
