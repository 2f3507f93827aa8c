import { createTestServices } from '../../test/create-test-services';

function writeThreeFiles(fileSystem) {
  return Promise.allSettled(['/a', '/b', '/c'].map((path) => fileSystem.writeFile(path, 'text')));
}

it('fails only the chosen operation', async () => {
  const { failures, fileSystem } = await createTestServices();
  failures.failOperation(2);

  await writeThreeFiles(fileSystem);

  expect(fileSystem.listPaths()).toEqual(['/a', '/c']);
});

it('fails every operation from the chosen one', async () => {
  const { failures, fileSystem } = await createTestServices();
  failures.failFromOperation(2);

  await writeThreeFiles(fileSystem);

  expect(fileSystem.listPaths()).toEqual(['/a']);
});

it('counts file and database operations in one sequence', async () => {
  const { failures, fileSystem, database } = await createTestServices();
  failures.failOperation(2);

  await fileSystem.writeFile('/a', 'text');

  expect(() => database.client.prepareSync('SELECT 1').executeSync([])).toThrow(
    'Injected failure at operation 2: SELECT 1',
  );
});
