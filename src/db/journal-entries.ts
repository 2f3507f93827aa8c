import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates';
import { assertValid } from '@/domain/field-schemas';
import { journalEntrySchema, listSearchWords, type JournalEntry } from '@/domain/journal';

import type { Database, WriteContext } from './database';
import { NO_LIMIT } from './paging';
import { prepareOnce, type SelectBuilder } from './prepared-query';
import { rowId } from './row-id';
import { journalEntries } from './schema/journal-entries';

const GLOB_WILDCARDS = ['*', '?', '['];

/** Selects the latest entry first. */
function selectEntries(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): SelectBuilder<JournalEntry> {
  return database
    .select()
    .from(journalEntries)
    .where(condition)
    .orderBy(desc(journalEntries.date), desc(rowId))
    .limit(limit);
}

function convertToGlobClass(character: string): string {
  const lowercase = character.toLowerCase();
  const uppercase = character.toUpperCase();
  // The other case of a letter such as "ß" is two characters, which a class cannot hold.
  if (lowercase !== uppercase && lowercase.length === uppercase.length) {
    return `[${lowercase}${uppercase}]`;
  }
  return GLOB_WILDCARDS.includes(character) ? `[${character}]` : character;
}

// LIKE ignores the case of ASCII letters only, so "Übel" is matched with GLOB "*[üÜ][bB][eE][lL]*".
function containsWord(word: string): SQL {
  const pattern = `*${[...word].map(convertToGlobClass).join('')}*`;
  return sql`${journalEntries.text} glob ${pattern}`;
}

/** A blank `searchText` matches every entry. */
export function listJournalEntries(
  database: Database,
  limit: number,
  searchText: string,
): JournalEntry[] {
  return selectEntries(
    database,
    and(...listSearchWords(searchText).map(containsWord)),
    limit,
  ).all();
}

const getEntriesOnDateQuery = prepareOnce((database) =>
  selectEntries(database, eq(journalEntries.date, sql.placeholder('date'))),
);

export function listJournalEntriesOnDate(database: Database, date: LocalDate): JournalEntry[] {
  return getEntriesOnDateQuery(database).all({ date });
}

export function findJournalEntry(database: Database, entryId: string): JournalEntry | undefined {
  return selectEntries(database, eq(journalEntries.id, entryId)).all()[0];
}

/** Creates or updates an entry. */
export function saveJournalEntry(
  { database, now }: WriteContext,
  input: Omit<JournalEntry, 'updatedAt'>,
): void {
  const entry = { ...input, updatedAt: now.timestamp };
  assertValid(journalEntrySchema, entry);
  database
    .insert(journalEntries)
    .values(entry)
    .onConflictDoUpdate({ target: journalEntries.id, set: entry })
    .run();
}

export function deleteJournalEntry({ database }: WriteContext, entryId: string): void {
  database.delete(journalEntries).where(eq(journalEntries.id, entryId)).run();
}
