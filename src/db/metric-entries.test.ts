import { buildMetricEntry } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import {
  findNearestWeight,
  listDailyMetricValues,
  listMetricEntries,
  saveMetricEntry,
} from './metric-entries';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let app: TestApp;

function saveWeight(overrides: Parameters<typeof buildMetricEntry>[0]) {
  app.commitWrite(saveMetricEntry, buildMetricEntry(overrides));
}

function listChartValues() {
  return listDailyMetricValues(app.database, 'weight', JANUARY).map(({ value }) => value);
}

beforeEach(async () => {
  app = await createTestApp();
});

it('charts the latest of several entries on a day', () => {
  saveWeight({ id: 'first', valueSI: 80 });
  saveWeight({ id: 'second', valueSI: 81 });

  expect(listChartValues()).toEqual([81]);
});

it('orders the entries of a day by instant after travel to an earlier zone', () => {
  saveWeight({ id: 'first', valueSI: 80 });
  app.services.clock.setDateTime('2027-01-08T08:00', 'America/Los_Angeles');
  saveWeight({ id: 'second', valueSI: 81 });

  expect(listChartValues()).toEqual([81]);
});

it('does not make an edited entry the latest of its day', () => {
  saveWeight({ id: 'first', valueSI: 80 });
  saveWeight({ id: 'second', valueSI: 81 });
  app.services.clock.advanceMinutes(5);

  saveWeight({ id: 'first', valueSI: 79 });

  expect(listChartValues()).toEqual([81]);
});

it('charts only the type and range that are asked for', () => {
  saveWeight({ date: '2026-12-31', valueSI: 82 });
  saveWeight({ date: '2027-01-01', valueSI: 81 });
  saveWeight({ date: '2027-01-02', typeId: 'body-fat', valueSI: 20 });

  expect(listChartValues()).toEqual([81]);
});

it('lists a page of the latest dates', () => {
  saveWeight({ date: '2027-01-03' });
  saveWeight({ date: '2027-01-01' });
  saveWeight({ date: '2027-01-02' });

  const dates = listMetricEntries(app.database, 2, 'weight').map(({ date }) => date);

  expect(dates).toEqual(['2027-01-03', '2027-01-02']);
});

it.each([
  ['a weight under 20 kg', { valueSI: 19.9 }, /number\.min/],
  ['a length over 3 m', { typeId: 'waist', valueSI: 3.1 }, /number\.max/],
  ['a date that does not exist', { date: '2027-02-30' }, /"date"/],
  ['an unknown type', { typeId: 'unknown' }, /does not exist/],
])('refuses %s', (_description, overrides, expectedError) => {
  expect(() => saveWeight(overrides)).toThrow(expectedError);
});

it.each([
  ['2027-01-04', '2027-01-05'],
  ['2027-01-03', '2027-01-01'],
  ['2027-01-12', '2027-01-05'],
  ['2027-01-13', undefined],
])('finds the weight nearest to %s on %s', (date, expectedDate) => {
  saveWeight({ date: '2027-01-01' });
  saveWeight({ date: '2027-01-05' });

  expect(findNearestWeight(app.database, date)?.date).toBe(expectedDate);
});
