import { screen } from '@testing-library/react-native';

import { listComponentDoses } from '@/db/dose-rows';

import {
  fillField,
  moveClock,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../test/screen-actions';
import { startRunningCycle } from '../../../test/start-running-cycle';

function openTimeline(...components: object[]) {
  return startRunningCycle({ path: '/cycle/cycle-1', components });
}

describe('the timeline', () => {
  it('opens Dose Edit from a tick', async () => {
    await openTimeline({});

    await pressButton('BPC-157, Wednesday, February 3: 1 taken');

    expect(screen.getByText('Winter recovery · dose 3 of 10')).toBeOnTheScreen();
  });

  it('lists the day from a tick that stacks several doses', async () => {
    await openTimeline({ timesOfDay: ['08:00', '20:00'] });

    await pressButton('BPC-157, Wednesday, February 3: 2 taken');

    expect(screen.getByRole('heading', { name: 'Wednesday, Feb 3' })).toBeOnTheScreen();
  });

  it('draws no tick far outside the visible range', async () => {
    await openTimeline({ durationDays: 365 });

    expect(screen.queryByLabelText(/^BPC-157, .*, June/)).toBeNull();
  });

  it('zooms in on a tap where ticks are too close to hit', async () => {
    await openTimeline({ durationDays: 365 });
    await selectOption('Whole cycle');

    await pressButton('Zoom in');

    expect(screen.getByRole('radio', { name: 'Weeks' })).toBeChecked();
  });

  it('labels an amount step on the bar', async () => {
    await openTimeline({ amountSteps: [{ startDayIndex: 7, amount: 500 }] });

    expect(screen.getByText('500 mcg')).toBeOnTheScreen();
  });
});

describe('the cycle menu', () => {
  async function chooseMenuAction(name: RegExp) {
    const app = await openTimeline({});
    await pressButton('More');
    await pressButton(name);
    return app;
  }

  it('ends a cycle and keeps its logged doses', async () => {
    const { database } = await chooseMenuAction(/^End/);

    await pressButton('End cycle');

    expect(listComponentDoses(database, 'cycle-1-0')).toHaveLength(5);
  });

  it('says how many upcoming doses archiving removes', async () => {
    await chooseMenuAction(/^Archive/);

    expect(screen.getByText(/^This removes 5 upcoming doses/)).toBeOnTheScreen();
  });

  it('archives a running cycle once that is confirmed', async () => {
    await chooseMenuAction(/^Archive/);

    await pressButton('End and archive');

    expect(screen.getByText('Feb 1 – Feb 5 · archived')).toBeOnTheScreen();
  });

  it('says how many logged doses deleting removes', async () => {
    await chooseMenuAction(/^Delete/);

    expect(screen.getByText(/its 5 logged doses/)).toBeOnTheScreen();
  });

  it('leaves the timeline of a deleted cycle', async () => {
    await chooseMenuAction(/^Delete/);

    await pressButton('Delete cycle');

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });
});

describe('a pause', () => {
  async function draftPause(...components: object[]) {
    const app = await openTimeline(...components);
    await pressButton('Pause');
    await fillField('Last day off', '2027-02-08');
    return app;
  }

  async function savePause() {
    await pressButton('Review pause');
    await pressButton('Save changes');
  }

  it('moves the end to keep the number of doses', async () => {
    await draftPause({});

    await savePause();

    expect(screen.getByText('Feb 1 – Feb 13 · day 5 of 13')).toBeOnTheScreen();
  });

  it('drops the paused doses when their number is not kept', async () => {
    await draftPause({});

    await setSwitch('Keep the number of doses', false);
    await savePause();

    expect(screen.getByLabelText('2 to go')).toBeOnTheScreen();
  });

  it('can apply to one component', async () => {
    await draftPause({}, { catalogId: 'kpv' });

    await selectOption('KPV');
    await savePause();

    expect(screen.getByLabelText(/February 6:/)).toHaveAccessibleName(/^BPC-157/);
  });

  it('names a logged dose that it would cover', async () => {
    await draftPause({});

    await fillField('First day off', '2027-02-05');

    expect(screen.getByRole('alert')).toHaveTextContent(/^BPC-157 has .* dose on Fri, Feb 5\./);
  });

  it('is cancelled before it starts', async () => {
    await draftPause({});
    await savePause();

    await pressButton('Cancel pause');
    await pressButton('Review changes');
    await pressButton('Save changes');

    expect(screen.getByText('Feb 1 – Feb 10 · day 5 of 10')).toBeOnTheScreen();
  });

  it.each([
    ['Whole cycle', /^Winter recovery.*Paused$/],
    ['KPV', /^Winter recovery.*Active$/],
  ])('of %s labels the cycle card %s', async (scope, expectedName) => {
    const app = await draftPause({}, { catalogId: 'kpv' });
    await selectOption(scope);
    await savePause();
    await pressButton('Back');

    await moveClock(app, '2027-02-06T12:00');
    await openTab('Cycles');

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('is reported as over if it ends while Resume is open', async () => {
    const app = await draftPause({});
    await savePause();
    await moveClock(app, '2027-02-08T07:59');
    await pressButton('Resume');

    await moveClock(app, '2027-02-08T08:00');

    expect(screen.getByText('The pause is over')).toBeOnTheScreen();
  });

  it('is resumed from the Calendar, starting tomorrow once today’s time has passed', async () => {
    const app = await draftPause({});
    await savePause();
    await pressButton('Back');
    await moveClock(app, '2027-02-06T12:00');

    await pressButton('Resume');
    await pressButton('Review and resume');
    await pressButton('Save changes');

    expect(screen.getByText('Next: tomorrow, 8:00 AM')).toBeOnTheScreen();
  });
});
