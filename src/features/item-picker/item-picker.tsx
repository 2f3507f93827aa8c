import Blend from 'lucide-react-native/icons/blend';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { listBlends } from '@/db/blends';
import { listRecentComponents } from '@/db/components';
import { listIngredientNames } from '@/domain/blend';
import type { CatalogPeptide } from '@/domain/catalog';
import { matchesSearch, pickNamedItem, searchCatalog } from '@/domain/item';
import { useOpenWithRequest } from '@/state/screen-request';
import { useDatabaseQuery } from '@/state/use-database-query';
import { Chip, ChipGroup } from '@/ui/chip';
import { Footnote } from '@/ui/footnote';
import { ListRow } from '@/ui/list-row';
import { RowGroup, RowGroupItem } from '@/ui/row-group';
import { ScreenFrame, useListContentStyle } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { SearchField } from '@/ui/search-field';
import { ListSectionHeader } from '@/ui/section-header';
import { spacing } from '@/ui/tokens';

import { newBlendRequestAtom, type ItemPickerRequest } from './use-item-picker';

/** The rows that fit under a few blends and recent items on a tall phone. */
const INITIAL_ROW_COUNT = 6;
const LIST_WINDOW_SCREEN_COUNT = 5;
const NO_ITEM = { catalogId: null, blendId: null, customName: null };

interface SectionProps extends Pick<ItemPickerRequest, 'onSelect'> {
  searchText: string;
}

function BlendSection({ searchText, onSelect }: SectionProps): ReactElement | null {
  const blends = useDatabaseQuery(listBlends).filter((blend) =>
    matchesSearch([blend.name, ...listIngredientNames(blend)], searchText),
  );

  if (blends.length === 0) {
    return null;
  }
  return (
    <>
      <ListSectionHeader title="Your blends" />
      <RowGroup>
        {blends.map((blend) => (
          <ListRow
            key={blend.id}
            icon={Blend}
            title={blend.name}
            subtitle={listIngredientNames(blend).join(', ')}
            onPress={() =>
              onSelect({ item: { ...NO_ITEM, blendId: blend.id, itemName: blend.name } })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function RecentSection({ searchText, onSelect }: SectionProps): ReactElement | null {
  // While searching, a catalogue item is listed once, among the results.
  const components = useDatabaseQuery(listRecentComponents).filter(
    ({ customName }) =>
      searchText === '' || (customName !== null && matchesSearch([customName], searchText)),
  );

  if (components.length === 0) {
    return null;
  }
  return (
    <>
      <ListSectionHeader title="Used before" />
      <ChipGroup>
        {components.map((component) => (
          <Chip
            key={component.id}
            title={component.itemName}
            onPress={() =>
              onSelect({ item: pickNamedItem(component), defaultUnit: component.unit })
            }
          />
        ))}
      </ChipGroup>
    </>
  );
}

interface PeptideRowProps extends Pick<ItemPickerRequest, 'onSelect'> {
  peptide: CatalogPeptide;
}

const PeptideRow = memo(function PeptideRow({ peptide, onSelect }: PeptideRowProps): ReactElement {
  const { id, name, defaultUnit } = peptide;

  return (
    <ListRow
      title={name}
      value={defaultUnit}
      onPress={() => onSelect({ item: { ...NO_ITEM, catalogId: id, itemName: name }, defaultUnit })}
    />
  );
});

interface ItemPickerProps extends ItemPickerRequest {
  leading: 'back' | 'close';
}

export function ItemPicker({
  title,
  includesBlends,
  leading,
  onSelect,
}: ItemPickerProps): ReactElement {
  const contentStyle = useListContentStyle();
  const openBlendEditor = useOpenWithRequest(newBlendRequestAtom, '/editor/blend');
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();
  const peptides = searchCatalog(searchText);

  return (
    <ScreenFrame>
      <StackHeader leading={leading} title={title} />
      <View style={styles.search}>
        <SearchField value={typedText} onChangeText={setTypedText} />
      </View>
      <FlatList
        data={peptides}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={LIST_WINDOW_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <RowGroup>
              <ListRow
                icon={PenLine}
                title={searchText === '' ? 'Custom name' : `Custom name “${searchText}”`}
                onPress={() =>
                  onSelect({ item: { ...NO_ITEM, customName: searchText, itemName: searchText } })
                }
              />
              {includesBlends && searchText === '' && (
                <ListRow
                  icon={Blend}
                  title="New blend"
                  onPress={() => openBlendEditor({ onSaved: (item) => onSelect({ item }) })}
                />
              )}
            </RowGroup>
            {includesBlends && <BlendSection searchText={searchText} onSelect={onSelect} />}
            <RecentSection searchText={searchText} onSelect={onSelect} />
            <ListSectionHeader title={searchText === '' ? 'A to Z' : 'Results'} />
          </>
        }
        ListEmptyComponent={
          <Footnote>Nothing in the list matches. You can use it as a custom name.</Footnote>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={peptides.length}>
            <PeptideRow peptide={item} onSelect={onSelect} />
          </RowGroupItem>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
