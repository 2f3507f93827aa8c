import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Cycle } from '@/domain/cycle';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';
import type { Now } from '@/domain/time';
import { createThemedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { DayColumns } from './day-columns';
import { TimelineBar } from './timeline-bar';
import { AXIS_HEIGHT, getDateLeft, type TimelineLayout } from './timeline-layout';
import { TimelineOverview } from './timeline-overview';

/** The drawn range moves in steps of this many days, and extends one step past each edge. */
const PAGE_DAY_COUNT = 4;
const MIN_MARKER_WIDTH = 3;
const MAX_MARKER_WIDTH = 22;
const SCROLL_EVENT_INTERVAL_MS = 32;

function getPageIndex(layout: TimelineLayout, scrollOffset: number): number {
  const dayIndex = Math.min(Math.max(0, scrollOffset / layout.dayWidth), layout.dayCount - 1);
  return Math.floor(dayIndex / PAGE_DAY_COUNT);
}

function getDrawnRange(
  layout: TimelineLayout,
  pageIndex: number,
  viewportWidth: number,
): DateRange {
  const visibleDayCount = Math.ceil(viewportWidth / layout.dayWidth);
  const firstIndex = Math.max(0, (pageIndex - 1) * PAGE_DAY_COUNT);
  const lastIndex = Math.min(
    layout.dayCount - 1,
    (pageIndex + 2) * PAGE_DAY_COUNT + visibleDayCount,
  );
  return {
    startDate: addDays(layout.firstDate, firstIndex),
    endDate: addDays(layout.firstDate, lastIndex),
  };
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
  const [pageIndex, setPageIndex] = useState(getPageIndex(layout, initialOffset));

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
      onScroll={(event) => setPageIndex(getPageIndex(layout, event.nativeEvent.contentOffset.x))}
    >
      {layout.bars.map((bar) => (
        <TimelineBar key={bar.component.id} bar={bar} layout={layout} startDate={cycle.startDate} />
      ))}
      <TodayMarker layout={layout} today={now.date} />
      {layout.hasTappableTicks ? (
        <DayColumns
          cycleId={cycle.id}
          layout={layout}
          range={getDrawnRange(layout, pageIndex, viewportWidth)}
          now={now}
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
