import { screen } from '@testing-library/react-native';

import { listCycles } from '@/db/cycle-queries';

import { startApp } from '../../../test/render-app';
import { doublePressButton, fillField, pressButton } from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

async function draftNewCycle(options = {}) {
  const app = await startApp({ ...options, path: '/editor/cycle' });
  await pressButton(/^BPC-157,/);
  await fillField('Amount per dose', '250');
  await pressButton('Add to cycle');
  return app;
}

describe('a new cycle', () => {
  it('is named after its month', async () => {
    await draftNewCycle();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('January cycle');
  });

  it('previews its number of doses', async () => {
    await draftNewCycle();

    expect(screen.getByText('28 doses')).toBeOnTheScreen();
  });

  it('is saved once after a double tap', async () => {
    const { database } = await draftNewCycle();

    await doublePressButton('Save cycle');

    expect(listCycles(database)).toHaveLength(1);
  });

  it('needs at least one component', async () => {
    await draftNewCycle();
    await pressButton(/^BPC-157/);
    await pressButton('Remove from cycle');

    await pressButton('Save cycle');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one peptide or blend');
  });

  it('is dropped when the user confirms Discard', async () => {
    await draftNewCycle();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('says when another cycle has the same item over the same dates', async () => {
    await draftNewCycle({ cycles: [{ startDate: '2027-01-10' }] });

    expect(
      screen.getByText('BPC-157 is already in Winter recovery over the same dates'),
    ).toBeOnTheScreen();
  });
});

describe('a back-dated cycle', () => {
  it('says which day today is', async () => {
    await draftNewCycle();

    await fillField('Start date', '2026-12-28');

    expect(screen.getByText('Today is day 12')).toBeOnTheScreen();
  });

  it('offers to mark its earlier doses as taken', async () => {
    await draftNewCycle();
    await fillField('Start date', '2026-12-28');
    await pressButton('Save cycle');

    await pressButton('Mark 11 earlier doses as taken');
    await pressButton('Mark as taken');

    expect(screen.getByLabelText('11 taken')).toBeOnTheScreen();
  });
});

describe('a repeated cycle', () => {
  it('is saved as a second cycle that starts after the first', async () => {
    const { database } = await startRunningCycle({ path: '/cycle/cycle-1' });

    await pressButton('Repeat cycle');
    await pressButton('Save cycle');

    expect(listCycles(database).map((cycle) => cycle.startDate)).toEqual([
      '2027-02-11',
      '2027-02-01',
    ]);
  });

  it.each([
    ['January cycle', 'February cycle'],
    ['Shoulder', 'Shoulder'],
  ])('of "%s" is named "%s"', async (name, expectedName) => {
    await startApp({ cycles: [{ name, startDate: '2027-01-25' }], path: '/cycle/cycle-1' });

    await pressButton('Repeat cycle');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName);
  });
});
