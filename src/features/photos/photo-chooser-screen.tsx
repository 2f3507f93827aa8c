import { atom } from 'jotai';
import { useCallback, type ReactElement } from 'react';

import { listPhotos } from '@/db/photos';
import type { Photo } from '@/domain/photo';
import { useOpenWithRequest, useScreenRequest } from '@/state/screen-request';
import { usePagedQuery } from '@/state/use-paged-query';
import { MissingScreen } from '@/ui/missing-screen';
import { ScreenFrame } from '@/ui/screen';
import { StackHeader } from '@/ui/screen-header';
import { useCloseScreen } from '@/ui/use-close-screen';

import { PhotoGrid } from './photo-grid';

interface PhotoRequest {
  disabledPhotoId: string;
  onSelect: (photo: Photo) => void;
}

const photoRequestAtom = atom<PhotoRequest | null>(null);

/** Returns a function that opens the photo chooser. */
export function usePhotoChooser(): (request: PhotoRequest) => void {
  return useOpenWithRequest(photoRequestAtom, '/choose-photo');
}

export function PhotoChooserScreen(): ReactElement {
  const request = useScreenRequest(photoRequestAtom);
  const { rows: photos, loadMoreRows } = usePagedQuery(listPhotos);
  const closeScreen = useCloseScreen();

  const selectPhoto = useCallback(
    (photo: Photo) => {
      request?.onSelect(photo);
      closeScreen();
    },
    [closeScreen, request],
  );

  if (request === null) {
    return <MissingScreen />;
  }
  return (
    <ScreenFrame>
      <StackHeader leading="close" title="Choose a photo" />
      <PhotoGrid
        photos={photos}
        disabledPhotoId={request.disabledPhotoId}
        onSelect={selectPhoto}
        onEndReached={loadMoreRows}
      />
    </ScreenFrame>
  );
}
