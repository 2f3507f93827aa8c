import { buildNow } from '../../test/build-now';
import {
  convertToInstant,
  convertToTimestamp,
  countMinutesUntil,
  createNow,
  hasPassed,
  isInFuture,
  resolveEditedTimestamp,
} from './time';

describe('convertToInstant', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-03-13T08:00', 'America/New_York', '2027-03-13T13:00Z'],
    ['2027-03-14T08:00', 'America/New_York', '2027-03-14T12:00Z'],
    ['2027-03-14T08:00', 'Asia/Kathmandu', '2027-03-14T02:15Z'],
  ])('reads %s as wall-clock time in %s', (dateTime, timeZone, expected) => {
    expect(convertToInstant(dateTime, timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['2027-09-05T00:00', 'America/Santiago', '2027-09-05T04:00Z'],
    ['2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
  ])('moves %s, which DST skips in %s, forward by the gap', (dateTime, timeZone, expected) => {
    expect(convertToInstant(dateTime, timeZone)).toBe(Date.parse(expected));
  });

  it.each(['2027-01-08', '2027-07-08'])(
    'resolves a repeated time to its first occurrence when the system date is %s',
    (systemDate) => {
      jest.useFakeTimers({ now: Date.parse(systemDate) });

      const instant = convertToInstant('2027-11-07T01:30', 'America/New_York');

      expect(instant).toBe(Date.parse('2027-11-07T05:30Z'));
    },
  );
});

describe('convertToTimestamp', () => {
  it.each([
    ['America/New_York', '2027-02-10T08:00:00-05:00'],
    ['Asia/Kolkata', '2027-02-10T08:00:00+05:30'],
    ['UTC', '2027-02-10T08:00:00+00:00'],
  ])('appends the offset of %s', (timeZone, expected) => {
    expect(convertToTimestamp('2027-02-10T08:00', timeZone)).toBe(expected);
  });
});

describe('createNow', () => {
  it('uses the date and time of the zone, not of UTC', () => {
    expect(createNow(Date.parse('2027-02-11T03:30:15Z'), 'America/New_York')).toMatchObject({
      date: '2027-02-10',
      dateTime: '2027-02-10T22:30',
      timestamp: '2027-02-10T22:30:15-05:00',
    });
  });
});

describe('hasPassed', () => {
  it.each([
    ['2027-02-09T08:00', true],
    ['2027-02-10T08:00', true],
    ['2027-02-10T08:01', false],
    ['2027-02-11T08:00', false],
  ])('at 2027-02-10T08:00, for %s, is %s', (dateTime, expected) => {
    expect(hasPassed(dateTime, buildNow('2027-02-10T08:00'))).toBe(expected);
  });

  it('is false for a skipped time until the time that it moved to', () => {
    expect(hasPassed('2027-03-14T02:30', buildNow('2027-03-14T03:10'))).toBe(false);
  });

  it('stays true for a repeated time after the clock goes back', () => {
    const secondOccurrence = createNow(Date.parse('2027-11-07T01:10-05:00'), 'America/New_York');

    expect(hasPassed('2027-11-07T01:30', secondOccurrence)).toBe(true);
  });
});

describe('countMinutesUntil', () => {
  it('counts elapsed minutes across a DST change', () => {
    expect(countMinutesUntil('2027-03-14T04:00', buildNow('2027-03-14T01:00'))).toBe(120);
  });
});

describe('isInFuture', () => {
  it('compares instants, not wall-clock times', () => {
    expect(isInFuture('2027-02-10T20:00:00+09:00', buildNow('2027-02-10T08:00'))).toBe(false);
  });
});

describe('resolveEditedTimestamp', () => {
  const now = buildNow('2027-03-20T12:00');

  it('keeps the seconds of an unchanged time', () => {
    const timestamp = resolveEditedTimestamp('2027-02-10T08:04:31-05:00', '2027-02-10T08:04', now);

    expect(timestamp).toBe('2027-02-10T08:04:31-05:00');
  });

  it('keeps the offset of a time that was recorded in another zone', () => {
    const timestamp = resolveEditedTimestamp('2027-02-10T08:04:00+09:00', '2027-02-10T09:00', now);

    expect(timestamp).toBe('2027-02-10T09:00:00+09:00');
  });

  it('uses the offset of the new time when a correction crosses a DST change', () => {
    const timestamp = resolveEditedTimestamp('2027-03-13T23:00:00-05:00', '2027-03-14T08:00', now);

    expect(timestamp).toBe('2027-03-14T08:00:00-04:00');
  });

  it('resolves the current minute of a repeated hour to the current occurrence', () => {
    const secondOccurrence = createNow(Date.parse('2027-11-07T01:10-05:00'), 'America/New_York');

    const timestamp = resolveEditedTimestamp(null, '2027-11-07T01:10', secondOccurrence);

    expect(timestamp).toBe('2027-11-07T01:10:00-05:00');
  });
});
