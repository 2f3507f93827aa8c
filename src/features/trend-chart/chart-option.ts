import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import { convertToEpochDay, countDaysInRange } from '@/domain/dates';
import type { TrendPoint } from '@/domain/trend';
import type { Colors } from '@/ui/tokens';

import { PLOT_PADDING, type DateScale } from './chart-scale';

/** With more points than this, dots would merge, so only a thinner line is drawn. */
const MAX_DOTTED_POINT_COUNT = 45;
const MAX_BAR_WIDTH = 12;
const BAR_WIDTH_RATIO = 0.6;

export type ChartOption = ComposeOption<BarSeriesOption | LineSeriesOption | GridComponentOption>;

export interface ChartSeries {
  seriesType: 'line' | 'bar';
  /** In date order, at most one per date. */
  points: TrendPoint[];
  /** Evenly spaced and ascending. The first and last are the limits of the value axis. */
  ticks: number[];
}

function convertToCoordinates({ date, value }: TrendPoint): number[] {
  return [convertToEpochDay(date), value];
}

function buildLineSeries(points: TrendPoint[], colors: Colors): LineSeriesOption[] {
  const data = points.map(convertToCoordinates);
  const hasDots = points.length <= MAX_DOTTED_POINT_COUNT;
  // The last two hex digits of a color are its opacity.
  const colorStops = [
    { offset: 0, color: `${colors.accent}38` },
    { offset: 1, color: `${colors.accent}00` },
  ];

  const line: LineSeriesOption = {
    type: 'line',
    data,
    clip: false,
    showSymbol: hasDots,
    symbol: 'circle',
    symbolSize: 5.5,
    itemStyle: { color: colors.accent },
    lineStyle: { width: hasDots ? 2.5 : 1.5, cap: 'round', join: 'round' },
    areaStyle: { opacity: 1, color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops } },
  };
  const latestPoint: LineSeriesOption = {
    type: 'line',
    data: data.slice(-1),
    clip: false,
    symbol: 'circle',
    symbolSize: 12,
    itemStyle: { color: colors.accent, borderColor: colors.surface, borderWidth: 2 },
  };
  return [line, latestPoint];
}

function buildBarSeries(points: TrendPoint[], scale: DateScale, colors: Colors): BarSeriesOption {
  const dayWidth = scale.width / countDaysInRange(scale.range);
  return {
    type: 'bar',
    data: points.map(convertToCoordinates),
    clip: false,
    barWidth: Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO),
    barMinHeight: 2,
    itemStyle: { color: colors.accent, borderRadius: [3, 3, 0, 0] },
  };
}

/** Has no text: Skia cannot use the app's font here, so labels are views around the canvas. */
export function buildChartOption(
  { seriesType, points, ticks }: ChartSeries,
  scale: DateScale,
  colors: Colors,
): ChartOption {
  const minimum = Math.min(...ticks);
  const maximum = Math.max(...ticks);

  return {
    animation: false,
    grid: {
      left: PLOT_PADDING,
      right: PLOT_PADDING,
      top: PLOT_PADDING,
      bottom: PLOT_PADDING,
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'value',
      show: false,
      containShape: false,
      min: convertToEpochDay(scale.range.startDate),
      max: convertToEpochDay(scale.range.endDate),
    },
    yAxis: {
      type: 'value',
      min: minimum,
      max: maximum,
      interval: (maximum - minimum) / (ticks.length - 1),
      axisLabel: { show: false },
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle: { color: colors.border } },
    },
    series:
      seriesType === 'line'
        ? buildLineSeries(points, colors)
        : buildBarSeries(points, scale, colors),
  };
}
