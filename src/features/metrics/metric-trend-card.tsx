import { useAtom } from 'jotai';
import { memo, type ReactElement } from 'react';

import { findFirstMetricDate, listDailyMetricValues } from '@/db/metric-entries';
import { isJsonEqual } from '@/domain/equality';
import type { MetricEntry, MetricType } from '@/domain/metric';
import { convertFromSI, getMetricChange, type MetricUnit } from '@/domain/metric-units';
import { getTrendRange } from '@/domain/trend';
import { ChartHeader } from '@/features/trend-chart/chart-header';
import { metricPeriodAtom } from '@/features/trend-chart/period-atoms';
import { PeriodControl } from '@/features/trend-chart/period-control';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/tokens';

import { MetricChart } from './metric-chart';
import { describeChange } from './metric-text';

interface MetricTrendCardProps {
  type: MetricType;
  unit: MetricUnit;
  latestEntry: MetricEntry;
}

function MetricTrendCardContent({ type, unit, latestEntry }: MetricTrendCardProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const [period, setPeriod] = useAtom(metricPeriodAtom);
  const range = getTrendRange(period, today, useDatabaseQuery(findFirstMetricDate, type.id));
  const pointsSI = useDatabaseQuery(listDailyMetricValues, type.id, range);

  function describeTrend(): string {
    const [firstPoint] = pointsSI;
    if (!firstPoint || firstPoint.date === latestEntry.date) {
      return `Logged ${formatter.formatInlineDate(latestEntry.date, today)}`;
    }
    const change = getMetricChange(firstPoint.value, latestEntry.valueSI, unit);
    const startText =
      period === 'all'
        ? formatter.formatUnambiguousDate(firstPoint.date, today, 'monthDay')
        : formatter.formatDate(firstPoint.date, 'monthDay');
    return `${describeChange(change, unit, formatter)} since ${startText}`;
  }

  return (
    <Card>
      <ChartHeader>
        <Text variant="hero" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatter.formatNumber(convertFromSI(latestEntry.valueSI, unit))}
          <Text
            variant="title"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {` ${unit.symbol}`}
          </Text>
        </Text>
        <Text variant="secondary" color="textSecondary">
          {describeTrend()}
        </Text>
      </ChartHeader>
      <MetricChart type={type} unit={unit} range={range} pointsSI={pointsSI} />
      <PeriodControl value={period} onChange={setPeriod} />
    </Card>
  );
}

export const MetricTrendCard = memo(MetricTrendCardContent, isJsonEqual);
