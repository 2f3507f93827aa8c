import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listDosesPlannedOrTakenOn, listUnloggedDoseIds } from '@/db/dose-queries';
import { getTimePart, type LocalTime } from '@/domain/dates';
import { partitionDosesByDate, type DoseDetail } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { DoseRow } from '@/features/doses/dose-row';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';
import { rowStyles } from '@/ui/row-styles';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';

import { NextDose } from './next-dose';

/** Heads the doses that share a time. It stays once they are taken, so no row moves under a finger. */
function TakeAllRow({ time, doses }: { time: LocalTime; doses: DoseDetail[] }): ReactElement {
  const timeText = useFormatter().formatTime(time);
  const { takeDoses } = useDoseActions();
  const pendingIds = doses.filter(({ state }) => state === 'pending').map(({ id }) => id);

  return (
    <View style={[rowStyles.row, styles.takeAllRow]}>
      <Text variant="secondaryStrong" color="textSecondary" style={rowStyles.body}>
        {doses.length} doses at {timeText}
      </Text>
      {pendingIds.length > 1 && (
        <Button
          title="Take all"
          label={`Take all at ${timeText}`}
          size="medium"
          variant="tonal"
          onPress={() => takeDoses(pendingIds, 'now')}
        />
      )}
    </View>
  );
}

function formatProgress(doses: DoseDetail[]): string {
  const doseCount = doses.filter(({ state }) => state !== 'rescheduled').length;
  const takenCount = doses.filter(({ state }) => state === 'taken').length;
  return doseCount === 0 ? 'No doses' : `${takenCount} of ${doseCount} taken`;
}

export function TodayDoses({ now }: { now: Now }): ReactElement {
  const formatter = useFormatter();
  const doses = useDatabaseQuery(listDosesPlannedOrTakenOn, now.date);
  const unloggedCount = useDatabaseQuery(listUnloggedDoseIds, now.date).length;
  const { plannedDoses, otherDateDoses } = partitionDosesByDate(doses, now.date);
  const dosesByTime = groupByKey(plannedDoses, (dose) => getTimePart(dose.scheduledAt));

  return (
    <>
      {unloggedCount > 0 ? (
        <SectionHeader
          title="Today"
          action={{
            title: `${formatCount(unloggedCount, 'earlier dose')} not logged`,
            onPress: () => router.navigate('/catch-up'),
          }}
        />
      ) : (
        <SectionHeader
          title={`Today, ${formatter.formatDate(now.date, 'short')}`}
          detail={formatProgress(doses)}
        />
      )}
      <RowGroup>
        {[...dosesByTime].flatMap(([time, group]) => [
          group.length > 1 && <TakeAllRow key={time} time={time} doses={group} />,
          ...group.map((dose) => (
            <DoseRow key={dose.id} dose={dose} listDate={now.date} now={now} />
          )),
        ])}
        {otherDateDoses.map((dose) => (
          <DoseRow key={dose.id} dose={dose} listDate={now.date} now={now} />
        ))}
      </RowGroup>
      {plannedDoses.length === 0 && <NextDose now={now} />}
    </>
  );
}

const styles = StyleSheet.create({
  takeAllRow: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingRight: spacing.md },
});
