import { screen } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';
import { markDosesTaken } from '@/db/dose-writes';

import { WEEKLY } from '../../../test/create-test-cycle';
import { createOnboardedApp, renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/screen-actions';

const SHIFT_BUTTON = { name: 'Move later doses too' };

/** Opens the weekly dose of 02-01, which is recorded as taken on 02-02. Today is 02-07. */
async function openLateDose() {
  const app = await createOnboardedApp({
    now: '2027-02-02T09:00',
    cycles: [{ components: [WEEKLY] }],
  });
  const doseIds = listDosesOnDate(app.database, '2027-02-01').map(({ id }) => id);
  app.commitWrite(markDosesTaken, { doseIds, takenAt: 'now' });
  app.services.clock.setDateTime('2027-02-07T12:00');
  await renderApp(app, '/day/2027-02-01');
  await pressButton(/^BPC-157/);
}

describe('Dose Edit for a late dose', () => {
  it('offers no shift from the saved date while another date is unsaved', async () => {
    await openLateDose();

    await fillField('Date taken', '2027-02-07');

    expect(screen.queryByRole('button', SHIFT_BUTTON)).not.toBeOnTheScreen();
  });

  it('closes without a question once a changed date is restored', async () => {
    await openLateDose();
    await fillField('Date taken', '2027-02-07');
    await fillField('Date taken', '2027-02-02');

    await pressButton('Close');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  it('offers a shift from a corrected date once it is saved', async () => {
    await openLateDose();

    await fillField('Date taken', '2027-02-07');
    await pressButton('Save');

    expect(screen.getByText('3 doses move 6 days later')).toBeOnTheScreen();
  });

  it('does not offer the shift again after a corrected time', async () => {
    await openLateDose();

    await fillField('Time taken', '10:00');
    await pressButton('Save');

    expect(screen.queryByRole('button', SHIFT_BUTTON)).not.toBeOnTheScreen();
  });
});
