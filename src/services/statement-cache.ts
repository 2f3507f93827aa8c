/** More than the distinct queries of the four tabs together. */
export const MAX_STATEMENT_COUNT = 100;

interface StatementCache<Statement> {
  getStatement: (query: string) => Statement;
  finalizeStatement: (query: string) => void;
  finalizeAllStatements: () => void;
}

/**
 * Keeps the most recently used statements prepared. Drizzle prepares one for every call and never
 * finalizes it, and a screen repeats its queries after each write.
 */
export function createStatementCache<Statement>(
  prepare: (query: string) => Statement,
  finalize: (statement: Statement) => void,
): StatementCache<Statement> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const statementsByQuery = new Map<string, Statement>();

  function finalizeStatement(query: string): void {
    const statement = statementsByQuery.get(query);
    if (statement !== undefined) {
      statementsByQuery.delete(query);
      finalize(statement);
    }
  }

  function finalizeAllStatements(): void {
    [...statementsByQuery.keys()].forEach(finalizeStatement);
  }

  function getStatement(query: string): Statement {
    const statement = statementsByQuery.get(query) ?? prepare(query);
    statementsByQuery.delete(query);
    statementsByQuery.set(query, statement);
    if (statementsByQuery.size > MAX_STATEMENT_COUNT) {
      [...statementsByQuery.keys()].slice(0, -MAX_STATEMENT_COUNT).forEach(finalizeStatement);
    }
    return statement;
  }

  return { getStatement, finalizeStatement, finalizeAllStatements };
}
