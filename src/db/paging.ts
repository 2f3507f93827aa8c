/** The rows that a long list reads first: more than a screen, and whole rows of the photo grid. */
export const FIRST_PAGE_SIZE = 21;

/** SQLite's `limit` for a query that returns every row. */
export const NO_LIMIT = -1;
