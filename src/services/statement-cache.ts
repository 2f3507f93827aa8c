interface StatementCache<Statement> {
  getStatement: (query: string) => Statement;
  finalizeStatement: () => void;
}

/**
 * Keeps the most recently used statement prepared and finalizes its predecessor. Drizzle never
 * finalizes a statement, and a bulk insert executes the same one for every row.
 */
export function createStatementCache<Statement>(
  prepare: (query: string) => Statement,
  finalize: (statement: Statement) => void,
): StatementCache<Statement> {
  let entry: { query: string; statement: Statement } | null = null;

  function finalizeStatement(): void {
    if (entry === null) {
      return;
    }
    const { statement } = entry;
    entry = null;
    finalize(statement);
  }

  function getStatement(query: string): Statement {
    if (entry?.query !== query) {
      finalizeStatement();
      entry = { query, statement: prepare(query) };
    }
    return entry.statement;
  }

  return { getStatement, finalizeStatement };
}
