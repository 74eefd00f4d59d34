import { NO_EXPIRY_DATE } from '@rotaloom/core/rules/eligibilityFacts';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { sql, type AliasedRawBuilder } from 'kysely';

/** For a query on `members`: each compliance type's id, with the last date that an approved upload covers. */
export function selectCoverage(): AliasedRawBuilder<
  [typeId: string, coveredUntil: PlainDate][],
  'coverage'
> {
  return sql<[string, PlainDate][]>`to_json(array(
    select array[type_id::text, coalesce(covered_until::text, ${sql.lit(NO_EXPIRY_DATE)})]
    from documents
    where org_id = members.org_id and member_id = members.id and covering_upload_id is not null
  ))`.as('coverage');
}
