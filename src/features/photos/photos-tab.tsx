import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPhotos } from '@/db/photos';
import type { Photo } from '@/domain/photo';
import { EmptyTab } from '@/features/log-entries/empty-tab';
import { usePagedQuery } from '@/state/use-paged-query';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { spacing } from '@/ui/tokens';

import { PhotoGrid } from './photo-grid';

function openPhoto({ id }: Photo): void {
  router.navigate(`/photo/${id}`);
}

export function PhotosTab(): ReactElement {
  const { rows: photos, loadMoreRows } = usePagedQuery(listPhotos);
  const [newestPhoto] = photos;
  const canCompare = photos.length > 1;

  if (!newestPhoto) {
    return (
      <EmptyTab
        kind="photo"
        title="No photos yet"
        message="Progress photos stay inside Planner and out of your gallery."
        actionTitle="Add a photo"
      />
    );
  }
  return (
    <PhotoGrid
      photos={photos}
      header={
        <View style={styles.header}>
          <RowGroup>
            <ListRow
              icon={Columns2}
              title="Compare"
              subtitle={canCompare ? 'Any two, side by side' : 'Available with a second photo'}
              onPress={canCompare ? () => router.navigate(`/compare/${newestPhoto.id}`) : undefined}
            />
          </RowGroup>
        </View>
      }
      onSelect={openPhoto}
      onEndReached={loadMoreRows}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
});
