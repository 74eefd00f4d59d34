import { sql, type AliasedRawBuilder } from 'kysely';

const MEMBER_LINKS = {
  jobIds: { table: 'memberJobs', column: 'jobId' },
  locationIds: { table: 'memberLocations', column: 'locationId' },
  barredLocationIds: { table: 'locationBars', column: 'locationId' },
};

/** The column `name`, for a query on `members`. */
export function selectLinkedIds<Name extends keyof typeof MEMBER_LINKS>(
  name: Name,
): AliasedRawBuilder<string[], Name> {
  const { table, column } = MEMBER_LINKS[name];
  // pg parses JSON faster than a PostgreSQL array.
  return sql<string[]>`to_json(array(
    select ${sql.ref(column)} from ${sql.table(table)} where org_id = members.org_id and member_id = members.id
  ))`.as(name);
}
