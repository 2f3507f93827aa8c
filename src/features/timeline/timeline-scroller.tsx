import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Cycle } from '@/domain/cycle';
import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { useHasPainted } from '@/state/use-has-painted';
import { createThemedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { DayColumns } from './day-columns';
import { TimelineBar } from './timeline-bar';
import { AXIS_HEIGHT, getDateAt, getDateLeft, type TimelineLayout } from './timeline-layout';
import { TimelineOverview } from './timeline-overview';

/** The drawn range moves in steps of this many points, and extends two steps past each edge. */
const SCROLL_STEP = 64;
const MIN_MARKER_WIDTH = 3;
const MAX_MARKER_WIDTH = 22;
const SCROLL_EVENT_INTERVAL_MS = 32;

/** Returns the days between the x coordinates `left` and `right`. */
function getDrawnRange(layout: TimelineLayout, left: number, right: number): DateRange {
  return { startDate: getDateAt(layout, left), endDate: getDateAt(layout, right) };
}

function TodayMarker({
  layout,
  today,
}: {
  layout: TimelineLayout;
  today: LocalDate;
}): ReactElement | null {
  const styles = useStyles();
  const dayIndex = countDaysBetween(layout.firstDate, today);
  if (dayIndex < 0 || dayIndex >= layout.dayCount) {
    return null;
  }
  const width = Math.min(Math.max(layout.dayWidth, MIN_MARKER_WIDTH), MAX_MARKER_WIDTH);
  const left = getDateLeft(layout, today) + (layout.dayWidth - width) / 2;
  const top = layout.hasTappableTicks ? AXIS_HEIGHT - MAX_MARKER_WIDTH : AXIS_HEIGHT;
  return <View style={[styles.todayMarker, { left, top, width }]} />;
}

interface TimelineScrollerProps {
  cycle: Cycle;
  layout: TimelineLayout;
  viewportWidth: number;
  /** Centred when the scroller mounts. */
  initialDate: LocalDate;
  now: Now;
  onZoomIn: (date: LocalDate) => void;
}

export function TimelineScroller(props: TimelineScrollerProps): ReactElement {
  const { cycle, layout, viewportWidth, initialDate, now, onZoomIn } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const centeredOffset = getDateLeft(layout, initialDate) + (layout.dayWidth - viewportWidth) / 2;
  const initialOffset = Math.max(0, Math.min(centeredOffset, layout.width - viewportWidth));
  const [drawnOffset, setDrawnOffset] = useState(initialOffset);
  // The first frame has only what is visible: no off-screen day and no touch target.
  const hasPainted = useHasPainted();
  const margin = hasPainted ? 2 * SCROLL_STEP : 0;

  function followScroll(scrollOffset: number): void {
    if (Math.abs(scrollOffset - drawnOffset) >= SCROLL_STEP) {
      setDrawnOffset(scrollOffset);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={{ width: layout.width, height: layout.height }}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: initialOffset, animated: false })
      }
      onScroll={(event) => followScroll(event.nativeEvent.contentOffset.x)}
    >
      {layout.bars.map((bar) => (
        <TimelineBar key={bar.component.id} bar={bar} layout={layout} startDate={cycle.startDate} />
      ))}
      <TodayMarker layout={layout} today={now.date} />
      {layout.hasTappableTicks ? (
        <DayColumns
          cycleId={cycle.id}
          layout={layout}
          range={getDrawnRange(layout, drawnOffset - margin, drawnOffset + viewportWidth + margin)}
          now={now}
          hasButtons={hasPainted}
        />
      ) : (
        <TimelineOverview cycleId={cycle.id} layout={layout} now={now} onZoomIn={onZoomIn} />
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  todayMarker: {
    position: 'absolute',
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    opacity: 0.18,
  },
}));
