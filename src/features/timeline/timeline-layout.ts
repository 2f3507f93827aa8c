import type { NamedComponent } from '@/domain/component';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates';

export const AXIS_HEIGHT = 44;
export const LABEL_HEIGHT = 28;
export const ANNOTATION_HEIGHT = 16;
export const PANE_PADDING = 12;
/** The touch target of a tick extends this far above and below its bar. */
export const BAR_MARGIN = 6;
export const STACKED_MARK_SIZE = 9;
export const MARK_GAP = 3;

const MIN_BAR_HEIGHT = 32;
/** The dates repeat after this many bars, so that a tall pane always has them in view. */
const BARS_PER_AXIS = 5;
/** Below this width per day, ticks are too close to hit. */
const MIN_TICK_SPACING = 24;
const WIDE_TICK_SPACING = 48;

export type Zoom = 'cycle' | 'weeks' | 'days';

export interface BarLayout {
  component: NamedComponent;
  labelTop: number;
  top: number;
  height: number;
}

export interface TimelineLayout {
  /** The date at day index 0. */
  firstDate: LocalDate;
  dayCount: number;
  dayWidth: number;
  hasTappableTicks: boolean;
  width: number;
  height: number;
  axisTops: number[];
  bars: BarLayout[];
}

interface LayoutInput {
  components: NamedComponent[];
  firstDate: LocalDate;
  dayCount: number;
  zoom: Zoom;
  viewportWidth: number;
}

function getDayWidth({ zoom, dayCount, viewportWidth }: LayoutInput): number {
  const fittedWidth = (viewportWidth - 2 * PANE_PADDING) / dayCount;
  // A short cycle already fits with wide days, and each level still enlarges it.
  const dayWidths: Record<Zoom, number> = {
    cycle: fittedWidth,
    weeks: Math.max(MIN_TICK_SPACING, 1.25 * fittedWidth),
    days: Math.max(WIDE_TICK_SPACING, 1.75 * fittedWidth),
  };
  return dayWidths[zoom];
}

export function createTimelineLayout(input: LayoutInput): TimelineLayout {
  const { components, firstDate, dayCount } = input;
  const dayWidth = getDayWidth(input);
  const hasTappableTicks = dayWidth >= MIN_TICK_SPACING;
  const axisTops: number[] = [];
  const bars: BarLayout[] = [];

  let nextTop = 0;
  for (const [index, component] of components.entries()) {
    if (index % BARS_PER_AXIS === 0) {
      axisTops.push(nextTop);
      nextTop += AXIS_HEIGHT;
    }
    // One spare mark leaves room for a moved or extra dose.
    const stackHeight = (component.timesOfDay.length + 1) * (STACKED_MARK_SIZE + MARK_GAP);
    const height = hasTappableTicks ? Math.max(MIN_BAR_HEIGHT, stackHeight) : MIN_BAR_HEIGHT;
    const top = nextTop + LABEL_HEIGHT + BAR_MARGIN;
    const hasAnnotations = component.amountSteps.length + component.pauses.length > 0;
    bars.push({ component, labelTop: nextTop, top, height });
    nextTop = top + height + BAR_MARGIN + (hasAnnotations ? ANNOTATION_HEIGHT : 0);
  }

  const width = dayCount * dayWidth + 2 * PANE_PADDING;
  return {
    firstDate,
    dayCount,
    dayWidth,
    hasTappableTicks,
    width,
    height: nextTop,
    axisTops,
    bars,
  };
}

/** Returns the x coordinate of the left edge of `date`. */
export function getDateLeft({ firstDate, dayWidth }: TimelineLayout, date: LocalDate): number {
  return PANE_PADDING + countDaysBetween(firstDate, date) * dayWidth;
}

/** Returns the day at the x coordinate `left`, or the nearest one in the timeline. */
export function getDateAt(
  { firstDate, dayCount, dayWidth }: TimelineLayout,
  left: number,
): LocalDate {
  const dayIndex = Math.floor((left - PANE_PADDING) / dayWidth);
  return addDays(firstDate, Math.min(Math.max(0, dayIndex), dayCount - 1));
}
