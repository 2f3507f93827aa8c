import { screen } from '@testing-library/react-native';

import { saveBlend } from '@/db/blends';

import { openNewComponent, openRunningComponent } from '../../../test/open-component-editor';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../../../test/screen-actions';

describe('the amount', () => {
  it('starts empty', async () => {
    await openNewComponent();

    expect(screen.getByLabelText('Amount per dose')).toHaveDisplayValue('');
  });

  it.each([
    ['', 'Enter a number'],
    ['0', 'Enter an amount above 0'],
    ['1,000', 'Type 1000 or 1'],
    ['100001', 'Enter an amount up to 100000'],
  ])('refuses "%s" with "%s"', async (text, expectedMessage) => {
    await openNewComponent();

    await fillField('Amount per dose', text);
    await pressButton('Add to cycle');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it("is shown with the phone's decimal mark", async () => {
    await openNewComponent({ locale: { decimalSeparator: ',' } });

    await fillField('Amount per dose', '0.125');
    await pressButton('Add to cycle');

    expect(screen.getByText('0,125 mcg · daily · 28 days (4 weeks)')).toBeOnTheScreen();
  });

  it.each([
    ['250', 'mcg'],
    ['', 'mg'],
  ])(
    'with "%s" typed is in %s after a change to an item listed in mg',
    async (text, expectedUnit) => {
      await openNewComponent();
      await fillField('Amount per dose', text);

      await pressButton('Change item');
      await pressButton(/^ARA-290/);

      expect(screen.getByRole('radio', { name: expectedUnit })).toBeChecked();
    },
  );
});

describe('the amount of a blend', () => {
  async function openNewBlendComponent() {
    const app = await createOnboardedApp();
    app.commitWrite(saveBlend, {
      id: 'blend-1',
      name: 'Night blend',
      ingredients: [
        { catalogId: 'bpc-157', customName: null, amount: 6, unit: 'mg' },
        { catalogId: 'kpv', customName: null, amount: 2, unit: 'mg' },
      ],
    });
    await renderApp(app, '/editor/cycle');
    await pressButton(/^Night blend/);
  }

  it('is described as the total of its ingredients', async () => {
    await openNewBlendComponent();

    expect(screen.getByText('This is the total of all ingredients.')).toBeOnTheScreen();
  });

  it('is split among its ingredients', async () => {
    await openNewBlendComponent();

    await fillField('Amount per dose', '500');

    expect(screen.getByLabelText('KPV: 125 mcg')).toBeOnTheScreen();
  });
});

describe('a custom item', () => {
  it('takes its name from the search text', async () => {
    await startApp({ path: '/editor/cycle' });

    await fillField('Search', ' Vitamin B12 ');
    await pressButton(/^Custom name/);
    await fillField('Amount per dose', '1');
    await pressButton('Add to cycle');

    expect(screen.getByRole('button', { name: /^Vitamin B12, 1 mcg/ })).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  it('shows the weekdays that three times a week falls on', async () => {
    await openNewComponent();

    await selectOption('Times a week');
    await fillField('Each week', '3');

    expect(screen.getByText('Wed, Fri, Sun')).toBeOnTheScreen();
  });

  it('has a dose every 7 days when Weekly is chosen', async () => {
    await openNewComponent();
    await fillField('Amount per dose', '0.1');

    await selectOption('Weekly');

    expect(screen.getByText('4 doses · Feb 3 – Feb 24 · 0.4 mcg in total')).toBeOnTheScreen();
  });

  it('shows a total of 1000 mcg or more in mg', async () => {
    await openNewComponent();

    await fillField('Amount per dose', '1000');

    expect(screen.getByText('28 doses · Feb 3 – Mar 2 · 28 mg in total')).toBeOnTheScreen();
  });

  it('has 8 doses in 10 days at 5 on, 2 off', async () => {
    await openNewComponent();

    await selectOption('On and off');
    await fillField('On for', '5');
    await fillField('Then off for', '2');
    await fillField('Lasts', '10');

    expect(screen.getByText('8 doses · Feb 3 – Feb 12')).toBeOnTheScreen();
  });

  it.each([
    ['56', '8 weeks'],
    ['10', '1 week, 3 days'],
  ])('shows %s days as "%s"', async (text, expectedText) => {
    await openNewComponent();

    await fillField('Lasts', text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses two equal times', async () => {
    await openNewComponent();
    await fillField('Amount per dose', '250');
    await pressButton('Add a time');

    await fillField('Time 2', '08:00');
    await pressButton('Add to cycle');

    expect(screen.getByRole('alert')).toHaveTextContent('Each time must be different');
  });

  it('refuses a duration that holds no dose', async () => {
    await openNewComponent();
    await fillField('Amount per dose', '250');
    await selectOption('Set days');
    await toggleCheckbox('Monday');

    await fillField('Lasts', '3');
    await pressButton('Add to cycle');

    expect(screen.getByRole('alert')).toHaveTextContent('No dose falls in these days');
  });
});

describe('amount steps', () => {
  const STEPPED = { amountSteps: [{ startDayIndex: 3, amount: 500 }] };

  it.each(['2027-02-03T12:00', '2027-02-05T12:00'])(
    'lead with the amount of the next dose at %s',
    async (now) => {
      await openRunningComponent(now, STEPPED);

      expect(screen.getByLabelText('Amount of the next dose: 500 mcg')).toBeOnTheScreen();
    },
  );

  it('lead with the last amount once no dose is left', async () => {
    await openRunningComponent('2027-02-10T12:00', STEPPED);

    expect(screen.getByLabelText('Last amount per dose: 500 mcg')).toBeOnTheScreen();
  });

  it('change the upcoming doses through the current step', async () => {
    await openRunningComponent('2027-02-05T12:00', STEPPED);

    await fillField('Amount of step 2', '400');
    await pressButton('Done');
    await pressButton('Save cycle');

    expect(screen.getByText('From Feb 6: 500 mcg → 400 mcg')).toBeOnTheScreen();
  });

  it('fix the unit', async () => {
    await openRunningComponent('2027-02-02T12:00', STEPPED);

    expect(screen.getByRole('radio', { name: 'mg' })).toBeDisabled();
  });

  it.each([
    ['2027-02-03T12:00', 'Week 1 · Thu, Feb 4, next step'],
    ['2027-02-05T12:00', 'Week 1 · Thu, Feb 4, current step'],
  ])('mark the step of the next dose at %s as "%s"', async (now, expectedLabel) => {
    await openRunningComponent(now, STEPPED);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('refuse a step after the last day', async () => {
    await openRunningComponent('2027-02-05T12:00', STEPPED);

    await fillField('First day of step 2', '11');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('The last day is day 10');
  });

  it('refuse two steps on one day', async () => {
    await openRunningComponent('2027-02-05T12:00', STEPPED);
    await pressButton('Change the amount later');
    await fillField('Amount of step 3', '750');

    await fillField('First day of step 3', '4');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Another step starts on this day');
  });
});
