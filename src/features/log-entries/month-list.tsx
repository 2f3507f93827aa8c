import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { useFormatter } from '@/state/formatter-context';
import { RowGroupItem } from '@/ui/row-group';
import { useListContentStyle } from '@/ui/screen';
import { ListSectionHeader } from '@/ui/section-header';

import { groupIntoMonthSections } from './month-sections';

interface MonthListProps<Entry> {
  /** The latest first. */
  entries: Entry[];
  header?: ReactElement;
  /** The cells that fit under `header` on a tall phone. A month adds two: a header and a footer. */
  initialCellCount: number;
  getEntryDate: (entry: Entry) => LocalDate;
  /** Each write and each page returns new objects, so memoize the row by value. */
  renderRow: (entry: Entry) => ReactElement;
  onEndReached: () => void;
}

/** A virtualized history with one card of rows per month. */
export function MonthList<Entry extends { id: string }>({
  entries,
  header,
  initialCellCount,
  getEntryDate,
  renderRow,
  onEndReached,
}: MonthListProps<Entry>): ReactElement {
  const formatter = useFormatter();
  const contentStyle = useListContentStyle();

  return (
    <SectionList
      sections={groupIntoMonthSections(entries, getEntryDate, formatter)}
      initialNumToRender={initialCellCount}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <ListSectionHeader title={section.title} />}
      renderItem={({ item, index, section }) => (
        <RowGroupItem index={index} rowCount={section.data.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}
