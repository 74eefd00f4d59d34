import {
  sql,
  type CompiledQuery,
  type Expression,
  type RawBuilder,
} from 'kysely';
import type { Database } from './connection';
import { registerStatement } from './preparedStatements';

/** A value, or the SQL that yields it, such as a placeholder or a subquery. */
export type SqlValue<Value> = Value | Expression<Value>;

export type SqlValues<Values> = {
  [Name in keyof Values]: SqlValue<Values[Name]>;
};

export type Placeholders<Values> = {
  [Name in keyof Values]: RawBuilder<Values[Name]>;
};

export interface CompilableQuery<Row> {
  compile(db: Database): CompiledQuery<Row>;
}

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

function createPlaceholders<Values>(): Placeholders<Values> {
  return new Proxy({} as Placeholders<Values>, {
    get: (_target, name) => sql.val(new Placeholder(name)),
  });
}

/**
 * Builds and compiles a query once per process, and prepares it once per connection.
 * A reused plan assumes an average organisation, so this suits only frequent statements
 * that reach every row by key. Call it at module level, where no request's value is in scope.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (
    db: Database,
    placeholders: Placeholders<Values>,
  ) => CompilableQuery<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(db, createPlaceholders()).compile(db);
      registerStatement(compiledQuery.sql);
    }
    const parameters = compiledQuery.parameters.map((parameter): unknown =>
      parameter instanceof Placeholder
        ? Reflect.get(values, parameter.name)
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({
      ...compiledQuery,
      parameters,
    });
    return rows;
  };
}

/** For a statement that always returns one row, such as an aggregate. */
export function getOnlyRow<Row>([row]: readonly Row[]): Row {
  if (!row) throw new Error('The statement returned no row');
  return row;
}
