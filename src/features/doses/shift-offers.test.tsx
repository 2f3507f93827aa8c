import { screen } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';
import { rescheduleDose } from '@/db/dose-writes';

import { WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-actions';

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
