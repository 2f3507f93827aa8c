import { buildMetricEntry } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { saveCheckIn } from './check-ins';
import { saveMetricEntry } from './metric-entries';
import { updatePreferences } from './settings';
import { listSeriesAverages } from './summary-averages';

function createMetricApp() {
  return createTestApp({ now: '2027-06-01T12:00', locale: { usesMetricSystem: true } });
}

function listAverages({ database }: TestApp) {
  const cycleRange = { startDate: '2027-02-01', endDate: '2027-02-10' };
  return listSeriesAverages(database, cycleRange, '2027-06-01');
}

function saveWeight({ commitWrite, services }: TestApp, date: string, valueSI: number) {
  commitWrite(saveMetricEntry, buildMetricEntry({ id: services.generateId(), date, valueSI }));
}

it('averages each period over its days with an entry', async () => {
  const app = await createMetricApp();
  saveWeight(app, '2027-01-04', 84);
  saveWeight(app, '2027-01-31', 83);
  saveWeight(app, '2027-02-01', 82);
  saveWeight(app, '2027-02-10', 80);
  saveWeight(app, '2027-03-10', 79);

  expect(listAverages(app)[0].averages).toEqual({
    before: { value: 83.5, dayCount: 2 },
    during: { value: 81, dayCount: 2 },
    after: { value: 79, dayCount: 1 },
  });
});

it('omits a metric whose entries are 29 days from the cycle', async () => {
  const app = await createMetricApp();
  saveWeight(app, '2027-01-03', 84);
  saveWeight(app, '2027-03-11', 79);

  expect(listAverages(app)).toEqual([]);
});

it('uses the latest of several entries on a day', async () => {
  const app = await createMetricApp();
  saveWeight(app, '2027-02-02', 90);
  saveWeight(app, '2027-02-02', 80);

  expect(listAverages(app)[0].averages.during).toEqual({ value: 80, dayCount: 1 });
});

it('converts to the preferred unit', async () => {
  const app = await createMetricApp();
  saveWeight(app, '2027-02-02', 80);
  app.commitWrite(updatePreferences, { massUnit: 'lb' });

  expect(listAverages(app)).toMatchObject([
    { unitSymbol: 'lb', averages: { during: { value: expect.closeTo(176.37) } } },
  ]);
});

it('counts 0 hours of sleep, but not a check-in without sleep', async () => {
  const app = await createMetricApp();
  app.commitWrite(saveCheckIn, { date: '2027-02-01', sleepHours: 8 });
  app.commitWrite(saveCheckIn, { date: '2027-02-02', sleepHours: 0 });
  app.commitWrite(saveCheckIn, { date: '2027-02-03', mood: 3 });

  expect(listAverages(app)).toMatchObject([
    { name: 'Mood', averages: { during: { value: 3, dayCount: 1 } } },
    { name: 'Sleep', averages: { during: { value: 4, dayCount: 2 } } },
  ]);
});
