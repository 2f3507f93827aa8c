import { screen } from '@testing-library/react-native';

import { listCheckIns, saveCheckIn } from '@/db/check-ins';
import { saveJournalEntry } from '@/db/journal-entries';
import { saveMetricEntry } from '@/db/metric-entries';
import { savePhoto } from '@/db/photos';
import { saveSideEffect } from '@/db/side-effects';

import {
  buildJournalEntry,
  buildMetricEntry,
  buildPhoto,
  buildSideEffect,
} from '../../../test/build-log-entries';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { pressButton, selectOption } from '../../../test/screen-actions';

const date = '2027-01-06';

async function startWithEveryEntryKind(path?: string) {
  const app = await createOnboardedApp();
  app.commitWrite(saveCheckIn, { date, mood: 4 });
  app.commitWrite(saveMetricEntry, buildMetricEntry({ date }));
  app.commitWrite(saveSideEffect, buildSideEffect());
  app.commitWrite(saveJournalEntry, buildJournalEntry({ date }));
  app.commitWrite(savePhoto, buildPhoto({ date, note: 'Front' }));
  await renderApp(app, path);
}

function listButtonNames() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

it('names the three icons in the label of a calendar cell', async () => {
  await startWithEveryEntryKind();

  expect(
    screen.getByLabelText('Wednesday, January 6: no doses, check-in, side effect, photo'),
  ).toBeOnTheScreen();
});

it('lists the entries of the day', async () => {
  await startWithEveryEntryKind(`/day/${date}`);

  expect(listButtonNames().slice(1, 6)).toEqual([
    'Check-in, Good mood',
    'Weight, 176.4 lb',
    'Headache, Mild · since Tue, Jan 5',
    'Journal, A quiet day.',
    'Photo, Front',
  ]);
});

it('offers five kinds of entry today', async () => {
  await startApp({ path: '/day/2027-01-08' });

  expect(listButtonNames()).toEqual([
    'Back',
    'Check-in',
    'Metric',
    'Side effect',
    'Journal',
    'Photo',
  ]);
});

it('offers no entry on a future day', async () => {
  await startApp({ path: '/day/2027-01-09' });

  expect(listButtonNames()).toEqual(['Back']);
});

it('adds an entry to the day that is open', async () => {
  const { database } = await startApp({ path: `/day/${date}` });

  await pressButton('Check-in');
  await selectOption('Mood: Okay');
  await pressButton('Save');

  expect(listCheckIns(database, 10)).toMatchObject([{ date: '2027-01-06' }]);
});
