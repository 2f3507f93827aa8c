import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { ENTRY_KINDS } from './entry-kinds';

/** Five tiles share a line on a phone 375 points wide, and wrap on a narrower one. */
const MIN_TILE_WIDTH = 59;
const TILE_ICON_SIZE = 22;

interface QuickAddTilesProps {
  date: LocalDate;
  onSelect: (href: Href) => void;
}

export function QuickAddTiles({ date, onSelect }: QuickAddTilesProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.tiles}>
      {Object.values(ENTRY_KINDS).map(({ title, icon, addPath }) => (
        <Touchable
          key={title}
          label={title}
          accessibilityHint="Adds an entry"
          style={styles.tile}
          onPress={() => onSelect(`${addPath}?date=${date}`)}
        >
          <Icon source={icon} color="accent" size={TILE_ICON_SIZE} />
          <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.control + spacing.xs,
    backgroundColor: colors.surface,
  },
}));
