import { createTestApp, type TestApp } from '../../test/create-test-app';
import { listCheckIns, saveCheckIn } from './check-ins';

const date = '2027-01-08';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

it('stores null for sleep that was not entered', () => {
  app.commitWrite(saveCheckIn, { date, mood: 4 });

  expect(listCheckIns(app.database, 10)).toMatchObject([{ sleepHours: null, sleepQuality: null }]);
});

it('keeps the sleep of the day when its mood is saved', () => {
  app.commitWrite(saveCheckIn, { date, sleepHours: 7.5, sleepQuality: 3 });

  app.commitWrite(saveCheckIn, { date, mood: 4 });

  expect(listCheckIns(app.database, 10)).toMatchObject([
    { mood: 4, sleepHours: 7.5, sleepQuality: 3 },
  ]);
});

it('accepts 0 hours of sleep as the only value', () => {
  app.commitWrite(saveCheckIn, { date, sleepHours: 0 });

  expect(listCheckIns(app.database, 10)).toMatchObject([{ sleepHours: 0 }]);
});

it.each([
  ['no value', {}],
  ['a mood of 6', { mood: 6 }],
  ['24.5 hours of sleep', { sleepHours: 24.5 }],
])('refuses %s', (_description, values) => {
  expect(() => app.commitWrite(saveCheckIn, { date, ...values })).toThrow(/violates rule/);
});
