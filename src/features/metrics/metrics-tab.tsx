import { router } from 'expo-router';
import { useAtom } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { listMetricEntries } from '@/db/metric-entries';
import { listMetricTypes } from '@/db/metric-types';
import { convertFromSI } from '@/domain/metric-units';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { usePagedQuery } from '@/state/use-paged-query';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { RowGroupItem } from '@/ui/row-group';
import { useListContentStyle } from '@/ui/screen';
import { ListSectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { MetricEntryRow } from './metric-entry-row';
import { getMaxDecimalCount } from './metric-text';
import { MetricTrendCard } from './metric-trend-card';
import { MetricTypeChips } from './metric-type-chips';
import { resolveMetricType, selectedMetricTypeIdAtom } from './selected-metric-type';
import { useMetricUnit } from './use-metric-unit';

/** The rows that fit under the chart on a tall phone. */
const INITIAL_ROW_COUNT = 4;

export function MetricsTab(): ReactElement {
  const today = useToday();
  const contentStyle = useListContentStyle();
  const [selectedTypeId, setSelectedTypeId] = useAtom(selectedMetricTypeIdAtom);
  const types = useDatabaseQuery(listMetricTypes);
  const type = resolveMetricType(types, selectedTypeId);
  const unit = useMetricUnit(type);
  const { rows: entries, loadMoreRows } = usePagedQuery(listMetricEntries, type.id);
  const [latestEntry] = entries;
  const decimalCount = getMaxDecimalCount(
    entries.map(({ valueSI }) => convertFromSI(valueSI, unit)),
  );

  return (
    <FlatList
      data={entries}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <>
          <View style={styles.chips}>
            <MetricTypeChips
              types={types}
              selectedType={type}
              trailing={
                <Chip title="New metric" onPress={() => router.navigate('/custom-metric')} />
              }
              onSelect={({ id }) => setSelectedTypeId(id)}
            />
          </View>
          {latestEntry && (
            <>
              <MetricTrendCard type={type} unit={unit} latestEntry={latestEntry} />
              <ListSectionHeader title="Entries" />
            </>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={ChartLine}
          title="No entries yet"
          message={`Your entries for “${type.name}” are charted here, beside your cycles.`}
        >
          <Button title="Add an entry" onPress={() => router.navigate(`/metric?type=${type.id}`)} />
        </EmptyState>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={entries.length}>
          <MetricEntryRow
            entry={item}
            previousEntry={entries[index + 1]}
            unit={unit}
            decimalCount={decimalCount}
            today={today}
          />
        </RowGroupItem>
      )}
      onEndReached={loadMoreRows}
      onEndReachedThreshold={0.5}
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingVertical: spacing.sm },
});
