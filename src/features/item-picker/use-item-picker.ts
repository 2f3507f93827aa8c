import { atom } from 'jotai';

import type { Unit } from '@/domain/amount';
import type { NamedItem } from '@/domain/item';
import { useOpenWithRequest } from '@/state/screen-request';

export interface ItemSelection {
  /** A custom item's name can be empty; the form that receives it asks for one. */
  item: NamedItem;
  /** The unit to preselect. Blends and custom names have none. */
  defaultUnit?: Unit;
}

export interface ItemPickerRequest {
  title: string;
  includesBlends: boolean;
  /** Also navigates: the picker does not close itself. */
  onSelect: (selection: ItemSelection) => void;
}

export const itemPickerRequestAtom = atom<ItemPickerRequest | null>(null);

/** Receives a blend that was created from the picker, after the blend editor has closed. */
export const newBlendRequestAtom = atom<{ onSaved: (item: NamedItem) => void } | null>(null);

/** Returns a function that opens the picker. Call it from a screen inside the editor modal. */
export function useItemPicker(): (request: ItemPickerRequest) => void {
  return useOpenWithRequest(itemPickerRequestAtom, '/editor/item');
}
