import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SITE_NAMES, type Site } from '@/domain/site';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import {
  BODY_HEIGHT,
  BODY_WIDTH,
  HALF_DETAIL_PATHS,
  HALF_OUTLINE_PATH,
  SITE_POSITIONS,
  type BodySide,
  type SitePosition,
} from './body-layout';
import { formatLastUse } from './site-text';

const MIRROR_TRANSFORM = 'scale(-1, 1)';
const MAX_SHOWN_DAY_COUNT = 99;
/** A site's tint fades over this many days. */
const TINT_DAY_COUNT = 7;
const MAX_TINT_OPACITY = 0.45;

function formatDayCount(dayCount: number | undefined): string {
  if (dayCount === undefined) {
    return '–';
  }
  return dayCount > MAX_SHOWN_DAY_COUNT ? `${MAX_SHOWN_DAY_COUNT}+` : `${dayCount}d`;
}

interface SiteMarkerProps extends SitePosition {
  dayCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function SiteMarker({ site, x, y, dayCount, isSelected, onPress }: SiteMarkerProps): ReactElement {
  const styles = useStyles();
  const recency = Math.max(0, 1 - (dayCount ?? TINT_DAY_COUNT) / TINT_DAY_COUNT);
  const left = BODY_WIDTH / 2 + x - sizes.touchTarget / 2;
  const top = y - sizes.touchTarget / 2;

  return (
    <Touchable
      role="radio"
      label={`${SITE_NAMES[site]}, ${formatLastUse(dayCount).toLowerCase()}`}
      aria-checked={isSelected}
      style={[styles.touchTarget, { left, top }]}
      onPress={onPress}
    >
      <View style={styles.marker}>
        <View style={[styles.tint, { opacity: isSelected ? 1 : recency * MAX_TINT_OPACITY }]} />
        <View style={styles.ring} />
        <View>
          {isSelected ? (
            <Icon source={Check} color="onAccent" strokeWidth={3} />
          ) : (
            <Text variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {formatDayCount(dayCount)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

interface BodyMapProps {
  side: BodySide;
  /** The days since each site was last used. A site that was never used is absent. */
  dayCounts: Map<Site, number>;
  selectedSite: Site | null;
  onSelect: (site: Site) => void;
}

/** To a screen reader it is a list of radio buttons, each with its site and last use. */
export function BodyMap({ side, dayCounts, selectedSite, onSelect }: BodyMapProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const outline = { d: HALF_OUTLINE_PATH, fill: colors.surfaceMuted };
  const details = {
    d: HALF_DETAIL_PATHS[side],
    fill: 'none',
    stroke: colors.surface,
    strokeWidth: 2,
    strokeLinecap: 'round',
  } as const;

  return (
    <View>
      <View aria-hidden style={styles.sideLabels}>
        {['Your left', 'Your right'].map((title) => (
          <Text
            key={title}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Sites" style={styles.body}>
        <Svg
          aria-hidden
          width={BODY_WIDTH}
          height={BODY_HEIGHT}
          viewBox={`${-BODY_WIDTH / 2} 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}
        >
          <Path {...outline} />
          <Path {...outline} transform={MIRROR_TRANSFORM} />
          <Path {...details} />
          <Path {...details} transform={MIRROR_TRANSFORM} />
        </Svg>
        {SITE_POSITIONS[side].map((position) => (
          <SiteMarker
            key={position.site}
            {...position}
            dayCount={dayCounts.get(position.site)}
            isSelected={position.site === selectedSite}
            onPress={() => onSelect(position.site)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sideLabels: { ...StyleSheet.absoluteFill, flexDirection: 'row', justifyContent: 'space-between' },
  body: { width: BODY_WIDTH, height: BODY_HEIGHT, alignSelf: 'center' },
  touchTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
  },
  marker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  tint: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.accent },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    opacity: 0.6,
  },
}));
