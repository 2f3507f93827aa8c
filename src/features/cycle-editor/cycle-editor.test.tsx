import { screen } from '@testing-library/react-native';

import { listCycles } from '@/db/cycle-queries';

import { WEEKLY } from '../../../test/create-test-cycle';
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

    await pressButton('Mark 11 earlier doses taken');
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

  it('closes without a question while it is unedited', async () => {
    await startRunningCycle({ path: '/cycle/cycle-1' });
    await pressButton('Repeat cycle');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Repeat cycle' })).toBeOnTheScreen();
  });

  it('asks before an edit of its item is discarded', async () => {
    await startRunningCycle({ path: '/cycle/cycle-1' });
    await pressButton('Repeat cycle');
    await pressButton(/^BPC-157, 250/);
    await fillField('Amount per dose', '300');
    await pressButton('Done');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it("keeps its source's number of doses when its start date changes", async () => {
    await startApp({
      cycles: [{ components: [{ frequency: 'weekdays', weekdays: [1, 4], durationDays: 8 }] }],
      path: '/editor/cycle?sourceCycleId=cycle-1',
    });

    await fillField('Start date', '2027-02-12');

    expect(screen.getByText('3 doses')).toBeOnTheScreen();
  });

  it('has its first end date again when its start date is changed back', async () => {
    const components = [
      { frequency: 'weekdays' as const, weekdays: [1], durationDays: 11 },
      { startOffsetDays: 11, durationDays: 19 },
    ];
    await startApp({ cycles: [{ components }], path: '/editor/cycle?sourceCycleId=cycle-1' });
    await fillField('Start date', '2027-03-09');

    await fillField('Start date', '2027-03-03');

    expect(screen.getByText('Apr 6')).toBeOnTheScreen();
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

describe('an item that is lengthened into its later component', () => {
  async function lengthenFirstComponent(now: string) {
    const components = [WEEKLY, { ...WEEKLY, startOffsetDays: 28 }];
    await startRunningCycle({ now, components, path: '/editor/cycle?cycleId=cycle-1' });
    await pressButton(/^BPC-157.*28\sdays/);
    await fillField('Lasts', '42');
    await pressButton('Done');
  }

  it('has no overlap notice if saving moves that component', async () => {
    await lengthenFirstComponent('2027-02-05T12:00');

    expect(screen.queryByText(/over the same dates$/)).not.toBeOnTheScreen();
  });

  it('has an overlap notice if that component has begun', async () => {
    await lengthenFirstComponent('2027-03-01T12:00');

    expect(screen.getByText(/over the same dates$/)).toBeOnTheScreen();
  });
});
