import type { ReactElement } from 'react';

import { useScreenRequest } from '@/state/screen-request';
import { MissingScreen } from '@/ui/missing-screen';
import { useFocusCheck } from '@/ui/use-focus-check';

import { ItemPicker } from './item-picker';
import { itemPickerRequestAtom, type ItemSelection } from './use-item-picker';

export function ItemPickerScreen(): ReactElement {
  const request = useScreenRequest(itemPickerRequestAtom);
  const hasFocus = useFocusCheck();

  function selectOnce(selection: ItemSelection): void {
    // The picker has lost focus by the second tap of a double tap.
    if (hasFocus()) {
      request?.onSelect(selection);
    }
  }

  return request ? (
    <ItemPicker {...request} leading="back" onSelect={selectOnce} />
  ) : (
    <MissingScreen />
  );
}
