import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listDosesPlannedOrTakenOn, listUnloggedDoseIds } from '@/db/dose-queries';
import { addDays } from '@/domain/dates';
import { partitionDosesByDate, type DoseDetail } from '@/domain/dose';
import { isFromLastNight } from '@/domain/dose-actions';
import { formatCount } from '@/domain/plural';
import type { Now } from '@/domain/time';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { SectionHeader } from '@/ui/section-header';
import { StableHeightView } from '@/ui/stable-height-view';
import { spacing } from '@/ui/tokens';

import { DoseList } from './dose-list';
import { NextDose } from './next-dose';

function formatProgress(doses: DoseDetail[]): string {
  const doseCount = doses.filter(({ state }) => state !== 'rescheduled').length;
  const takenCount = doses.filter(({ state }) => state === 'taken').length;
  return doseCount === 0 ? 'No doses' : `${takenCount} of ${doseCount} taken`;
}

export function TodayDoses({ now }: { now: Now }): ReactElement {
  const formatter = useFormatter();
  const yesterday = addDays(now.date, -1);
  const doses = useDatabaseQuery(listDosesPlannedOrTakenOn, now.date, yesterday);
  const unloggedIds = useDatabaseQuery(listUnloggedDoseIds, now.date);
  const { plannedDoses, otherDateDoses } = partitionDosesByDate(doses, now.date);
  // These keep their section once they are taken, so no row moves under a finger.
  const lastNightDoses = otherDateDoses.filter((dose) => isFromLastNight(dose, now));
  const otherTakenDoses = otherDateDoses.filter(
    (dose) => dose.state === 'taken' && !lastNightDoses.includes(dose),
  );
  const hasUnlistedDoses = unloggedIds.some((id) => !lastNightDoses.some((dose) => dose.id === id));

  return (
    <>
      {lastNightDoses.length > 0 && (
        <>
          <SectionHeader title={`Yesterday, ${formatter.formatDate(yesterday, 'short')}`} />
          <DoseList date={yesterday} doses={lastNightDoses} now={now} />
        </>
      )}
      {hasUnlistedDoses ? (
        <SectionHeader
          title="Today"
          action={{
            title: `${formatCount(unloggedIds.length, 'earlier dose')} not logged`,
            onPress: () => router.navigate('/catch-up'),
          }}
        />
      ) : (
        <SectionHeader
          title={`Today, ${formatter.formatDate(now.date, 'short')}`}
          detail={formatProgress([...plannedDoses, ...otherTakenDoses])}
        />
      )}
      <StableHeightView style={styles.todayDoses}>
        <DoseList date={now.date} doses={plannedDoses} otherDateDoses={otherTakenDoses} now={now} />
        {plannedDoses.length === 0 && <NextDose now={now} />}
      </StableHeightView>
    </>
  );
}

const styles = StyleSheet.create({
  todayDoses: { gap: spacing.md },
});
