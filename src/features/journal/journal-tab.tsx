import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listJournalEntries } from '@/db/journal-entries';
import { EmptyTab } from '@/features/log-entries/empty-tab';
import { MonthList } from '@/features/log-entries/month-list';
import { formatDateInMonth } from '@/features/log-entries/month-sections';
import { useFormatter } from '@/state/formatter-context';
import { useToday } from '@/state/use-now';
import { usePagedQuery } from '@/state/use-paged-query';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';
import { spacing } from '@/ui/tokens';

import { JournalRow } from './journal-row';

const INITIAL_CELL_COUNT = 9;

export function JournalTab(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const { rows: entries, loadMoreRows } = usePagedQuery(listJournalEntries, searchText);

  if (entries.length === 0 && searchText === '') {
    return (
      <EmptyTab
        kind="journal"
        title="No journal entries yet"
        message="Write down anything you want to remember. It stays on this phone."
        actionTitle="Write an entry"
      />
    );
  }
  return (
    <MonthList
      entries={entries}
      header={
        <View style={styles.header}>
          <SearchField value={typedText} onChangeText={setTypedText} />
          {entries.length === 0 && (
            <EmptyState
              icon={SearchX}
              title="No entries found"
              message="Try other or fewer words."
            />
          )}
        </View>
      }
      initialCellCount={INITIAL_CELL_COUNT}
      getEntryDate={({ date }) => date}
      renderRow={(entry) => (
        <JournalRow
          entry={entry}
          title={formatDateInMonth(entry.date, today, formatter)}
          searchText={searchText}
        />
      )}
      onEndReached={loadMoreRows}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxl, paddingTop: spacing.md },
});
