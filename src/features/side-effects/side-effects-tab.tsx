import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listEndedSideEffects, listOngoingSideEffects } from '@/db/side-effects';
import { getDatePart } from '@/domain/dates';
import { EmptyTab } from '@/features/log-entries/empty-tab';
import { MonthList } from '@/features/log-entries/month-list';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { usePagedQuery } from '@/state/use-paged-query';
import { SectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { OngoingCard } from './ongoing-card';
import { SideEffectRow } from './side-effect-row';

const INITIAL_CELL_COUNT = 10;
const NO_IDS: string[] = [];

export function SideEffectsTab(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const navigation = useNavigation();
  // A side effect that is ended here keeps its card, with Undo, until the user leaves the screen.
  const [justEndedIds, setJustEndedIds] = useState(NO_IDS);
  useEffect(() => navigation.addListener('blur', () => setJustEndedIds(NO_IDS)), [navigation]);

  const cardEffects = useDatabaseQuery(listOngoingSideEffects, justEndedIds);
  const { rows, loadMoreRows } = usePagedQuery(listEndedSideEffects);
  const endedEffects = rows.filter(({ id }) => !justEndedIds.includes(id));

  if (cardEffects.length === 0 && endedEffects.length === 0) {
    return (
      <EmptyTab
        kind="sideEffect"
        title="No side effects logged"
        message="If you notice one, record how strong it is and how long it lasts."
        actionTitle="Log a side effect"
      />
    );
  }

  const ongoingSection = (
    <View style={styles.ongoing}>
      <SectionHeader
        title={cardEffects.some(({ ongoing }) => ongoing) ? 'Ongoing' : 'Just stopped'}
      />
      {cardEffects.map((sideEffect) => (
        <OngoingCard
          key={sideEffect.id}
          sideEffect={sideEffect}
          today={today}
          onEnded={() => setJustEndedIds((ids) => [...ids, sideEffect.id])}
        />
      ))}
    </View>
  );

  return (
    <MonthList
      entries={endedEffects}
      header={cardEffects.length > 0 ? ongoingSection : undefined}
      initialCellCount={INITIAL_CELL_COUNT}
      getEntryDate={({ startedAt }) => getDatePart(startedAt)}
      renderRow={(sideEffect) => (
        <SideEffectRow
          sideEffect={sideEffect}
          today={today}
          value={formatter.formatDate(getDatePart(sideEffect.startedAt), 'monthDay')}
        />
      )}
      onEndReached={loadMoreRows}
    />
  );
}

const styles = StyleSheet.create({
  ongoing: { gap: spacing.md, paddingTop: spacing.md },
});
