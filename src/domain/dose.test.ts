import { buildDose } from '../../test/build-dose';
import { buildNow } from '../../test/build-now';
import { doseSchema, getDoseStatus, type Dose } from './dose';

describe('getDoseStatus', () => {
  it.each([
    ['2027-02-08T07:59', 'planned'],
    ['2027-02-08T08:59', 'planned'],
    ['2027-02-08T09:00', 'missed'],
    ['2027-02-20T07:00', 'missed'],
  ])('at %s, reads a pending dose of 02-08 08:00 as %s', (dateTime, expected) => {
    expect(getDoseStatus(buildDose(), buildNow(dateTime))).toBe(expected);
  });

  it.each([
    ['midnight', '2027-02-08T23:30', '2027-02-09T00:20'],
    ['a DST change', '2027-03-14T01:30', '2027-03-14T03:20'],
  ])('keeps the due period of 60 minutes across %s', (_boundary, scheduledAt, dateTime) => {
    expect(getDoseStatus(buildDose({ scheduledAt }), buildNow(dateTime))).toBe('planned');
  });

  it.each(['taken', 'skipped', 'rescheduled'] as const)('reads a past %s dose as such', (state) => {
    expect(getDoseStatus(buildDose({ state }), buildNow('2027-02-20T08:00'))).toBe(state);
  });
});

describe('doseSchema', () => {
  const actualAt = '2027-02-08T08:04:00-05:00';

  it.each<Partial<Dose>>([
    { state: 'pending' },
    { state: 'skipped', note: 'Traveling' },
    { state: 'taken', actualAt, amountTaken: 250 },
    { state: 'rescheduled', rescheduledToDoseId: 'dose-2' },
  ])('accepts %j', (overrides) => {
    expect(doseSchema.validate(buildDose(overrides)).error).toBeUndefined();
  });

  it.each<[Partial<Dose>, string]>([
    [{ state: 'taken', amountTaken: 250 }, 'actualAt'],
    [{ state: 'taken', actualAt }, 'amountTaken'],
    [{ state: 'skipped', actualAt }, 'actualAt'],
    [{ state: 'rescheduled' }, 'rescheduledToDoseId'],
    [{ state: 'pending', rescheduledToDoseId: 'dose-2' }, 'rescheduledToDoseId'],
  ])('refuses %j because of %s', (overrides, expectedKey) => {
    const { error } = doseSchema.validate(buildDose(overrides));

    expect(error?.details[0]?.path).toEqual([expectedKey]);
  });
});
