import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, countDaysBetween } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { spacing } from '@/ui/tokens';

import { ChartLabel } from './chart-label';
import type { DateScale } from './chart-scale';

/** A longer range is labelled with months and years instead of days. */
const MAX_DAY_LABELLED_DAYS = 270;

/** Sits beside the canvas. A label is twice as high as `PLOT_PADDING`, so it centres on its line. */
export function ValueAxis({ labels, width }: { labels: string[]; width: number }): ReactElement {
  return (
    <View style={[styles.valueAxis, { width }]}>
      {labels.map((label, index) => (
        <ChartLabel key={index} align="right">
          {label}
        </ChartLabel>
      ))}
    </View>
  );
}

export function DateAxis({ scale }: { scale: DateScale }): ReactElement {
  const formatter = useFormatter();
  const { startDate, endDate } = scale.range;
  const dayCount = countDaysBetween(startDate, endDate);
  const middleDate = addDays(startDate, Math.round(dayCount / 2));
  const dateStyle = dayCount > MAX_DAY_LABELLED_DAYS ? 'shortMonthYear' : 'monthDay';

  return (
    <View style={[styles.dateAxis, { width: scale.width }]}>
      <ChartLabel style={styles.date}>{formatter.formatDate(startDate, dateStyle)}</ChartLabel>
      <ChartLabel align="center" style={styles.date}>
        {formatter.formatDate(middleDate, dateStyle)}
      </ChartLabel>
      <ChartLabel align="right" style={styles.date}>
        {formatter.formatDate(endDate, dateStyle)}
      </ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  dateAxis: { flexDirection: 'row', marginTop: spacing.xxs },
  date: { flex: 1 },
});
