import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * A placeholder for `values` or `set` whose value is bound without encoding. Drizzle would encode
 * a bare placeholder there, and write null to a JSON column as the text "null".
 */
export function bindField(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

type RowPlaceholders<Table extends SQLiteTable> = Record<keyof Table['$inferInsert'], SQL>;

/** Returns a placeholder for each column of `table`. Their values come from `encodeRow`. */
export function bindRow<Table extends SQLiteTable>(table: Table): RowPlaceholders<Table> {
  const entries = Object.keys(getTableColumns(table)).map((key) => [key, bindField(key)]);
  return Object.fromEntries(entries) as RowPlaceholders<Table>;
}

/** Converts the boolean and JSON fields of `row` to the values that SQLite stores. */
export function encodeRow(table: SQLiteTable, row: object): Record<string, unknown> {
  const values: Record<string, unknown> = { ...row };
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    values[key] = values[key] === null ? null : column.mapToDriverValue(values[key]);
  }
  return values;
}
