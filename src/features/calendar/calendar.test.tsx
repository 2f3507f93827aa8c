import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listDosesOnDate } from '@/db/dose-queries';
import { Formatter } from '@/domain/formatter';

import { startApp } from '../../../test/render-app';
import {
  flushUpdates,
  moveClock,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';

const FROM_TODAY = { startDate: '2027-01-08' };

function getFirstDayLabel() {
  return screen.getAllByLabelText(/^\w+day, \w+ \d+: /)[0].props.accessibilityLabel;
}

async function swipeCalendar(translationX: number) {
  act(() => {
    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
  await flushUpdates();
}

describe('the calendar window', () => {
  it.each([
    [-100, 'Monday, December 28: no doses'],
    [100, 'Monday, December 14: no doses'],
    [20, 'Monday, December 21: no doses'],
  ])('starts, after a swipe of %i points, on "%s"', async (translationX, expectedLabel) => {
    await startApp();

    await swipeCalendar(translationX);

    expect(getFirstDayLabel()).toBe(expectedLabel);
  });

  it('returns to today when Today is pressed', async () => {
    await startApp();
    await swipeCalendar(-100);

    await pressButton('Today');

    expect(getFirstDayLabel()).toBe('Monday, December 21: no doses');
  });

  it('follows today at midnight', async () => {
    const app = await startApp({ now: '2027-01-10T23:59' });

    await moveClock(app, '2027-01-11T00:00');

    expect(getFirstDayLabel()).toBe('Monday, December 28: no doses');
  });

  it('stays where it was swiped to at midnight', async () => {
    const app = await startApp({ now: '2027-01-10T23:59' });
    await swipeCalendar(100);

    await moveClock(app, '2027-01-11T00:00');

    expect(getFirstDayLabel()).toBe('Monday, December 14: no doses');
  });

  it("starts on the phone's first weekday", async () => {
    await startApp({ locale: { firstWeekday: 0 } });

    expect(getFirstDayLabel()).toBe('Sunday, December 20: no doses');
  });

  it('starts on the weekday chosen in Settings', async () => {
    await startApp({ path: '/settings' });

    await pressButton(/^Week starts on/);
    await selectOption('Saturday');
    await openTab('Calendar');

    expect(getFirstDayLabel()).toBe('Saturday, December 19: no doses');
  });
});

describe("today's doses", () => {
  it.each([
    ['07:41', 'In 19 min'],
    ['08:00', 'Due now'],
    ['08:59', 'Due now'],
    ['09:00', 'Missed'],
  ])('show at %s that the 08:00 dose is "%s"', async (time, expectedText) => {
    const app = await startApp({ now: '2027-01-08T06:00', cycles: [FROM_TODAY] });

    await moveClock(app, `2027-01-08T${time}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('take only the doses of one time with "Take all"', async () => {
    const components = [{}, { catalogId: 'kpv' }, { catalogId: 'semax', timesOfDay: ['20:00'] }];
    const { database } = await startApp({ cycles: [{ ...FROM_TODAY, components }] });

    await pressButton('Take all at 8:00 AM');

    const states = listDosesOnDate(database, '2027-01-08').map((dose) => dose.state);
    expect(states).toEqual(['taken', 'taken', 'pending']);
  });

  it('are replaced by the next dose on a day without any', async () => {
    await startApp({ cycles: [{ startDate: '2027-01-11' }] });

    expect(screen.getByText('Next: Mon, Jan 11, 8:00 AM')).toBeOnTheScreen();
  });
});

describe('marking a dose', () => {
  it('renders only the calendar cell of its day again', async () => {
    await startApp({ cycles: [FROM_TODAY] });
    // A cell formats its long date once per render, and nothing else on the Calendar does.
    const formatDate = jest.spyOn(Formatter.prototype, 'formatDate');

    await pressButton('Mark taken: BPC-157, 8:00 AM');

    expect(formatDate.mock.calls.filter(([, style]) => style === 'long')).toEqual([
      ['2027-01-08', 'long'],
    ]);
  });
});

describe('earlier doses that are not logged', () => {
  it('are counted over the previous 14 days only', async () => {
    await startApp({ cycles: [{ startDate: '2026-12-01', components: [{ durationDays: 60 }] }] });

    expect(screen.getByRole('button', { name: '14 earlier doses not logged' })).toBeOnTheScreen();
  });

  it('are all marked taken at their planned times', async () => {
    const { database } = await startApp({ cycles: [{ startDate: '2027-01-05' }] });

    await pressButton('3 earlier doses not logged');
    await pressButton('Mark all taken');

    expect(listDosesOnDate(database, '2027-01-06')[0].actualAt).toBe('2027-01-06T08:00:00-05:00');
  });

  it('keep one that was skipped when the rest are marked taken', async () => {
    await startApp({
      cycles: [{ startDate: '2027-01-07', components: [{}, { catalogId: 'kpv' }] }],
    });
    await pressButton('2 earlier doses not logged');
    await pressButton('Skip: KPV, 8:00 AM');

    await pressButton('Mark all taken');
    await pressButton('Done');

    expect(screen.getByLabelText('Thursday, January 7: 1 taken, 1 skipped')).toBeOnTheScreen();
  });

  it('no longer raise the link once all are skipped', async () => {
    await startApp({ cycles: [{ startDate: '2027-01-05' }] });

    await pressButton('3 earlier doses not logged');
    await pressButton('Skip all');
    await pressButton('Done');

    expect(screen.queryByText(/not logged/)).toBeNull();
  });
});

describe('a cycle near its last dose', () => {
  it('is announced three days before', async () => {
    await startApp({ cycles: [{ startDate: '2027-01-02' }] });

    expect(screen.getByText('Last dose of Winter recovery: Mon, Jan 11')).toBeOnTheScreen();
  });

  it('is not announced four days before', async () => {
    await startApp({ cycles: [{ startDate: '2027-01-03' }] });

    expect(screen.queryByText(/^Last dose of/)).toBeNull();
  });
});
