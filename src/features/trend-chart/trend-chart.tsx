import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DateRange, LocalDate } from '@/domain/dates';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { useLayoutWidth } from '@/ui/use-layout-width';

import { DateAxis, ValueAxis } from './chart-axes';
import { buildChartOption, type ChartSeries } from './chart-option';
import { ChartReadout, type Readout } from './chart-readout';
import { getDateX, PLOT_PADDING, type DateScale } from './chart-scale';
import { LazyChartCanvas } from './lazy-chart-canvas';

const AXIS_CHARACTER_WIDTH = 7.5;
const MIN_AXIS_CHARACTER_COUNT = 5;

interface TrendChartProps {
  /** The accessibility label. */
  label: string;
  series: ChartSeries;
  range: DateRange;
  plotHeight: number;
  /** Dates that get a vertical line, and that the readout stops on even without a point. */
  markerDates?: LocalDate[];
  formatTick: (tick: number) => string;
  describeDate: (date: LocalDate) => Readout;
  renderAbovePlot?: (scale: DateScale) => ReactNode;
  renderBelowPlot?: (scale: DateScale) => ReactNode;
}

/** A chart of daily values that fills the width of a card. */
export function TrendChart(props: TrendChartProps): ReactElement {
  const { label, series, range, plotHeight, markerDates = [] } = props;
  const { formatTick, describeDate, renderAbovePlot, renderBelowPlot } = props;
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth(2 * spacing.lg);

  if (series.points.length === 0) {
    return (
      <View style={[styles.emptyPlot, { minHeight: plotHeight }]} onLayout={onLayout}>
        <Text variant="secondary" color="textSecondary" align="center">
          Nothing logged in this period
        </Text>
      </View>
    );
  }

  const tickLabels = series.ticks.map(formatTick);
  const labelLengths = tickLabels.map((tickLabel) => tickLabel.length);
  const axisWidth = Math.max(MIN_AXIS_CHARACTER_COUNT, ...labelLengths) * AXIS_CHARACTER_WIDTH;
  const scale = { range, width: Math.floor(width - axisWidth) };
  const readoutDates = [...series.points.map(({ date }) => date), ...markerDates];

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      {renderAbovePlot?.(scale)}
      <View style={[styles.plot, { height: plotHeight }]}>
        {markerDates.map((date) => (
          <View key={date} style={[styles.marker, { left: getDateX(scale, date) }]} />
        ))}
        <LazyChartCanvas
          option={buildChartOption(series, scale, colors)}
          width={scale.width}
          height={plotHeight}
        />
        <ValueAxis labels={tickLabels} width={axisWidth} />
        <ChartReadout
          width={scale.width}
          dates={readoutDates.map((date) => ({ date, x: getDateX(scale, date) }))}
          describeDate={describeDate}
        />
      </View>
      {renderBelowPlot?.(scale)}
      <DateAxis scale={scale} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emptyPlot: {
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  plot: { flexDirection: 'row' },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: PLOT_PADDING,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.warning,
    opacity: 0.5,
  },
}));
