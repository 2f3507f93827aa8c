import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useLayoutWidth } from '@/ui/use-layout-width';

import { ENTRY_KINDS } from './entry-kinds';

/** The width that five tiles need at the default text size. With less, a line holds three. */
const SINGLE_LINE_WIDTH = 324;
/** Every title but "Side effect" fits in this width, so the other four tiles are equal. */
const MIN_TITLE_WIDTH = 52;
const TILE_ICON_SIZE = 22;

interface QuickAddTilesProps {
  date: LocalDate;
  onSelect: (href: Href) => void;
}

export function QuickAddTiles({ date, onSelect }: QuickAddTilesProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth(spacing.lg);
  const isCompact = width < SINGLE_LINE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={[styles.tiles, isCompact && styles.wrappingTiles]} onLayout={onLayout}>
      {Object.values(ENTRY_KINDS).map(({ title, icon, addPath }) => (
        <Touchable
          key={title}
          label={title}
          accessibilityHint="Adds an entry"
          style={[styles.tile, isCompact && styles.wrappingTile]}
          onPress={() => onSelect(`${addPath}?date=${date}`)}
        >
          <Icon source={icon} color="accent" size={TILE_ICON_SIZE} />
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  wrappingTiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.control + spacing.xs,
    backgroundColor: colors.surface,
  },
  wrappingTile: { flexBasis: '30%' },
  title: { minWidth: MIN_TITLE_WIDTH },
}));
