import { act, screen } from '@testing-library/react-native';

import { listJournalEntries, saveJournalEntry } from '@/db/journal-entries';

import { buildJournalEntry } from '../../../test/build-log-entries';
import type { TestApp } from '../../../test/create-test-app';
import { createOnboardedApp, renderApp, startApp } from '../../../test/render-app';
import { fillField, moveClock, openTab, pressButton } from '../../../test/screen-actions';
import { silenceConsole } from '../../../test/silence-console';

function listTexts({ database }: TestApp) {
  return listJournalEntries(database, 10, '').map(({ text }) => text);
}

async function typeAndPause(text: string, pauseMs = 400) {
  await fillField('Journal entry', text);
  await act(() => jest.advanceTimersByTimeAsync(pauseMs));
}

async function openJournalTab() {
  const app = await createOnboardedApp();
  app.commitWrite(saveJournalEntry, buildJournalEntry({ text: 'A quiet day.' }));
  await renderApp(app, '/log');
  await openTab('Journal');
  return app;
}

async function openSavedEntry() {
  const app = await openJournalTab();
  await pressButton('Today, A quiet day.');
  return app;
}

describe('a new entry', () => {
  it('is saved while the typing continues', async () => {
    const app = await startApp({ path: '/journal' });

    await typeAndPause('One', 200);
    await typeAndPause('One two', 200);

    expect(listTexts(app)).toEqual(['One two']);
  });

  it('stays one entry over several saves', async () => {
    const app = await startApp({ path: '/journal' });

    await typeAndPause('One');
    await typeAndPause('One two');

    expect(listTexts(app)).toEqual(['One two']);
  });

  it('is saved at once when the app leaves the foreground', async () => {
    const app = await startApp({ path: '/journal' });
    await fillField('Journal entry', 'One');

    act(() => app.services.appLifecycle.setState('inactive'));

    expect(listTexts(app)).toEqual(['One']);
  });

  it.each(['Done', 'Close'])('is saved at once by %s', async (buttonName) => {
    const app = await startApp({ path: '/journal' });
    await fillField('Journal entry', 'One');

    await pressButton(buttonName);

    expect(listTexts(app)).toEqual(['One']);
  });

  it('is not stored while it is blank', async () => {
    const app = await startApp({ path: '/journal' });

    await typeAndPause('  ');

    expect(listTexts(app)).toEqual([]);
  });
});

describe('a saved entry', () => {
  it('is not written by opening and closing it', async () => {
    const app = await openSavedEntry();
    await moveClock(app, '2027-01-08T12:00');

    await pressButton('Done');

    expect(listJournalEntries(app.database, 1, '')[0].updatedAt).toBe('2027-01-08T09:41:00-05:00');
  });

  it('moves to another date', async () => {
    await openSavedEntry();

    await fillField('Date', '2027-01-07');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Yesterday, A quiet day.' })).toBeOnTheScreen();
  });

  it('is deleted if it is closed with its text erased', async () => {
    await openSavedEntry();

    await typeAndPause('');
    await pressButton('Done');

    expect(screen.getByText('No journal entries yet')).toBeOnTheScreen();
  });

  it('stays deleted although a change was waiting to be saved', async () => {
    const app = await openSavedEntry();
    await fillField('Journal entry', 'Changed');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(listTexts(app)).toEqual([]);
  });
});

describe('text beyond 20,000 characters', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await openSavedEntry();
    await typeAndPause('x'.repeat(20_003));
  });

  it('shows by how much it is too long', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Not saved: 3 characters too long');
  });

  it('leaves the saved text as it was', () => {
    expect(listTexts(app)).toEqual(['A quiet day.']);
  });

  it('is not discarded without a question', async () => {
    await pressButton('Done');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await openSavedEntry();
    silenceConsole('error');
    app.services.failures.failOperation(1);
    await typeAndPause('Changed');
  });

  it('is shown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Your latest changes are not saved');
  });

  it('can be repeated', async () => {
    await pressButton('Retry');

    expect(listTexts(app)).toEqual(['Changed']);
  });
});

it.each([
  ['QUIET', 'A quiet day.'],
  ['loud', 'No entries found'],
])('answers the search "%s" with "%s"', async (searchText, expectedText) => {
  await openJournalTab();

  await fillField('Search', searchText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
