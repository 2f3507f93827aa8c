import { screen } from '@testing-library/react-native';

import { WEEKLY } from '../../../test/create-test-cycle';
import { openNewComponent, openRunningComponent } from '../../../test/open-component-editor';
import {
  fillField,
  moveClock,
  openTab,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

describe('a new frequency for a running component', () => {
  it('starts one new interval after the last dose', async () => {
    await openRunningComponent('2027-02-10T12:00', {
      frequency: 'everyNDays',
      everyN: 3,
      durationDays: 28,
    });

    await fillField('Every', '2');

    expect(screen.getByText('Fri, Feb 12')).toBeOnTheScreen();
  });

  it('starts on the date that the user chooses', async () => {
    await openRunningComponent('2027-02-10T12:00', { durationDays: 28 });
    await selectOption('Weekly');

    await fillField('New schedule starts', '2027-02-20');
    await pressButton('Done');
    await pressButton('Save cycle');

    expect(screen.getByText('Sat, Feb 20, 8:00 AM')).toBeOnTheScreen();
  });

  it('counts a dose that falls due before the plan is saved', async () => {
    const app = await openRunningComponent('2027-02-10T07:55', { durationDays: 28 });
    await selectOption('Weekly');
    await pressButton('Done');

    await moveClock(app, '2027-02-10T08:05');
    await pressButton('Save cycle');

    expect(screen.getByText(/^First dose on the new schedule: Wed, Feb 17/)).toBeOnTheScreen();
  });

  it('names the moved dose that prevents it', async () => {
    await startRunningCycle({ now: '2027-02-05T07:00', path: '/day/2027-02-05' });
    await pressButton(/^Reschedule/);
    await pressButton(/^Move to/);
    await pressButton('Back');
    await openTab('Cycles');
    await pressButton(/^Winter recovery/);
    await pressButton('Edit plan');
    await pressButton(/^BPC-157/);

    await selectOption('Weekly');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/^A dose was moved to tomorrow, 8:00 AM\./);
  });
});

describe('the weekday of a weekly component', () => {
  it('is chosen directly for a new one', async () => {
    await openNewComponent();
    await selectOption('Weekly');

    await selectOption('Monday');

    expect(screen.getByText('4 doses · Feb 8 – Mar 1')).toBeOnTheScreen();
  });

  it('is not in the past for one that is added to a running cycle', async () => {
    await startRunningCycle({
      now: '2027-02-10T07:00',
      components: [{}],
      path: '/editor/cycle?cycleId=cycle-1',
    });
    await pressButton('Add peptide or blend');
    await pressButton(/^BPC-157,/);
    await fillField('Lasts', '28');
    await selectOption('Weekly');

    await selectOption('Monday');

    expect(screen.getByText('4 doses · Feb 15 – Mar 8')).toBeOnTheScreen();
  });

  it('is that of the new schedule in the cycle editor after a change to Weekly', async () => {
    await openRunningComponent('2027-02-10T12:00', { durationDays: 28 });

    await selectOption('Weekly');
    await pressButton('Done');

    expect(screen.getByText(/ on Wed · /)).toBeOnTheScreen();
  });

  it('follows the next dose of a running one, with the gap in the preview', async () => {
    await openRunningComponent('2027-02-10T12:00', WEEKLY);

    await fillField('Next dose', '2027-02-13');
    await pressButton('Done');
    await pressButton('Save cycle');

    expect(screen.getByText('Gap from the previous dose: 5 days')).toBeOnTheScreen();
  });

  it('is previewed by its first dose after a change to Set days', async () => {
    await openRunningComponent('2027-02-10T12:00', WEEKLY);
    await selectOption('Set days');
    await toggleCheckbox('Thursday');

    await pressButton('Done');
    await pressButton('Save cycle');

    expect(screen.getByText(/^First dose on the new schedule: Thu, Feb 18/)).toBeOnTheScreen();
  });
});

describe('a chosen next-dose date', () => {
  const STEPPED = {
    ...WEEKLY,
    durationDays: 22,
    amountSteps: [{ startDayIndex: 21, amount: 500 }],
  };

  it.each(['First day of step 2', /^Lasts/])('moves the field %s', async (label) => {
    await openRunningComponent('2027-02-10T12:00', STEPPED);

    await fillField('Next dose', '2027-02-12');
    await fillField('Next dose', '2027-02-17');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('24');
  });

  it('does not move a step that is typed afterwards', async () => {
    await openRunningComponent('2027-02-10T12:00', STEPPED);
    await fillField('Next dose', '2027-02-17');

    await fillField('First day of step 2', '17');
    await pressButton('Done');
    await pressButton('Save cycle');

    expect(screen.getByText('From Feb 17: 250 mcg → 500 mcg, for 1 dose')).toBeOnTheScreen();
  });
});
