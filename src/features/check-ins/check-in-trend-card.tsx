import { useAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findFirstCheckInDate, listCheckInValues } from '@/db/check-ins';
import { countDaysInRange, type DateRange, type LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/plural';
import type { Rating } from '@/domain/rating';
import { averageByMonth, getAverageValue, getTrendRange, type TrendPoint } from '@/domain/trend';
import type { ChartSeries } from '@/features/trend-chart/chart-option';
import type { Readout } from '@/features/trend-chart/chart-readout';
import { checkInPeriodAtom } from '@/features/trend-chart/period-atoms';
import { PeriodControl } from '@/features/trend-chart/period-control';
import { TrendChart } from '@/features/trend-chart/trend-chart';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { formatHours, MOOD_TITLES } from './check-in-text';

const PLOT_HEIGHT = 92;
/** Over a longer range daily values are too dense to read, so months are averaged. */
const MAX_DAILY_RANGE_DAYS = 180;
const MOOD_TICKS = [1, 3, 5];
const MIN_SLEEP_AXIS_HOURS = 10;

function getSleepTicks(points: TrendPoint[]): number[] {
  const step = Math.ceil(Math.max(MIN_SLEEP_AXIS_HOURS, ...points.map(({ value }) => value)) / 2);
  return [0, step, 2 * step];
}

interface CheckInChartProps {
  title: string;
  series: ChartSeries;
  /** Ends today. */
  range: DateRange;
  formatValue: (value: number) => string;
  formatTick: (tick: number) => string;
}

function CheckInChart(props: CheckInChartProps): ReactElement {
  const { title, series, range, formatValue, formatTick } = props;
  const formatter = useFormatter();
  const isMonthly = countDaysInRange(range) > MAX_DAILY_RANGE_DAYS;
  const shownSeries: ChartSeries = isMonthly
    ? { ...series, seriesType: 'line', points: averageByMonth(series.points) }
    : series;

  function describeDate(date: LocalDate): Readout {
    const point = shownSeries.points.find((candidate) => candidate.date === date);
    const dateText = isMonthly
      ? `Average of ${formatter.formatDate(date, 'shortMonthYear')}`
      : formatter.formatRelativeDate(date, range.endDate);
    return { title: point ? formatValue(point.value) : title, details: [dateText] };
  }

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{title}</Text>
        {series.points.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            Average <Text variant="title">{formatValue(getAverageValue(series.points))}</Text>
          </Text>
        )}
      </View>
      <TrendChart
        label={`${title} chart: ${formatCount(series.points.length, 'day')}`}
        series={shownSeries}
        range={range}
        plotHeight={PLOT_HEIGHT}
        formatTick={formatTick}
        describeDate={describeDate}
      />
    </View>
  );
}

export const CheckInTrendCard = memo(function CheckInTrendCard(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const [period, setPeriod] = useAtom(checkInPeriodAtom);
  const range = getTrendRange(period, today, useDatabaseQuery(findFirstCheckInDate));
  const checkIns = useDatabaseQuery(listCheckInValues, range);
  const moodPoints = checkIns.flatMap(({ date, mood }) =>
    mood === null ? [] : { date, value: mood },
  );
  const sleepPoints = checkIns.flatMap(({ date, sleepHours }) =>
    sleepHours === null ? [] : { date, value: sleepHours },
  );

  return (
    <Card style={styles.card}>
      <CheckInChart
        title="Mood"
        series={{ seriesType: 'line', points: moodPoints, ticks: MOOD_TICKS }}
        range={range}
        formatValue={(mood) => `${formatter.formatNumber(mood)} of 5`}
        formatTick={(tick) => MOOD_TITLES[tick as Rating]}
      />
      <Divider />
      <CheckInChart
        title="Sleep"
        series={{ seriesType: 'bar', points: sleepPoints, ticks: getSleepTicks(sleepPoints) }}
        range={range}
        formatValue={(hours) => formatHours(hours, formatter)}
        formatTick={(hours) => formatHours(hours, formatter)}
      />
      <PeriodControl value={period} onChange={setPeriod} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  chart: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
