import { act, screen } from '@testing-library/react-native';

import { archiveCycle } from '@/db/cycle-writes';
import { listDosesOnDate } from '@/db/dose-queries';
import { markDosesTaken } from '@/db/dose-writes';
import { Banner } from '@/ui/banner';

import { WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, moveClock, pressButton } from '../../../test/screen-actions';

describe("Monday's dose, taken on Wednesday,", () => {
  async function openWednesday(component = WEEKLY, path?: string) {
    const app = await createOnboardedApp({
      now: '2027-01-20T07:30',
      cycles: [{ startDate: '2027-01-18', components: [component] }],
    });
    const [{ id }] = listDosesOnDate(app.database, '2027-01-18');
    app.commitWrite(markDosesTaken, { doseIds: [id], takenAt: 'now' });
    await renderApp(app, path);
  }

  it('shows under Today with its planned date', async () => {
    await openWednesday();

    expect(
      screen.getByLabelText(
        'BPC-157, 8:00 AM, 250 mcg, Taken today, 7:30 AM, Planned for Mon, Jan 18',
      ),
    ).toBeOnTheScreen();
  });

  it("counts in today's progress", async () => {
    await openWednesday();

    expect(screen.getByText('1 of 1 taken')).toBeOnTheScreen();
  });

  it('does not hide the next dose', async () => {
    await openWednesday();

    expect(screen.getByText('Next: Mon, Jan 25, 8:00 AM')).toBeOnTheScreen();
  });

  it("shows in Wednesday's Day Detail", async () => {
    await openWednesday(WEEKLY, '/day/2027-01-20');

    expect(screen.getByText('Planned for Mon, Jan 18')).toBeOnTheScreen();
  });

  it.each(['/', '/day/2027-01-20'])('is named once at %s beside a pending dose', async (path) => {
    await openWednesday({ frequency: 'daily' }, path);

    expect(screen.getAllByText(/Mon, Jan 18/)).toHaveLength(1);
  });
});

describe("Undo under Today, with two of Monday's doses taken on Wednesday,", () => {
  it.each([
    [100, ['pending', 'taken']],
    [1000, ['pending', 'pending']],
  ])('leaves, after a second tap %i ms later, the states %j', async (delayMs, expectedStates) => {
    const app = await createOnboardedApp({
      now: '2027-02-03T09:00',
      cycles: [{ components: [WEEKLY, { ...WEEKLY, catalogId: 'kpv' }] }],
    });
    const doseIds = listDosesOnDate(app.database, '2027-02-01').map(({ id }) => id);
    app.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });
    await renderApp(app);

    await pressButton(/^Undo: BPC-157/);
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await pressButton(/^Undo: KPV/);

    const states = listDosesOnDate(app.database, '2027-02-01').map(({ state }) => state);
    expect(states).toEqual(expectedStates);
  });
});

describe('a weekly dose, moved to the day before the next one,', () => {
  async function chooseNewDate(date: string) {
    const app = await startApp({
      now: '2027-03-03T07:00',
      cycles: [{ startDate: '2027-03-03', components: [WEEKLY] }],
    });
    await pressButton(/^BPC-157/);
    await pressButton(/^Reschedule/);
    await fillField('Date', date);
    return app;
  }

  async function takeMovedDose() {
    const app = await chooseNewDate('2027-03-09');
    await pressButton(/^Move to/);
    await moveClock(app, '2027-03-09T08:05');
    await pressButton(/^Mark taken/);
    await pressButton('Keep the plan');
    await moveClock(app, '2027-03-10T08:05');
  }

  it('has a warning in the Reschedule sheet', async () => {
    await chooseNewDate('2027-03-09');

    expect(screen.UNSAFE_getByType(Banner).props).toMatchObject({
      tone: 'warning',
      message: 'The dose after it is on Wed,\u00a0Mar\u00a010, 1\u00a0day\u00a0later',
    });
  });

  it('has no warning once an earlier date is chosen', async () => {
    await chooseNewDate('2027-03-09');

    await fillField('Date', '2027-03-04');

    expect(screen.UNSAFE_queryByType(Banner)).toBeNull();
  });

  it("is named on the next dose's row", async () => {
    await takeMovedDose();

    expect(screen.getByText('Last taken yesterday, 8:05 AM')).toBeOnTheScreen();
  });

  it("is named in the next dose's sheet", async () => {
    await takeMovedDose();

    await pressButton(/^BPC-157/);

    expect(screen.getByText('Last taken yesterday, 8:05 AM')).toBeOnTheScreen();
  });
});

it('names every dose at the next time, and no later one', async () => {
  const components = [
    {},
    { catalogId: 'tb-500', amount: 2, unit: 'mg' },
    { catalogId: 'kpv', timesOfDay: ['08:01'] },
  ];

  await startApp({ cycles: [{ startDate: '2027-01-11', components }] });

  expect(
    screen.getByLabelText('Next: Mon, Jan 11, 8:00 AM, BPC-157 · 250 mcg, TB-500 · 2 mg'),
  ).toBeOnTheScreen();
});

describe('the Calendar after the last dose of every cycle', () => {
  const OPTIONS = {
    now: '2027-02-12T09:00',
    cycles: [
      { id: 'winter', name: 'Winter' },
      { id: 'autumn', name: 'Autumn', startDate: '2026-10-01' },
    ],
  };

  it('names the latest dose and its cycle', async () => {
    await startApp(OPTIONS);

    expect(screen.getByText('The last dose of Winter was planned for Feb 10.')).toBeOnTheScreen();
  });

  it('opens its summary', async () => {
    await startApp(OPTIONS);

    await pressButton('Summary');

    expect(screen.getByText('0 of 10 doses taken')).toBeOnTheScreen();
  });

  it('opens a copy of it in the editor', async () => {
    await startApp(OPTIONS);

    await pressButton('Repeat cycle');

    expect(screen.getByDisplayValue(/^Winter/)).toBeOnTheScreen();
  });

  it('does not offer an archived cycle', async () => {
    const app = await createOnboardedApp(OPTIONS);
    app.commitWrite(archiveCycle, 'winter');

    await renderApp(app);

    expect(screen.queryByRole('button', { name: 'Repeat cycle' })).toBeNull();
  });
});
