import { buildPhoto, buildSideEffect } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { saveCheckIn } from './check-ins';
import { getLogMarksByDate } from './log-marks';
import { savePhoto } from './photos';
import { saveSideEffect } from './side-effects';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

let app: TestApp;

function getMarks() {
  return getLogMarksByDate(app.database, WEEK, app.services.clock.getNow());
}

function listMarkedDates() {
  return [...getMarks()].filter(([, marks]) => marks.length > 0).map(([date]) => date);
}

beforeEach(async () => {
  app = await createTestApp();
});

it('marks a day once for each kind of entry', () => {
  app.commitWrite(savePhoto, buildPhoto({ id: 'front' }));
  app.commitWrite(savePhoto, buildPhoto({ id: 'side' }));
  app.commitWrite(saveSideEffect, buildSideEffect());
  app.commitWrite(saveCheckIn, { date: '2027-01-08', mood: 3 });

  expect(getMarks().get('2027-01-08')).toEqual(['checkIn', 'sideEffect', 'photo']);
});

it('marks an ongoing side effect from its start through today', () => {
  app.commitWrite(saveSideEffect, buildSideEffect({ startedAt: '2027-01-06T09:00:00-05:00' }));

  expect(listMarkedDates()).toEqual(['2027-01-06', '2027-01-07', '2027-01-08']);
});

it('marks the last days of a side effect that started long before the range', () => {
  const startedAt = '2026-11-26T09:00:00-05:00';
  app.commitWrite(saveSideEffect, buildSideEffect({ startedAt, durationMinutes: 40 * 1440 }));

  expect(listMarkedDates()).toEqual(['2027-01-04', '2027-01-05']);
});
