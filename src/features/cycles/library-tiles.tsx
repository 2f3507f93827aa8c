import { router, type Href } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listBlends } from '@/db/blends';
import { countOpenVials } from '@/db/vial-queries';
import { useDatabaseQuery } from '@/state/use-database-query';
import type { IconSource } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { RowText } from '@/ui/row-text';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface LibraryTileProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  href: Href;
}

function LibraryTile({ icon, title, subtitle, href }: LibraryTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      style={styles.tile}
      onPress={() => router.navigate(href)}
    >
      <IconTile icon={icon} />
      <RowText title={title} subtitle={subtitle} />
    </Touchable>
  );
}

/** Links to what cycles are made from. */
export function LibraryTiles(): ReactElement {
  const styles = useStyles();
  const blendCount = useDatabaseQuery(listBlends).length;
  const vialCount = useDatabaseQuery(countOpenVials);

  return (
    <View style={styles.row}>
      <LibraryTile
        icon={Blend}
        title="Blends"
        subtitle={blendCount === 0 ? 'None yet' : `${blendCount} saved`}
        href="/blends"
      />
      <LibraryTile
        icon={TestTube}
        title="Vials"
        subtitle={vialCount === 0 ? 'None open' : `${vialCount} in use`}
        href="/vials"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
