import { createTestServices } from '../../test/create-test-services';
import { launchApp } from './launch';
import { createCsvFile, createPdfFile, shareReportFile } from './report-files';

const JOB = { html: '<p>Summary</p>', pageWidth: 595, pageHeight: 842, pageMargin: 36 };
const FIVE_MINUTES_MS = 300_000;

async function createServices() {
  const services = await createTestServices();
  jest.useFakeTimers();
  return services;
}

afterEach(() => {
  jest.useRealTimers();
});

it('keeps a shared file for the receiving app', async () => {
  const services = await createServices();
  const file = await createPdfFile(services, 'a.pdf', JOB);

  await shareReportFile(services, file);

  expect(services.fileSystem.listPaths()).toEqual([file.path]);
});

it('deletes a shared file after ten minutes', async () => {
  const services = await createServices();
  await shareReportFile(services, await createPdfFile(services, 'a.pdf', JOB));

  await jest.advanceTimersByTimeAsync(2 * FIVE_MINUTES_MS);

  expect(services.fileSystem.listPaths()).toEqual([]);
});

it('does not delete a later file of the same name early', async () => {
  const services = await createServices();
  await shareReportFile(services, await createCsvFile(services, 'a.csv', '1'));
  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);
  const laterFile = await createCsvFile(services, 'a.csv', '2');
  await shareReportFile(services, laterFile);

  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(services.fileSystem.listPaths()).toEqual([laterFile.path]);
});

it('deletes a remaining file at a launch on a later day', async () => {
  const services = await createTestServices();
  await createCsvFile(services, 'a.csv', '1');
  services.clock.setDateTime('2027-01-10T09:00');

  await launchApp(services);

  expect(services.fileSystem.listPaths()).toEqual([]);
});

it('deletes the printed file if renaming it fails', async () => {
  const services = await createServices();
  services.failures.failOperation(2);

  await expect(createPdfFile(services, 'a.pdf', JOB)).rejects.toThrow('moveFile');

  expect(services.fileSystem.listPaths()).toEqual([]);
});
