import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deletePhoto, findAdjacentPhotos, findPhoto } from '@/db/photos';
import type { Photo } from '@/domain/photo';
import { EntryRow } from '@/features/log-entries/entry-row';
import { useEntryDeletion } from '@/features/log-entries/use-entry-deletion';
import { useServices } from '@/services/services-context';
import { useFormatter } from '@/state/formatter-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useToday } from '@/state/use-now';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { MissingScreen } from '@/ui/missing-screen';
import { RowGroup } from '@/ui/row-group';
import { ScreenFrame } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { spacing } from '@/ui/tokens';
import { useCloseScreen } from '@/ui/use-close-screen';
import { discardFile, getPhotoPath } from '@/workflows/photo-files';

import { PhotoPager, type PageDirection } from './photo-pager';

/** Pages through the photos in the order of the grid, from the route's `photoId`. */
export function PhotoViewerScreen(): ReactElement {
  const { photoId: initialPhotoId } = useLocalSearchParams<{ photoId: string }>();
  const [page, setPage] = useState({ index: 0, photoId: initialPhotoId });
  const photo = useDatabaseQuery(findPhoto, page.photoId);
  const { newerPhoto, olderPhoto } = useDatabaseQuery(findAdjacentPhotos, page.photoId);
  const today = useToday();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const { fileSystem } = useServices();
  const closeScreen = useCloseScreen();
  const confirmDeletion = useEntryDeletion(deletePhoto, 'Photo');

  if (!photo) {
    return <MissingScreen />;
  }
  const dateText = formatter.formatUnambiguousDate(photo.date, today, 'medium');
  const otherPhoto = olderPhoto ?? newerPhoto;

  function movePage(direction: PageDirection): void {
    const targetPhoto = direction === 1 ? olderPhoto : newerPhoto;
    if (targetPhoto) {
      setPage({ index: page.index + direction, photoId: targetPhoto.id });
    }
  }

  function finishDeletion({ fileName }: Photo): void {
    void discardFile(fileSystem, getPhotoPath(fileSystem, fileName));
    if (otherPhoto) {
      setPage({ index: page.index, photoId: otherPhoto.id });
    } else {
      closeScreen();
    }
  }

  return (
    <ScreenFrame>
      <StackHeader
        leading="close"
        title="Photo"
        trailing={
          <IconButton
            icon={Trash}
            label="Delete photo"
            onPress={() =>
              confirmDeletion({
                entryId: photo.id,
                description: `the photo of ${dateText}`,
                onDeleted: () => finishDeletion(photo),
              })
            }
          />
        }
      />
      <PhotoPager
        label={`Photo of ${dateText}`}
        photos={[newerPhoto, photo, olderPhoto]}
        pageIndex={page.index}
        onMove={movePage}
      />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <RowGroup>
          <EntryRow
            title={dateText}
            summary={photo.note === null ? 'Add a note or change the date' : undefined}
            note={photo.note}
            onPress={() => router.navigate(`/photo-details?entryId=${photo.id}`)}
          />
        </RowGroup>
        {otherPhoto && (
          <View style={styles.actions}>
            <IconButton
              icon={ChevronLeft}
              label="Newer photo"
              disabled={!newerPhoto}
              onPress={() => movePage(-1)}
            />
            <Button
              title="Compare"
              icon={Columns2}
              size="medium"
              variant="tonal"
              style={styles.compareButton}
              onPress={() => router.navigate(`/compare/${photo.id}`)}
            />
            <IconButton
              icon={ChevronRight}
              label="Older photo"
              disabled={!olderPhoto}
              onPress={() => movePage(1)}
            />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.md },
  compareButton: { flex: 1 },
});
