import { createTestServices } from '../../test/create-test-services';

const archivePath = '/cache/a.zip';
const outputDirectory = '/cache/output';

async function createServicesWithArchive({
  password = undefined,
  entryPath = 'photos/a.txt',
} = {}) {
  const services = await createTestServices();
  await services.fileSystem.writeFile(`/cache/source/${entryPath}`, 'café');
  await services.archiver.createArchive({
    sourceDirectory: '/cache/source',
    archivePath,
    password,
  });
  return services;
}

it.each([undefined, 'twelve chars'])(
  'round-trips a directory with password %s',
  async (password) => {
    const { archiver, fileSystem } = await createServicesWithArchive({ password });

    await archiver.extractArchive({ archivePath, outputDirectory, password });

    await expect(fileSystem.readText('/cache/output/photos/a.txt')).resolves.toBe('café');
  },
);

it('lists encrypted entries without the password', async () => {
  const { archiver } = await createServicesWithArchive({ password: 'twelve chars' });

  await expect(archiver.listEntries(archivePath)).resolves.toEqual([
    { path: 'photos/a.txt', byteCount: 5, isDirectory: false, isEncrypted: true },
  ]);
});

it('rejects a wrong password', async () => {
  const { archiver } = await createServicesWithArchive({ password: 'twelve chars' });

  const extraction = archiver.extractArchive({ archivePath, outputDirectory, password: 'other' });

  await expect(extraction).rejects.toMatchObject({ reason: 'wrongPassword' });
});

it('rejects an entry outside the output directory', async () => {
  const { archiver } = await createServicesWithArchive({ entryPath: '../a.txt' });

  const extraction = archiver.extractArchive({ archivePath, outputDirectory });

  await expect(extraction).rejects.toMatchObject({ reason: 'unsafePath' });
});

it('rejects a file that is not a zip', async () => {
  const { archiver, fileSystem } = await createTestServices();
  await fileSystem.writeFile(archivePath, '{}');

  await expect(archiver.listEntries(archivePath)).rejects.toMatchObject({ reason: 'unreadable' });
});
