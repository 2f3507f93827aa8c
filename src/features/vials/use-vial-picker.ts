import { atom } from 'jotai';

import type { NamedVial } from '@/domain/vial';
import { useOpenWithRequest } from '@/state/screen-request';

interface VialPickerRequest {
  vials: NamedVial[];
  vialId: string | null;
  onSelect: (vialId: string | null) => void;
}

export const vialPickerRequestAtom = atom<VialPickerRequest | null>(null);

/** Returns a function that asks which of `vials` a dose was drawn from. */
export function useVialPicker(): (request: VialPickerRequest) => void {
  return useOpenWithRequest(vialPickerRequestAtom, '/choose-vial');
}
