import { buildSideEffect } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import {
  endSideEffect,
  findSideEffect,
  listRecentSideEffectNames,
  saveSideEffect,
} from './side-effects';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-10-31T06:00', timeZone: 'Europe/Berlin' });
  app.commitWrite(saveSideEffect, buildSideEffect({ startedAt: '2027-10-30T22:00:00+02:00' }));
});

it('counts the real minutes across a DST change when it ends', () => {
  app.commitWrite(endSideEffect, 'side-effect-1');

  expect(findSideEffect(app.database, 'side-effect-1')).toMatchObject({
    ongoing: false,
    durationMinutes: 540,
  });
});

it('keeps the duration when it is ended again', () => {
  app.commitWrite(endSideEffect, 'side-effect-1');
  app.services.clock.advanceMinutes(10);

  app.commitWrite(endSideEffect, 'side-effect-1');

  expect(findSideEffect(app.database, 'side-effect-1')?.durationMinutes).toBe(540);
});

it('refuses a duration on an ongoing side effect', () => {
  const sideEffect = buildSideEffect({ ongoing: true, durationMinutes: 30 });

  expect(() => app.commitWrite(saveSideEffect, sideEffect)).toThrow(/durationMinutes/);
});

it('lists each name once, ignoring case', () => {
  app.commitWrite(
    saveSideEffect,
    buildSideEffect({ id: 'a', name: 'headache', durationMinutes: 5 }),
  );
  app.commitWrite(saveSideEffect, buildSideEffect({ id: 'b', name: 'Nausea', durationMinutes: 5 }));

  expect(listRecentSideEffectNames(app.database)).toEqual(['Headache', 'Nausea']);
});
