import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CycleSummary } from '@/db/cycle-summary';
import type { SeriesAverages } from '@/db/summary-averages';
import { getCycleRange } from '@/domain/cycle';
import type { Formatter } from '@/domain/formatter';
import {
  COMPARISON_DAY_COUNT,
  getComparisonRange,
  PERIODS,
  type PeriodRanges,
} from '@/domain/summary-periods';
import { useFormatter } from '@/state/formatter-context';
import { Footnote } from '@/ui/footnote';
import { preventLineBreaks } from '@/ui/prevent-line-breaks';
import { RowGroup } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/tokens';

import {
  AVERAGES_EXPLANATION,
  formatSeriesTitle,
  listAverageCells,
  PERIOD_TITLES,
  type AverageCell,
} from './average-text';
import { EmptyCard } from './empty-card';
import { formatOverlapNotice } from './summary-text';

const MIN_COLUMN_WIDTH = 58;

const CELL_TEXT_PROPS = {
  align: 'right',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

function HeaderRow(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.cells}>
        {PERIODS.map((period) => (
          <View key={period} style={styles.cell}>
            <Text {...CELL_TEXT_PROPS} variant="caption" color="textSecondary">
              {PERIOD_TITLES[period]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Returns "During: 189.0, 19 days". */
function formatCellLabel({ period, valueText, caption }: AverageCell): string {
  return `${PERIOD_TITLES[period]}: ${valueText === null ? caption : `${valueText}, ${caption}`}`;
}

function ValueCell({ period, valueText, caption }: AverageCell): ReactElement {
  const isEmphasized = period === 'during' && valueText !== null;

  return (
    <View style={styles.cell}>
      <Text
        {...CELL_TEXT_PROPS}
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'text' : 'textSecondary'}
      >
        {valueText ?? '–'}
      </Text>
      <Text {...CELL_TEXT_PROPS} variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

interface SeriesRowProps {
  series: SeriesAverages;
  periodRanges: PeriodRanges;
}

function SeriesRow({ series, periodRanges }: SeriesRowProps): ReactElement {
  const cells = listAverageCells(series, periodRanges, useFormatter());
  const label = [formatSeriesTitle(series), ...cells.map(formatCellLabel)].join('. ');

  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={series.source === 'metric' ? styles.metricTitle : styles.checkInTitle}>
        <Text>{series.name}</Text>
        {series.unitSymbol !== '' && (
          <Text variant="caption" color="textSecondary">
            {series.unitSymbol}
          </Text>
        )}
      </View>
      <View style={styles.cells}>
        {cells.map((cell) => (
          <ValueCell key={cell.period} {...cell} />
        ))}
      </View>
    </View>
  );
}

function formatEmptyMessage({ cycle, periodRanges }: CycleSummary, formatter: Formatter): string {
  if (periodRanges.during) {
    const periodText = preventLineBreaks(`${COMPARISON_DAY_COUNT} days`);
    return `No metrics or check-ins within ${periodText} of this cycle.`;
  }
  const { startDate } = getComparisonRange(getCycleRange(cycle));
  return `Metrics and check-ins that you log from ${formatter.formatDate(startDate, 'monthDay')} on will be compared here.`;
}

export function AveragesSection({ summary }: { summary: CycleSummary }): ReactElement {
  const { seriesAverages, periodRanges } = summary;
  const formatter = useFormatter();
  const overlapNotice = formatOverlapNotice(summary.overlappingPeriods);

  return (
    <>
      <SectionHeader title="Your averages" />
      {seriesAverages.length === 0 ? (
        <EmptyCard message={formatEmptyMessage(summary, formatter)} />
      ) : (
        <>
          <RowGroup>
            <HeaderRow />
            {seriesAverages.map((series) => (
              <SeriesRow key={series.id} series={series} periodRanges={periodRanges} />
            ))}
          </RowGroup>
          <Footnote>{AVERAGES_EXPLANATION}</Footnote>
          {overlapNotice !== null && <Footnote>{overlapNotice}</Footnote>}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  // A metric's name can be long, so it takes a line of its own if it does not fit beside the cells.
  metricTitle: { flexGrow: 1, maxWidth: '100%' },
  checkInTitle: { flex: 1 },
  cells: { width: '56%', minWidth: PERIODS.length * MIN_COLUMN_WIDTH, flexDirection: 'row' },
  cell: { flex: 1 },
});
