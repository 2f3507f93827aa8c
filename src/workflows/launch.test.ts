import { savePhoto } from '@/db/photos';

import { buildJpeg } from '../../test/build-jpeg';
import { buildPhoto } from '../../test/build-log-entries';
import { createTestApp } from '../../test/create-test-app';
import { launchApp } from './launch';

afterEach(() => jest.restoreAllMocks());

it('deletes only the photo files that no row refers to', async () => {
  const { services, commitWrite } = await createTestApp();
  commitWrite(savePhoto, buildPhoto({ id: 'referenced' }));
  services.fileSystem.setBytes('/documents/photos/referenced.jpg', buildJpeg());
  services.fileSystem.setBytes('/documents/photos/orphaned.jpg', buildJpeg());

  await launchApp(services);

  expect(services.fileSystem.listPaths()).toEqual(['/documents/photos/referenced.jpg']);
});

it('deletes only the temporary files that are over a day old', async () => {
  const { services } = await createTestApp();
  services.fileSystem.setBytes('/cache/old.jpg', buildJpeg());
  services.clock.advanceMinutes(1441);
  services.fileSystem.setBytes('/cache/recent.jpg', buildJpeg());

  await launchApp(services);

  expect(services.fileSystem.listPaths()).toEqual(['/cache/recent.jpg']);
});

it('logs a failed cleanup instead of failing the launch', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await createTestApp();
  services.fileSystem.listFiles = () => Promise.reject(new Error('I/O error.'));

  await launchApp(services);

  expect(consoleError).toHaveBeenCalledWith('Deleting unused files failed.', expect.any(Error));
});
