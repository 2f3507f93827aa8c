import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CycleSummary } from '@/db/cycle-summary';
import type { ComponentSummary } from '@/db/summary-doses';
import { getDatePart, type LocalDate } from '@/domain/dates';
import { countDueDoses, getTakenPercentage } from '@/domain/dose-totals';
import type { Formatter } from '@/domain/formatter';
import { formatCadence, formatPlanAmounts } from '@/domain/plan-text';
import { useFormatter } from '@/state/formatter-context';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { ProgressBar } from '@/ui/progress-bar';
import { ProgressRing } from '@/ui/progress-ring';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import {
  formatDoseHeadline,
  formatOtherCounts,
  formatTakenCount,
  formatTotals,
} from './summary-text';

/** Returns "22 mg in total", "22 mg, plus 2 mg extra", or the plan if no dose has been due. */
function formatAmountText(summary: ComponentSummary, formatter: Formatter): string {
  const { component, counts, takenTotals, extraTotals } = summary;
  const takenText = formatTotals(takenTotals, formatter);
  if (extraTotals.length > 0) {
    const extraText = `${formatTotals(extraTotals, formatter)} extra`;
    return counts.taken > 0 ? `${takenText}, plus ${extraText}` : extraText;
  }
  if (countDueDoses(counts) > 0) {
    return counts.taken > 0 ? `${takenText} in total` : 'Nothing taken';
  }
  return `Plan: ${formatPlanAmounts(component, formatter)} · ${formatCadence(component, formatter)}`;
}

interface ComponentRowProps {
  summary: ComponentSummary;
  today: LocalDate;
}

function ComponentRow({ summary, today }: ComponentRowProps): ReactElement {
  const formatter = useFormatter();
  const { counts } = summary;
  const { itemName, stoppedAt } = summary.component;
  const dueCount = countDueDoses(counts);

  return (
    <View style={styles.component}>
      <View style={styles.componentHeader}>
        <Text variant="bodyStrong" style={styles.flexible}>
          {itemName}
        </Text>
        {dueCount > 0 && (
          <Text variant="secondary" color="textSecondary">
            {formatTakenCount(counts)}
          </Text>
        )}
      </View>
      {dueCount > 0 && (
        <ProgressBar
          label={`${itemName} doses taken`}
          fraction={counts.taken / dueCount}
          color="success"
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {formatAmountText(summary, formatter)}
        {stoppedAt !== null &&
          ` · stopped ${formatter.formatUnambiguousDate(getDatePart(stoppedAt), today, 'monthDay')}`}
      </Text>
    </View>
  );
}

interface DosesCardProps {
  summary: CycleSummary;
  today: LocalDate;
}

export function DosesCard({ summary, today }: DosesCardProps): ReactElement {
  const percentage = getTakenPercentage(summary.counts);
  const otherCountsText = formatOtherCounts(summary.counts);

  return (
    <Card style={styles.card}>
      <View style={styles.overview}>
        {percentage !== null && <ProgressRing label="Doses taken" percentage={percentage} />}
        <View style={styles.flexible}>
          <Text variant="title">{formatDoseHeadline(summary.counts)}</Text>
          {otherCountsText !== '' && (
            <Text variant="secondary" color="textSecondary">
              {otherCountsText}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      {summary.components.map((componentSummary) => (
        <ComponentRow
          key={componentSummary.component.id}
          summary={componentSummary}
          today={today}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
  component: { gap: spacing.xs + spacing.xxs },
  componentHeader: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
