import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listCycleComponents } from '@/db/components';

import { WEEKLY } from '../../../test/create-test-cycle';
import { startApp } from '../../../test/render-app';
import { fillField, flushUpdates, pressButton, selectOption } from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

async function openExtendSheet(...components: object[]) {
  const app = await startRunningCycle({ path: '/cycle/cycle-1', components });
  await pressButton('Extend');
  return app;
}

describe('Extend', () => {
  it('opens from the banner of an ending cycle', async () => {
    await startApp({ cycles: [{ startDate: '2027-01-02' }] });

    await pressButton('Extend');

    expect(screen.getByLabelText('Extend by')).toHaveDisplayValue('');
  });

  it('says when it adds a dose on the day of a moved one', async () => {
    await startRunningCycle({ now: '2027-02-10T07:00', path: '/day/2027-02-10' });
    await pressButton(/^Reschedule/);
    await pressButton(/^Move to/);
    await pressButton('Back');
    await pressButton('Extend');

    await fillField('Extend by', '1');
    await pressButton('Review extension');

    expect(
      screen.getByText('This adds a dose on the day of the one you moved to tomorrow, 8:00 AM'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Weeks', 'New last dose Wed, Feb 24'],
    ['Days', 'New last dose Fri, Feb 12'],
  ])('by 2 %s shows "%s"', async (unit, expectedText) => {
    await openExtendSheet({});

    await fillField('Extend by', '2');
    await selectOption(unit);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Whole cycle', [17, 7]],
    ['KPV', [10, 14]],
  ])('of %s saves the durations %j', async (scope, expectedDurations) => {
    const { database } = await openExtendSheet({}, { catalogId: 'kpv', durationDays: 7 });
    await selectOption(scope);
    await fillField('Extend by', '1');

    await pressButton('Review extension');
    await pressButton('Save changes');

    const components = listCycleComponents(database, 'cycle-1');
    expect(components.map(({ durationDays }) => durationDays)).toEqual(expectedDurations);
  });

  it('is reviewed with the date of its last dose', async () => {
    await openExtendSheet(WEEKLY);
    await fillField('Extend by', '1');

    await pressButton('Review extension');

    expect(screen.getByLabelText('Mar 1 last dose')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a number'],
    ['2', 'No dose falls in these days'],
    ['350', 'An item runs for at most 365 days'],
  ])('refuses "%s" days with "%s"', async (text, expectedMessage) => {
    await openExtendSheet({ ...WEEKLY, durationDays: 22 });
    await selectOption('Days');

    await fillField('Extend by', text);
    await pressButton('Review extension');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe("Extend after Monday's last dose was taken on Saturday", () => {
  async function openAfterLateDose() {
    await startApp({
      now: '2027-02-06T09:00',
      cycles: [{ components: [{ frequency: 'weekdays', weekdays: [1], durationDays: 7 }] }],
      path: '/day/2027-02-01',
    });
    await pressButton(/^Mark taken/);
    await pressButton(/^Just now/);
    act(() => router.navigate('/extend/cycle-1'));
    await flushUpdates();
  }

  it('names the date taken', async () => {
    await openAfterLateDose();

    expect(screen.getByText('Last dose today')).toBeOnTheScreen();
  });

  it("warns in the review that Monday's dose follows too soon", async () => {
    await openAfterLateDose();

    await fillField('Extend by', '1');
    await pressButton('Review extension');

    expect(screen.getByText(/much sooner than usual .* today, 9:00 AM/)).toBeOnTheScreen();
  });
});
