import { createFilledApp } from '../../test/archives/fill-every-table';
import { createTestApp } from '../../test/create-test-app';
import {
  isExportDue,
  postponeExportPrompt,
  recordExport,
  scheduleExportPrompt,
} from './export-dates';

/** The data first changed on 2027-01-08. */
async function createChangedApp() {
  const app = await createFilledApp();
  app.commitWrite(scheduleExportPrompt, undefined);
  return app;
}

it.each([
  ['2027-02-06', false],
  ['2027-02-07', true],
])('counts 30 days from the first change: on %s due is %s', async (today, expected) => {
  const { database, services, commitWrite } = await createChangedApp();
  services.clock.setDateTime('2027-02-01T09:00');

  commitWrite(scheduleExportPrompt, undefined);

  expect(isExportDue(database, today)).toBe(expected);
});

it('is not due if nothing has changed since the export', async () => {
  const { database, commitWrite } = await createChangedApp();

  commitWrite(recordExport, '2027-01-08T09:41:00-05:00');

  expect(isExportDue(database, '2028-01-01')).toBe(false);
});

it.each([
  ['2027-03-11', false],
  ['2027-03-12', true],
])('counts 30 days from a dismissal: on %s due is %s', async (today, expected) => {
  const { database, services, commitWrite } = await createChangedApp();
  services.clock.setDateTime('2027-02-10T09:00');

  commitWrite(postponeExportPrompt, undefined);

  expect(isExportDue(database, today)).toBe(expected);
});

it('is not due in an empty app', async () => {
  const { database, commitWrite } = await createTestApp();

  commitWrite(scheduleExportPrompt, undefined);

  expect(isExportDue(database, '2028-01-01')).toBe(false);
});
