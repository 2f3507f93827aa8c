import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { createThemedStyles } from './theme';
import { radius } from './tokens';

const TILE_SIZE = 36;

interface IconTileProps {
  icon: IconSource;
  isDestructive?: boolean;
}

export function IconTile({ icon, isDestructive = false }: IconTileProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon source={icon} color={isDestructive ? 'danger' : 'accent'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentMuted,
  },
  destructive: { backgroundColor: colors.dangerMuted },
}));
