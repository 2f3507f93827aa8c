import { buildPhoto } from '../../test/build-log-entries';
import { createTestApp } from '../../test/create-test-app';
import { findAdjacentPhotos, savePhoto } from './photos';

it.each([
  ['newest', undefined, 'side'],
  ['side', 'newest', 'front'],
  ['front', 'side', 'oldest'],
  ['oldest', 'front', undefined],
])('finds %s between %s and %s', async (photoId, expectedNewerId, expectedOlderId) => {
  const { database, commitWrite } = await createTestApp();
  commitWrite(savePhoto, buildPhoto({ id: 'newest', date: '2027-01-08' }));
  commitWrite(savePhoto, buildPhoto({ id: 'front', date: '2027-01-04' }));
  commitWrite(savePhoto, buildPhoto({ id: 'side', date: '2027-01-04' }));
  commitWrite(savePhoto, buildPhoto({ id: 'oldest', date: '2027-01-01' }));

  const { newerPhoto, olderPhoto } = findAdjacentPhotos(database, photoId);

  expect([newerPhoto?.id, olderPhoto?.id]).toEqual([expectedNewerId, expectedOlderId]);
});

it.each(['../planner.jpg', 'a/b.jpg', 'a.png'])('refuses the file name %s', async (fileName) => {
  const { commitWrite } = await createTestApp();

  expect(() => commitWrite(savePhoto, buildPhoto({ fileName }))).toThrow(/fileName/);
});
