import { memo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import type { Photo } from '@/domain/photo';
import { groupIntoMonthSections } from '@/features/log-entries/month-sections';
import { useFormatter } from '@/state/formatter-context';
import { useListContentStyle } from '@/ui/screen';
import { ListSectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { PhotoImage } from './photo-image';

const COLUMN_COUNT = 3;
/** The rows, month headers and month footers that fit on a tall phone. */
const INITIAL_CELL_COUNT = 7;
/** In screen heights. Each mounted thumbnail holds a decoded image. */
const RENDER_WINDOW_SIZE = 5;

function splitIntoRows(photos: Photo[]): Photo[][] {
  return Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, rowIndex) =>
    photos.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
}

interface ThumbnailProps extends Photo {
  disabled: boolean;
  onSelect: (photo: Photo) => void;
}

/** Takes the photo's fields as props, because each write and each page returns new objects. */
const Thumbnail = memo(function Thumbnail({
  disabled,
  onSelect,
  ...photo
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();

  return (
    <View style={styles.cell}>
      <Touchable
        label={`Photo, ${formatter.formatDate(photo.date, 'monthDayYear')}`}
        disabled={disabled}
        style={styles.thumbnail}
        onPress={() => onSelect(photo)}
      >
        <PhotoImage photo={photo} fit="cover" />
        <View style={styles.dateBadge}>
          <Text variant="tiny" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatter.formatDate(photo.date, 'monthDay')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

interface PhotoGridProps {
  /** The newest first. */
  photos: Photo[];
  header?: ReactElement;
  disabledPhotoId?: string;
  onSelect: (photo: Photo) => void;
  onEndReached: () => void;
}

export function PhotoGrid(props: PhotoGridProps): ReactElement {
  const { photos, header, disabledPhotoId, onSelect, onEndReached } = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const contentStyle = useListContentStyle();
  const sections = groupIntoMonthSections(photos, ({ date }) => date, formatter).map((section) => ({
    ...section,
    data: splitIntoRows(section.data),
  }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => <ListSectionHeader title={section.title} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((photo) => (
            <Thumbnail
              key={photo.id}
              {...photo}
              disabled={photo.id === disabledPhotoId}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xxs },
  thumbnail: {
    aspectRatio: 4 / 5,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  dateBadge: {
    margin: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
