import { buildJournalEntry } from '../../test/build-log-entries';
import { createTestApp, type TestApp } from '../../test/create-test-app';
import { listJournalEntries, saveJournalEntry } from './journal-entries';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  const text = "Übelkeit on the Straße. It's 50% better [really] 🙂";
  app.commitWrite(saveJournalEntry, buildJournalEntry({ text }));
});

it.each(['', '  ', 'BETTER', 'übel', 'straße', 'better on', "it's", '50%', '[really]', '🙂'])(
  'finds the entry by "%s"',
  (searchText) => {
    expect(listJournalEntries(app.database, 10, searchText)).toHaveLength(1);
  },
);

it.each(['worse', 'better worse', '*', 'b?tter', 'b_tter', '[a-z]', "' or 1=1 --"])(
  'finds nothing by "%s"',
  (searchText) => {
    expect(listJournalEntries(app.database, 10, searchText)).toEqual([]);
  },
);

it('accepts a search text beyond the pattern limit of SQLite', () => {
  expect(listJournalEntries(app.database, 10, 'x'.repeat(20_000))).toEqual([]);
});

it('stores 20,000 characters', () => {
  app.commitWrite(saveJournalEntry, buildJournalEntry({ text: 'x'.repeat(20_000) }));

  expect(listJournalEntries(app.database, 10, '')[0].text).toHaveLength(20_000);
});

it('refuses 20,001 characters', () => {
  const entry = buildJournalEntry({ text: 'x'.repeat(20_001) });

  expect(() => app.commitWrite(saveJournalEntry, entry)).toThrow(/string\.max/);
});
