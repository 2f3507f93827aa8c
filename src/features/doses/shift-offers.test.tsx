import { screen } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';
import { listComponentDoses } from '@/db/dose-rows';
import { rescheduleDose } from '@/db/dose-writes';
import { getDoseDate } from '@/domain/dose';

import { WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { moveClock, pressButton, selectOption } from '../../../test/screen-actions';

/** Takes the doses of two weekly items together, two days after Monday 02-01. */
async function takeTwoLateDoses() {
  const app = await createOnboardedApp({
    now: '2027-02-01T07:00',
    cycles: [{ components: [WEEKLY, { ...WEEKLY, catalogId: 'kpv' }] }],
  });
  for (const { id } of listDosesOnDate(app.database, '2027-02-01')) {
    app.commitWrite(rescheduleDose, { doseId: id, scheduledAt: '2027-02-03T08:00' });
  }
  app.services.clock.setDateTime('2027-02-03T08:00');
  await renderApp(app);
  await pressButton(/^Take all/);
  return app;
}

describe('Take all for two late doses', () => {
  it.each([
    ['Move later doses too', ['BPC-157', 'KPV']],
    ['Keep the plan', ['KPV']],
  ])('offers the second shift after "%s"', async (firstAnswer, expectedItemNames) => {
    const app = await takeTwoLateDoses();

    await pressButton(firstAnswer);
    await pressButton('Move later doses too');

    const shiftedDoses = listDosesOnDate(app.database, '2027-02-10');
    expect(shiftedDoses.map(({ itemName }) => itemName)).toEqual(expectedItemNames);
  });

  it('offers each shift once', async () => {
    await takeTwoLateDoses();

    await pressButton('Keep the plan');
    await pressButton('Keep the plan');

    expect(screen.queryByText('Move later doses too?')).not.toBeOnTheScreen();
  });
});

describe("Monday's weekly dose, taken on Wednesday,", () => {
  async function takeLateDose(shiftAnswer: string) {
    const app = await startApp({
      now: '2027-02-03T09:00',
      cycles: [{ components: [WEEKLY] }],
      path: '/day/2027-02-01',
    });
    await pressButton(/^Mark taken/);
    await pressButton(/^Just now/);
    await pressButton(shiftAnswer);
    return app;
  }

  it.each(['Monday, February 1: 1 taken on Feb 3', 'Wednesday, February 3: 1 taken for Feb 1'])(
    'labels a calendar cell "%s"',
    async (expectedLabel) => {
      await takeLateDose('Keep the plan');

      await pressButton('Back');

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Move later doses back', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
    ['Keep them moved', ['2027-02-01', '2027-02-10', '2027-02-17', '2027-02-24']],
  ])('leaves, after a shift, Undo and "%s", doses on %j', async (answer, expectedDates) => {
    const { database } = await takeLateDose('Move later doses too');

    await pressButton(/^Undo/);
    await pressButton(answer);

    expect(listComponentDoses(database, 'cycle-1-0').map(getDoseDate)).toEqual(expectedDates);
  });

  it('offers to reverse the shift when Dose Edit sets it to Not logged', async () => {
    await takeLateDose('Move later doses too');
    await pressButton(/^BPC-157/);

    await selectOption('Not logged');
    await pressButton('Save');

    expect(screen.getByText('Move later doses back?')).toBeOnTheScreen();
  });

  it('says on Undo that the shift stays once the next Monday has passed', async () => {
    const app = await takeLateDose('Move later doses too');
    await moveClock(app, '2027-02-09T09:00');

    await pressButton(/^Undo/);

    expect(screen.getByText('Later doses stay moved')).toBeOnTheScreen();
  });

  it('asks nothing on Undo if the plan was kept', async () => {
    await takeLateDose('Keep the plan');

    await pressButton(/^Undo/);

    expect(screen.queryByText(/later doses/i)).toBeNull();
  });
});
