import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CATCH_UP_DAY_COUNT, listDosesById, listUnloggedDoseIds } from '@/db/dose-queries';
import { getDoseDate } from '@/domain/dose';
import { groupByKey } from '@/domain/group-by';
import { DoseCard } from '@/features/doses/dose-card';
import { useDoseActions } from '@/features/doses/use-dose-actions';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useNow } from '@/state/use-now';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ScreenFooter, ScreenFrame, useListContentStyle } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { ListSectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';

function BulkActions({ doseIds }: { doseIds: string[] }): ReactElement {
  const { takeDoses, skipDoses } = useDoseActions();

  return (
    <>
      <Text variant="secondary" color="textSecondary" align="center">
        Marking all uses the planned times.
      </Text>
      <View style={styles.buttons}>
        <Button title="Skip all" variant="neutral" onPress={() => skipDoses(doseIds)} />
        <Button
          title="Mark all taken"
          style={styles.primaryButton}
          onPress={() => takeDoses(doseIds, 'plannedTime')}
        />
      </View>
    </>
  );
}

export function CatchUpScreen(): ReactElement {
  const now = useNow();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const contentStyle = useListContentStyle();
  // The list keeps the doses that it opened with, so each stays in view with its Undo.
  const [doseIds] = useState(useDatabaseQuery(listUnloggedDoseIds, now.date));
  const doses = useDatabaseQuery(listDosesById, doseIds);
  const pendingIds = doses.filter(({ state }) => state === 'pending').map(({ id }) => id);
  const sections = [...groupByKey(doses, getDoseDate)].map(([date, data]) => ({ key: date, data }));

  return (
    <ScreenFrame>
      <StackHeader />
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <PageTitle
            title="Not logged"
            subtitle={`Doses from the last ${CATCH_UP_DAY_COUNT} days`}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={CalendarCheck}
            title="Nothing to log"
            message="Each of these days is filled in."
          />
        }
        renderSectionHeader={({ section }) => (
          <ListSectionHeader title={formatter.formatRelativeDate(section.key, now.date)} />
        )}
        renderItem={({ item, index }) => (
          <View style={index > 0 && styles.laterCard}>
            <DoseCard dose={item} now={now} />
          </View>
        )}
      />
      <ScreenFooter>
        {pendingIds.length > 0 ? (
          <BulkActions doseIds={pendingIds} />
        ) : (
          <Button title="Done" onPress={closeScreen} />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  laterCard: { marginTop: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  primaryButton: { flex: 1 },
});
