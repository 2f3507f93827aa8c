import { savePhoto } from '@/db/photos';
import type { Photo } from '@/domain/photo';
import { useDatabaseMutation } from '@/state/use-database-mutation';

/** Returns a function that commits the row of a new photo, and tells whether it was saved. */
export function usePhotoRowWriter(): (photo: Omit<Photo, 'note'>) => boolean {
  const writePhoto = useDatabaseMutation(savePhoto, { successMessage: 'Photo added' });
  return (photo) => writePhoto({ ...photo, note: null }).isSuccess;
}
