export type SqlValue = string | number | null;

/** A whole statement or a part of one, with a value for each `?` in its text. */
export interface Statement {
  text: string;
  params: SqlValue[];
}

/** One SQLite file. No transaction stays open across an `await`, so nothing can join one by chance. */
export interface Sql {
  read<Row>(statement: Statement): Promise<Row[]>;
  /** Commits all the statements or none. Writes happen in the order of the calls. */
  write(statements: Statement[]): Promise<void>;
}

/** A value in the template becomes a bound parameter, and a nested statement is spliced in. */
export function sql(texts: TemplateStringsArray, ...values: (SqlValue | Statement)[]): Statement {
  const parts = values.map(asStatement);
  return {
    text: texts.map((text, index) => text + (parts[index]?.text ?? '')).join(''),
    params: parts.flatMap((part) => part.params),
  };
}

/** For text that the code itself holds, such as a table's name. Never for a value. */
export function rawSql(text: string): Statement {
  return { text, params: [] };
}

/** The right side of an `in`. It takes one parameter, however long the list is. */
export function listOf(values: SqlValue[]): Statement {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

function asStatement(value: SqlValue | Statement): Statement {
  const isStatement = typeof value === 'object' && value !== null;
  return isStatement ? value : { text: '?', params: [value] };
}
