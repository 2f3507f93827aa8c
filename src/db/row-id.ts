import { sql } from 'drizzle-orm';

/** SQLite's implicit key, which grows with each insert. It orders the entries of one date. */
export const rowId = sql<number>`rowid`;
