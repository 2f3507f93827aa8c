import { screen } from '@testing-library/react-native';

import { listCheckIns, saveCheckIn } from '@/db/check-ins';

import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, openTab, pressButton, selectOption } from '../../../test/screen-actions';

async function startWithCheckIns() {
  const app = await createOnboardedApp();
  app.commitWrite(saveCheckIn, { date: '2027-01-06', mood: 5 });
  app.commitWrite(saveCheckIn, { date: '2027-01-08', mood: 2, sleepHours: 7.5, sleepQuality: 4 });
  await renderApp(app, '/log');
  await openTab('Check-ins');
  return app;
}

it('logs the mood of today with one tap on the Calendar', async () => {
  await startApp();

  await selectOption('Mood today: Good');

  expect(screen.getByLabelText('Friday, January 8: no doses, check-in')).toBeOnTheScreen();
});

it('opens the whole check-in from the selected mood', async () => {
  await startApp();
  await selectOption('Mood today: Good');

  await selectOption('Mood today: Good');

  expect(screen.getByRole('radio', { name: 'Mood: Good' })).toBeChecked();
});

it('loads the check-in of the day, so saving a mood keeps the sleep', async () => {
  await startWithCheckIns();

  await pressButton('Add: Check-in');
  await selectOption('Mood: Great');
  await pressButton('Save');

  expect(screen.getByText('Great mood · Good sleep, 7.5 h')).toBeOnTheScreen();
});

it('stores cleared sleep hours as null', async () => {
  const { database } = await startWithCheckIns();

  await pressButton(/^Today/);
  await fillField('Hours of sleep', '');
  await pressButton('Save');

  expect(listCheckIns(database, 1)).toMatchObject([{ sleepHours: null }]);
});

it('leaves a day without sleep out of the average', async () => {
  await startWithCheckIns();

  expect(screen.getByText('Average 7.5 h')).toBeOnTheScreen();
});

it('steps the sleep by half an hour', async () => {
  await startWithCheckIns();
  await pressButton(/^Today/);

  await pressButton('More sleep');

  expect(screen.getByLabelText('Hours of sleep')).toHaveDisplayValue('8');
});

it.each([
  ['', 'Add a mood, sleep or a note'],
  ['25', 'Enter 0 to 24 hours'],
])('refuses "%s" hours of sleep as the only value', async (hoursText, expectedError) => {
  await startApp({ path: '/check-in' });

  await fillField('Hours of sleep', hoursText);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('deletes a check-in', async () => {
  const { database } = await startWithCheckIns();

  await pressButton(/^Wed, Jan 6/);
  await pressButton('Delete check-in');
  await pressButton('Delete');

  expect(listCheckIns(database, 10)).toMatchObject([{ date: '2027-01-08' }]);
});
