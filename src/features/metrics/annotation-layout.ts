import { getEarlierDate, getLaterDate, type DateRange, type LocalDate } from '@/domain/dates';
import { getDateX, type DateScale } from '@/features/trend-chart/chart-scale';

/** An estimate for the `tiny` text style. A label that is wider than its estimate is ellipsized. */
const LABEL_CHARACTER_WIDTH = 5.8;
const LABEL_PADDING = 4;
const MAX_LABEL_WIDTH = 104;
const MIN_LABEL_WIDTH = 32;
const MIN_STRIP_WIDTH = 4;
const MAX_LABELLED_LANE_COUNT = 3;

/** A horizontal extent on the chart, in points. */
export interface Span {
  left: number;
  width: number;
}

export interface NamedRange extends DateRange {
  id: string;
  name: string;
}

export interface CycleStrip {
  cycle: NamedRange;
  strip: Span;
  /** Null if there is no room for the name. */
  label: Span | null;
}

function isOverlapping(first: Span, second: Span): boolean {
  return first.left < second.left + second.width && second.left < first.left + first.width;
}

function estimateLabelWidth(text: string): number {
  return Math.min(MAX_LABEL_WIDTH, text.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING);
}

function moveInsideChart({ left, width }: Span, scale: DateScale): Span {
  return { left: Math.max(0, Math.min(left, scale.width - width)), width };
}

function getStripSpan(cycle: NamedRange, scale: DateScale): Span {
  const left = getDateX(scale, getLaterDate(cycle.startDate, scale.range.startDate));
  const right = getDateX(scale, getEarlierDate(cycle.endDate, scale.range.endDate));
  return { left, width: Math.max(MIN_STRIP_WIDTH, right - left) };
}

/** A label is at least as wide as its strip, so it gives the extent of both. */
function packIntoLanes(cycleStrips: CycleStrip[]): CycleStrip[][] {
  const lanes: CycleStrip[][] = [];
  for (const cycleStrip of cycleStrips) {
    const extent = cycleStrip.label ?? cycleStrip.strip;
    const freeLane = lanes.find(
      (lane) => !lane.some(({ label, strip }) => isOverlapping(extent, label ?? strip)),
    );
    if (freeLane) {
      freeLane.push(cycleStrip);
    } else {
      lanes.push([cycleStrip]);
    }
  }
  return lanes;
}

/**
 * Returns rows of strips in which nothing overlaps. A name can extend beyond its strip, unless that
 * takes too many rows; then only the wide strips are named.
 */
export function layOutCycleStrips(cycles: NamedRange[], scale: DateScale): CycleStrip[][] {
  const labelledStrips = cycles.map((cycle) => {
    const strip = getStripSpan(cycle, scale);
    const width = Math.max(strip.width, estimateLabelWidth(cycle.name));
    return { cycle, strip, label: moveInsideChart({ left: strip.left, width }, scale) };
  });
  const lanes = packIntoLanes(labelledStrips);
  if (lanes.length <= MAX_LABELLED_LANE_COUNT) {
    return lanes;
  }
  return packIntoLanes(
    labelledStrips.map(({ cycle, strip }) => ({
      cycle,
      strip,
      label: strip.width >= MIN_LABEL_WIDTH ? strip : null,
    })),
  );
}

export interface DateLabel {
  date: LocalDate;
  lines: string[];
}

/** Centres each label on its date. Of labels that would overlap, the latest is kept. */
export function layOutDateLabels(labels: DateLabel[], scale: DateScale): (DateLabel & Span)[] {
  const placedLabels: (DateLabel & Span)[] = [];
  for (const label of [...labels].reverse()) {
    const width = Math.max(...label.lines.map(estimateLabelWidth));
    const span = moveInsideChart({ left: getDateX(scale, label.date) - width / 2, width }, scale);
    if (!placedLabels.some((placedLabel) => isOverlapping(placedLabel, span))) {
      placedLabels.unshift({ ...label, ...span });
    }
  }
  return placedLabels;
}
