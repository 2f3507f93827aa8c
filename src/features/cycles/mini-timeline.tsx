import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CycleComponent } from '@/domain/component';
import { createThemedStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { useLayoutWidth } from '@/ui/use-layout-width';

import type { StripTick } from './strip-ticks';
import { TickStrip } from './tick-strip';

const BAR_HEIGHT = 14;

interface MiniTimelineProps {
  dayCount: number;
  bars: { component: CycleComponent; ticks: StripTick[] }[];
  /** The today marker is drawn after this many days. */
  elapsedDayCount?: number;
}

/** A whole cycle at a glance, inside a card. */
export function MiniTimeline({ dayCount, bars, elapsedDayCount }: MiniTimelineProps): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth(2 * spacing.lg);
  const dayWidth = width / dayCount;

  return (
    <View style={styles.timeline} onLayout={onLayout}>
      {bars.map(({ component: { id, startOffsetDays, durationDays }, ticks }) => {
        const left = startOffsetDays * dayWidth;
        const right = Math.max(0, width - left - durationDays * dayWidth);
        return (
          <View key={id}>
            <View style={[styles.bar, { left, right }]} />
            <TickStrip ticks={ticks} dayCount={dayCount} width={width} height={BAR_HEIGHT} />
          </View>
        );
      })}
      {elapsedDayCount !== undefined && (
        <View style={[styles.todayMarker, { left: elapsedDayCount * dayWidth }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { gap: spacing.xs },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    marginHorizontal: -spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
    opacity: 0.7,
  },
  todayMarker: {
    position: 'absolute',
    top: -spacing.xxs,
    bottom: -spacing.xxs,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.text,
  },
}));
