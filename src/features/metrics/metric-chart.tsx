import type { ReactElement } from 'react';

import { listAmountChanges } from '@/db/amount-changes';
import { listCyclesWithDosesIn } from '@/db/cycle-queries';
import { getCycleRange } from '@/domain/cycle';
import { isDateInRange, type DateRange, type LocalDate } from '@/domain/dates';
import { groupByKey } from '@/domain/group-by';
import type { MetricType } from '@/domain/metric';
import { appendUnitSymbol, convertFromSI, type MetricUnit } from '@/domain/metric-units';
import { formatCount } from '@/domain/plural';
import type { TrendPoint } from '@/domain/trend';
import type { Readout } from '@/features/trend-chart/chart-readout';
import { getValueTicks } from '@/features/trend-chart/chart-scale';
import { TrendChart } from '@/features/trend-chart/trend-chart';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';

import { CycleStrips, DateLabels } from './chart-annotations';
import {
  describeAmountChange,
  formatAmountChangeLabel,
  formatFixedNumber,
  getMaxDecimalCount,
} from './metric-text';

const PLOT_HEIGHT = 156;
/** The readout has room for this many lines below its title. */
const MAX_READOUT_DETAIL_COUNT = 5;

interface MetricChartProps {
  type: MetricType;
  unit: MetricUnit;
  /** Ends today. */
  range: DateRange;
  pointsSI: TrendPoint[];
}

/** A metric's values beside the cycles and amount changes of the same days. */
export function MetricChart({ type, unit, range, pointsSI }: MetricChartProps): ReactElement {
  const formatter = useFormatter();
  const amountChanges = useDatabaseQuery(listAmountChanges, range);
  const cycles = useDatabaseQuery(listCyclesWithDosesIn, range).map((cycle) => ({
    id: cycle.id,
    name: cycle.name,
    ...getCycleRange(cycle),
  }));

  const points = pointsSI.map(({ date, value }) => ({ date, value: convertFromSI(value, unit) }));
  const values = points.map(({ value }) => value);
  const ticks = getValueTicks(values);
  const changesByDate = groupByKey(amountChanges, ({ date }) => date);
  const changeLabels = [...changesByDate].map(([date, changes]) => ({
    date,
    lines: formatAmountChangeLabel(changes, formatter),
  }));

  function formatValue(value: number): string {
    return appendUnitSymbol(formatter.formatNumber(value), unit);
  }

  function describeDate(date: LocalDate): Readout {
    const point = points.find((candidate) => candidate.date === date);
    const details = [
      formatter.formatRelativeDate(date, range.endDate),
      ...(changesByDate.get(date) ?? []).map((change) => describeAmountChange(change, formatter)),
      ...cycles.filter((cycle) => isDateInRange(date, cycle)).map(({ name }) => name),
    ];
    return {
      title: point ? formatValue(point.value) : 'Amount changed',
      details: details.slice(0, MAX_READOUT_DETAIL_COUNT),
    };
  }

  const valueRangeText = `${formatValue(Math.min(...values))} to ${formatValue(Math.max(...values))}`;

  return (
    <TrendChart
      label={`${type.name} chart: ${formatCount(points.length, 'point')}, ${valueRangeText}`}
      series={{ seriesType: 'line', points, ticks }}
      range={range}
      plotHeight={PLOT_HEIGHT}
      markerDates={[...changesByDate.keys()]}
      formatTick={(tick) => formatFixedNumber(tick, getMaxDecimalCount(ticks), formatter)}
      describeDate={describeDate}
      renderAbovePlot={(scale) => <DateLabels labels={changeLabels} scale={scale} />}
      renderBelowPlot={(scale) => <CycleStrips cycles={cycles} scale={scale} />}
    />
  );
}
