export type SqlValue = string | number | null;

export type Statement = [sql: string] | [sql: string, params: SqlValue[]];

/** One SQLite file. No transaction stays open across an `await`, so nothing can join one by chance. */
export interface Sql {
  read<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Commits all the statements or none. Writes happen in the order of the calls. */
  write(statements: Statement[]): Promise<void>;
}
