import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { useScreenRequest } from '@/state/screen-request';
import { MissingScreen } from '@/ui/missing-screen';

import { ItemPicker } from './item-picker';
import { itemPickerRequestAtom, type ItemSelection } from './use-item-picker';

export function ItemPickerScreen(): ReactElement {
  const request = useScreenRequest(itemPickerRequestAtom);
  const navigation = useNavigation();

  function selectOnce(selection: ItemSelection): void {
    // The picker has lost focus by the second tap of a double tap.
    if (navigation.isFocused()) {
      request?.onSelect(selection);
    }
  }

  return request ? (
    <ItemPicker {...request} leading="back" onSelect={selectOnce} />
  ) : (
    <MissingScreen />
  );
}
