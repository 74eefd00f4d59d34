import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import {
  prepareQuery,
  type CompilableQuery,
  type Placeholders,
  type SqlValue,
} from '../database/preparedQuery';
import type { QueryContext } from './context';

/** What building a query needs. A context has the values, and a prepared query has placeholders. */
export interface QueryScope {
  db: Database;
  orgId: SqlValue<string>;
  organisation: { timeZone: SqlValue<string> };
}

interface ScopeValues {
  orgId: string;
  timeZone: string;
}

/** `prepareQuery`, with the organisation's values taken from the context. */
export function prepareOrganisationQuery<Values extends object, Row>(
  buildQuery: (
    scope: QueryScope,
    placeholders: Placeholders<Values>,
  ) => CompilableQuery<Row>,
): (context: QueryContext, values: Values) => Promise<Row[]> {
  const executeQuery = prepareQuery<Values & ScopeValues, Row>(
    (db, placeholders) => {
      const { orgId, timeZone } = placeholders;
      return buildQuery(
        { db, orgId, organisation: { timeZone } },
        placeholders,
      );
    },
  );
  return ({ db, orgId, organisation }, values) =>
    executeQuery(db, { orgId, timeZone: organisation.timeZone, ...values });
}

/** The location's time zone, or else the organisation's. Needs a location's `time_zone` column in the query. */
export function selectTimeZone({
  timeZone,
}: QueryScope['organisation']): RawBuilder<string> {
  return sql`coalesce(time_zone, ${timeZone})`;
}
