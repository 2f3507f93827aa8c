import { buildDose } from '../../test/build-dose';
import { buildNow } from '../../test/build-now';
import { findCloserDose, findJustTakenAt, findUnloggedDose } from './item-doses';

describe('findCloserDose for the dose of 02-08 at 22:00', () => {
  const dose = buildDose({ scheduledAt: '2027-02-08T22:00' });

  it.each([
    ['00:30', ['02-07T22:00'], '2027-02-07T22:00'],
    ['09:59', ['02-07T22:00'], '2027-02-07T22:00'],
    ['10:00', ['02-07T22:00'], undefined],
    ['00:30', ['02-07T22:00', '02-08T08:00'], '2027-02-07T22:00'],
    ['06:00', ['02-07T22:00', '02-08T08:00'], '2027-02-08T08:00'],
    ['23:00', ['02-08T23:00'], undefined],
  ])('at %s, with pending doses at %j, returns that of %s', (time, pendingTimes, expected) => {
    const itemDoses = pendingTimes.map((other) => buildDose({ scheduledAt: `2027-${other}` }));

    const closerDose = findCloserDose(dose, itemDoses, buildNow(`2027-02-08T${time}`));

    expect(closerDose?.scheduledAt).toBe(expected);
  });

  it.each(['taken', 'skipped', 'rescheduled'])('ignores a %s dose', (state) => {
    const itemDoses = [buildDose({ state })];

    expect(findCloserDose(dose, itemDoses, buildNow('2027-02-08T08:00'))).toBeUndefined();
  });
});

describe('findJustTakenAt', () => {
  it.each([
    ['13:59', 'America/New_York', '2027-02-08T08:00:00-05:00'],
    ['14:00', 'America/New_York', undefined],
    ['19:59', 'Europe/Berlin', '2027-02-08T08:00:00-05:00'],
  ])('at %s in %s, after a dose at 08:00 in New York, is %s', (time, zone, expected) => {
    const itemDoses = [buildDose({ state: 'taken', actualAt: '2027-02-08T08:00:00-05:00' })];

    expect(findJustTakenAt(itemDoses, buildNow(`2027-02-08T${time}`, zone))).toBe(expected);
  });
});

describe('findUnloggedDose with a pending dose on 02-08 at 08:00', () => {
  it.each([
    ['2027-02-08T07:00', undefined],
    ['2027-02-08T07:01', 'dose-1'],
    ['2027-02-12T12:00', 'dose-1'],
  ])('at %s returns %s', (dateTime, expectedId) => {
    expect(findUnloggedDose([buildDose()], buildNow(dateTime))?.id).toBe(expectedId);
  });

  it.each([
    ['plan', '2027-02-08T20:00', 'dose-1'],
    ['plan', '2027-02-09T08:00', undefined],
    ['unplanned', '2027-02-09T08:00', 'dose-1'],
  ])('after a taken dose of origin %s at %s returns %s', (origin, scheduledAt, expectedId) => {
    const takenDose = buildDose({ id: 'dose-2', state: 'taken', origin, scheduledAt });

    const unloggedDose = findUnloggedDose([buildDose(), takenDose], buildNow('2027-02-09T12:00'));

    expect(unloggedDose?.id).toBe(expectedId);
  });
});
