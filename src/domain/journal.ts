import Joi from 'joi';

import type { LocalDate, Timestamp } from './dates';
import { createRecordSchema, idSchema, localDateSchema, timestampSchema } from './field-schemas';

export const MAX_JOURNAL_LENGTH = 20_000;
const MAX_SEARCH_LENGTH = 200;

export interface JournalEntry {
  id: string;
  date: LocalDate;
  text: string;
  updatedAt: Timestamp;
}

export const journalEntrySchema = createRecordSchema<JournalEntry>({
  id: idSchema,
  date: localDateSchema,
  text: Joi.string().max(MAX_JOURNAL_LENGTH),
  updatedAt: timestampSchema,
});

/** An entry matches a search if it contains every one of these words, in any case. */
export function listSearchWords(searchText: string): string[] {
  return searchText.slice(0, MAX_SEARCH_LENGTH).split(/\s+/).filter(Boolean);
}
