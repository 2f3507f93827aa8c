import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { listPlannedDoses } from '@/db/vial-doses';
import { listClosedVials, listOpenVials } from '@/db/vial-queries';
import type { LocalDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { NamedVial, VialDetail } from '@/domain/vial';
import { forecastSupply } from '@/domain/vial-supply';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { usePagedQuery } from '@/state/use-paged-query';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { RowGroupItem } from '@/ui/row-group';
import { ScreenFooter, ScreenFrame, useListContentStyle } from '@/ui/screen';
import { PageTitle, StackHeader } from '@/ui/screen-header';
import { ListSectionHeader } from '@/ui/section-header';
import { formatStatLabel, StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { LevelBar } from './level-bar';
import { describeCondition, listSupplyStats } from './supply-text';
import { formatMixedDate, formatMixture } from './vial-text';

/** The open vials fill most of the first screen. */
const INITIAL_CLOSED_ROW_COUNT = 3;

const EMPTY_MESSAGE = 'Add a vial to see your doses in syringe units, and how long it lasts.';

function formatSubtitle(vial: NamedVial, formatter: Formatter, today: LocalDate): string {
  return `${formatMixture(vial, formatter)} · ${formatMixedDate(vial, formatter, today)}`;
}

function OpenVialCard({ vial, today }: { vial: VialDetail; today: LocalDate }): ReactElement {
  const formatter = useFormatter();
  const plannedDoses = useDatabaseQuery(listPlannedDoses, vial, today);
  const supply = { vial, today, forecast: forecastSupply(vial, plannedDoses) };
  const condition = describeCondition(supply);
  const stats = listSupplyStats(supply, formatter);
  const subtitle = formatSubtitle(vial, formatter, today);
  const statTexts = stats.map(formatStatLabel);

  return (
    <Touchable
      label={[vial.itemName, subtitle, condition?.title, ...statTexts].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/vial/${vial.id}`)}
    >
      <Card>
        <View>
          <View style={styles.cardHeader}>
            <View style={styles.nameAndBadge}>
              <Text variant="bodyStrong">{vial.itemName}</Text>
              {condition && <Badge {...condition} />}
            </View>
            <Icon source={ChevronRight} color="textSecondary" size={sizes.smallIcon} />
          </View>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <LevelBar vial={vial} />
        <StatRow stats={stats} />
      </Card>
    </Touchable>
  );
}

export function VialsScreen(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const contentStyle = useListContentStyle();
  const openVials = useDatabaseQuery(listOpenVials);
  const { rows: closedVials, loadMoreRows } = usePagedQuery(listClosedVials);

  return (
    <ScreenFrame>
      <StackHeader />
      <FlatList
        data={closedVials}
        contentContainerStyle={contentStyle}
        initialNumToRender={INITIAL_CLOSED_ROW_COUNT}
        onEndReached={loadMoreRows}
        ListHeaderComponent={
          <>
            <View style={styles.cards}>
              <PageTitle title="Vials" />
              {openVials.map((vial) => (
                <OpenVialCard key={vial.id} vial={vial} today={today} />
              ))}
              {openVials.length === 0 && closedVials.length > 0 && (
                <Card>
                  <EmptyState icon={TestTube} title="No vial in use" message={EMPTY_MESSAGE} />
                </Card>
              )}
            </View>
            {closedVials.length > 0 && <ListSectionHeader title="Closed" />}
          </>
        }
        ListEmptyComponent={
          openVials.length > 0 ? null : (
            <EmptyState icon={TestTube} title="No vials yet" message={EMPTY_MESSAGE} />
          )
        }
        renderItem={({ item: vial, index }) => (
          <RowGroupItem index={index} rowCount={closedVials.length}>
            <ListRow
              title={vial.itemName}
              subtitle={formatSubtitle(vial, formatter, today)}
              onPress={() => router.navigate(`/vial/${vial.id}`)}
            />
          </RowGroupItem>
        )}
      />
      <ScreenFooter>
        <Button title="New vial" onPress={() => router.navigate('/editor/vial')} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xxs,
  },
  nameAndBadge: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
