import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { rowStyles } from './row-styles';
import { Text } from './text';
import { Touchable } from './touchable';

/** The last row of a `RowGroup`, which adds another. */
export function AddRow({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  return (
    <Touchable label={title} style={rowStyles.row} onPress={onPress}>
      <Icon source={CirclePlus} color="accent" />
      <Text variant="bodyStrong" color="accent" style={rowStyles.body}>
        {title}
      </Text>
    </Touchable>
  );
}
