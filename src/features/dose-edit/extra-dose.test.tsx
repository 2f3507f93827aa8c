import { screen } from '@testing-library/react-native';

import { saveCycle } from '@/db/cycle-writes';
import { listDosesOnDate } from '@/db/dose-queries';

import { buildCyclePlan } from '../../../dev/sample-data/plan-builders';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/screen-actions';

const NIGHTLY = { timesOfDay: ['22:00'] };
const APP_OPTIONS = { now: '2027-02-02T00:30', cycles: [{ components: [NIGHTLY] }] };

function openSheet() {
  return startApp({ ...APP_OPTIONS, path: '/extra-dose' });
}

describe("the extra-dose sheet, while last night's dose is pending,", () => {
  it('names that dose', async () => {
    await openSheet();

    expect(screen.getByText('The dose for yesterday, 10:00 PM is not logged')).toBeOnTheScreen();
  });

  it('logs that dose instead', async () => {
    const app = await openSheet();

    await pressButton('Log it');
    await pressButton('Mark taken: BPC-157, 10:00 PM');

    expect(listDosesOnDate(app.database, '2027-02-01')).toMatchObject([
      { origin: 'plan', state: 'taken' },
    ]);
  });

  it('logs that dose with the entered amount, time and note', async () => {
    const app = await openSheet();
    await fillField('Amount taken', '200');
    await fillField('Date', '2027-02-01');
    await fillField('Time', '23:15');
    await fillField('Note', 'Late dinner');

    await pressButton('Log it');
    await pressButton('Mark taken');

    expect(listDosesOnDate(app.database, '2027-02-01')).toMatchObject([
      {
        scheduledAt: '2027-02-01T22:00',
        amountTaken: 200,
        actualAt: '2027-02-01T23:15:00-05:00',
        note: 'Late dinner',
      },
    ]);
  });

  it('keeps the planned amount if none was entered', async () => {
    await openSheet();
    await fillField('Note', 'Late dinner');

    await pressButton('Log it');

    expect(screen.getByLabelText('Amount taken')).toHaveDisplayValue('250');
  });

  it('clears the entered amount if that dose has another unit', async () => {
    const app = await createOnboardedApp(APP_OPTIONS);
    const plan = buildCyclePlan({ components: [{ ...NIGHTLY, amount: 0.5, unit: 'mg' }] });
    app.commitWrite(saveCycle, { plan });
    await renderApp(app, '/extra-dose');
    await fillField('Amount taken', '0.5');

    await pressButton('Log it');

    expect(screen.getByLabelText('Amount taken')).toHaveDisplayValue('');
  });

  it('asks before the entered values are discarded from that dose', async () => {
    await openSheet();
    await fillField('Amount taken', '200');
    await pressButton('Log it');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
