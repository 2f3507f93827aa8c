import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Database } from '@/db/database';
import { listComponentDoses } from '@/db/dose-rows';
import type { NamedComponent } from '@/domain/component';
import type { CyclePlan } from '@/domain/cycle';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates';
import { getDoseDate } from '@/domain/dose';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { MiniTimeline } from '@/features/cycles/mini-timeline';
import { getDaysPerBucket, listPlannedTicks, type StripTick } from '@/features/cycles/strip-ticks';
import { getPlanPreview } from '@/features/plan-preview/plan-preview-query';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Card } from '@/ui/card';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

interface ComponentDoses {
  component: NamedComponent;
  doseCount: number;
  dates: LocalDate[];
}

/** Returns the doses that each component would have after `plan` is saved. */
function listResultingDoses(database: Database, plan: CyclePlan, now: Now): ComponentDoses[] {
  const { edits } = getPlanPreview(database, plan, now);

  return plan.components.map((component) => {
    const edit = edits.find((candidate) => candidate.component.id === component.id);
    const keptDoses = edit?.keptDoses ?? listComponentDoses(database, component.id);
    const doses = [
      ...keptDoses.filter((dose) => dose.origin === 'plan'),
      ...(edit?.addedDoses ?? []),
    ];
    return { component, doseCount: doses.length, dates: [...new Set(doses.map(getDoseDate))] };
  });
}

/** The live preview of the plan in the editor. */
export const PlanOverview = memo(function PlanOverview({
  plan,
  now,
}: {
  plan: CyclePlan;
  now: Now;
}): ReactElement {
  const { startDate, components } = plan;
  const formatter = useFormatter();
  const results = useDatabaseQuery(listResultingDoses, plan, now);
  const doseCount = results.reduce((sum, result) => sum + result.doseCount, 0);
  const dayCount = Math.max(...components.map((item) => item.startOffsetDays + item.durationDays));
  const daysPerBucket = getDaysPerBucket(dayCount);

  function listTicks(dates: LocalDate[]): StripTick[] {
    const dayIndexes = dates
      .map((date) => countDaysBetween(startDate, date))
      .filter((dayIndex) => dayIndex < dayCount);
    return listPlannedTicks(dayIndexes, daysPerBucket);
  }

  return (
    <>
      <SectionHeader title="Preview" detail={formatCount(doseCount, 'dose')} />
      <Card style={styles.card}>
        <MiniTimeline
          dayCount={dayCount}
          bars={results.map(({ component, dates }) => ({ component, ticks: listTicks(dates) }))}
        />
        <View style={styles.dates}>
          <Text variant="caption" color="textSecondary">
            {formatter.formatDate(startDate, 'monthDay')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatter.formatDate(addDays(startDate, dayCount - 1), 'monthDay')}
          </Text>
        </View>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
