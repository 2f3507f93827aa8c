import { screen, within } from '@testing-library/react-native';

import { listDosesOnDate } from '@/db/dose-queries';

import {
  doublePressButton,
  fillField,
  moveClock,
  pressButton,
  selectOption,
} from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

const ADD_SITE = 'Add site: BPC-157, 8:00 AM';

async function saveLeftThigh() {
  const app = await startRunningCycle({ path: '/' });
  await pressButton(ADD_SITE);
  await selectOption(/^Left thigh/);
  await doublePressButton('Save');
  return app;
}

async function openMapTwoDaysLater() {
  await moveClock(await saveLeftThigh(), '2027-02-07T08:00');
  await pressButton('Mark taken: BPC-157, 8:00 AM');
  await pressButton(ADD_SITE);
}

describe('a site', () => {
  it('is shown on the row that it was added from', async () => {
    await saveLeftThigh();

    expect(screen.getByRole('button', { name: /^BPC-157/ })).toHaveTextContent(/Left thigh/);
  });

  it('is changed in Dose Edit', async () => {
    const { database } = await saveLeftThigh();
    await pressButton(/^BPC-157/);

    await pressButton('Site, Left thigh');
    await selectOption('Back');
    await selectOption(/^Right glute/);
    await pressButton('Done');
    await pressButton('Save');

    expect(listDosesOnDate(database, '2027-02-05')[0].site).toBe('rightGlute');
  });

  it('is removed in Dose Edit', async () => {
    const { database } = await saveLeftThigh();
    await pressButton(/^BPC-157/);

    await pressButton('Site, Left thigh');
    await pressButton('Remove site');
    await pressButton('Save');

    expect(listDosesOnDate(database, '2027-02-05')[0].site).toBeNull();
  });

  it('is saved with an extra dose', async () => {
    const { database } = await startRunningCycle({ path: '/extra-dose' });
    await fillField('Amount taken', '100');

    await pressButton('Site, Not set');
    await selectOption(/^Left upper arm/);
    await pressButton('Done');
    await pressButton('Log dose');

    expect(listDosesOnDate(database, '2027-02-05')[1].site).toBe('leftArm');
  });
});

describe('the body map', () => {
  it('reads as a list of sites with their last use', async () => {
    await openMapTwoDaysLater();

    const options = within(screen.getByLabelText('Sites')).getAllByRole('radio');

    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Left upper arm, not used yet',
      'Right upper arm, not used yet',
      'Upper left abdomen, not used yet',
      'Upper right abdomen, not used yet',
      'Lower left abdomen, not used yet',
      'Lower right abdomen, not used yet',
      'Left thigh, last used 2 days ago',
      'Right thigh, not used yet',
    ]);
  });

  it('preselects no site', async () => {
    await openMapTwoDaysLater();

    expect(
      within(screen.getByLabelText('Sites')).queryByRole('radio', { checked: true }),
    ).toBeNull();
  });
});
