import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listDosesOnDate } from '@/db/dose-queries';
import { listComponentDoses } from '@/db/dose-rows';

import { startApp } from '../../../test/render-app';
import { doublePressButton, fillField, moveClock, pressButton } from '../../../test/screen-actions';

const TAKE = 'Mark taken: BPC-157, 8:00 AM';
const RESCHEDULE = 'Reschedule: BPC-157, 8:00 AM';

function openDay(date: string, component = {}) {
  return startApp({
    now: '2027-02-08T09:41',
    cycles: [{ components: [component] }],
    path: `/day/${date}`,
  });
}

describe('marking a dose taken', () => {
  it('confirms with a toast that names no substance', async () => {
    const { services } = await openDay('2027-02-08');

    await pressButton(TAKE);

    expect(services.toast.messages).toEqual(['Dose marked taken']);
  });

  it('leaves the dose taken after a double tap', async () => {
    await openDay('2027-02-08');

    await doublePressButton(TAKE);

    expect(screen.getByText('Taken 9:41 AM')).toBeOnTheScreen();
  });

  it('is reversed by Undo on its row', async () => {
    await openDay('2027-02-08');
    await pressButton(TAKE);

    await pressButton('Undo: BPC-157, 8:00 AM');

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it.each([
    ['As planned', '2027-02-06T08:00:00-05:00'],
    ['Just now', '2027-02-08T09:41:00-05:00'],
  ])('records an old dose with "%s" at %s', async (answer, expectedActualAt) => {
    const { database } = await openDay('2027-02-06');

    await pressButton(TAKE);
    await pressButton(new RegExp(`^${answer}`));

    expect(listDosesOnDate(database, '2027-02-06')[0].actualAt).toBe(expectedActualAt);
  });

  it('records an old dose at another time', async () => {
    await openDay('2027-02-06');

    await pressButton(TAKE);
    await pressButton(/^Another time/);
    await fillField('Time taken', '11:15');
    await pressButton('Mark taken');

    expect(screen.getByText('Taken 11:15 AM')).toBeOnTheScreen();
  });

  it.each([
    ['Mark taken now', 'taken'],
    ['Cancel', 'pending'],
  ])('asks about a dose of tomorrow, which "%s" leaves %s', async (answer, expectedState) => {
    const { database } = await openDay('2027-02-09', { startOffsetDays: 8 });

    await pressButton(TAKE);
    await pressButton(answer);

    expect(listDosesOnDate(database, '2027-02-09')[0].state).toBe(expectedState);
  });

  it('says so when the write fails', async () => {
    const { services } = await openDay('2027-02-08');
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    services.failures.reset();
    services.failures.failOperation(1);

    await pressButton(TAKE);

    expect(services.toast.messages).toEqual(['Not saved. Try again.']);
  });
});

describe('a dose row', () => {
  it('says when its amount differs from the last one taken', async () => {
    const components = [{ amountSteps: [{ startDayIndex: 1, amount: 500 }] }];
    const app = await startApp({ now: '2027-02-01T08:00', cycles: [{ components }] });
    await pressButton(TAKE);

    await moveClock(app, '2027-02-02T07:00');

    expect(screen.getByText('Different amount: last taken was 250 mcg')).toBeOnTheScreen();
  });

  it('keeps the time taken on one line', async () => {
    await openDay('2027-02-08');

    await pressButton(TAKE);

    expect(
      screen.getByText('Taken 9:41\u00a0AM', { normalizer: (text) => text }),
    ).toBeOnTheScreen();
  });
});

describe("today's pending dose, after yesterday's was taken today,", () => {
  const WARNING = 'The dose for yesterday was taken today, 9:41 AM';

  async function takeYesterdaysDose(timeOfDay: string) {
    const app = await openDay('2027-02-07', { timesOfDay: [timeOfDay] });
    await pressButton(/^Mark taken/);
    await pressButton(/^Just now/);
    return app;
  }

  it('says so on its row', async () => {
    await takeYesterdaysDose('08:00');

    await act(() => router.navigate('/day/2027-02-08'));

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it.each(['08:00', '20:00'])(
    'says so in Dose Edit when it is planned for %s',
    async (timeOfDay) => {
      const { database } = await takeYesterdaysDose(timeOfDay);
      const [dose] = listDosesOnDate(database, '2027-02-08');

      await act(() => router.navigate(`/dose/${dose.id}`));

      expect(screen.getByText(WARNING)).toBeOnTheScreen();
    },
  );
});

describe('rescheduling', () => {
  it('starts on tomorrow at the same time', async () => {
    await openDay('2027-02-06');

    await pressButton(RESCHEDULE);

    expect(screen.getByRole('button', { name: 'Move to tomorrow, 8:00 AM' })).toBeEnabled();
  });

  it('says when the chosen day already has the item', async () => {
    await openDay('2027-02-08');

    await pressButton(RESCHEDULE);

    expect(screen.getByText('That day already has BPC-157 at 8:00 AM')).toBeOnTheScreen();
  });

  it('refuses a time that has passed', async () => {
    await openDay('2027-02-06');
    await pressButton(RESCHEDULE);

    await fillField('Date', '2027-02-08');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time after now');
  });

  it('creates one moved dose after a double tap', async () => {
    const { database } = await openDay('2027-02-08');
    await pressButton(RESCHEDULE);

    await doublePressButton(/^Move to/);

    expect(listComponentDoses(database, 'cycle-1-0')).toHaveLength(11);
  });
});

describe('a weekly dose taken two days late', () => {
  it.each([
    ['Move later doses too', '2027-02-17T08:00'],
    ['Keep the plan', '2027-02-15T08:00'],
  ])('is followed, after "%s", by a dose at %s', async (answer, expectedTime) => {
    const app = await openDay('2027-02-08', {
      frequency: 'everyNDays',
      everyN: 7,
      durationDays: 28,
    });
    await moveClock(app, '2027-02-10T09:00');

    await pressButton(TAKE);
    await pressButton(/^Just now/);
    await pressButton(answer);

    expect(listComponentDoses(app.database, 'cycle-1-0')[2].scheduledAt).toBe(expectedTime);
  });
});
