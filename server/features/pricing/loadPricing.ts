import {
  groupByKey,
  indexById,
  removeDuplicates,
} from '@rotaloom/core/collections';
import { buildJobTree, type RatedJob } from '@rotaloom/core/rules/jobTree';
import type {
  ChargeRate,
  Pricing,
  ScopedUplift,
} from '@rotaloom/core/rules/payTerms';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  prepareOrganisationQuery,
  selectTimeZone,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import {
  getOnlyRow,
  type Placeholders,
  type SqlValue,
  type SqlValues,
} from '../../platform/database/preparedQuery';

export interface JobAndLocationIds {
  jobIds: string[];
  locationIds: string[];
}

export interface PricingRow {
  jobs: RatedJob[];
  locations: { id: string; timeZone: string; clientId: string | null }[];
  uplifts: ScopedUplift[];
  chargeRates: (ChargeRate & { jobId: string })[];
}

function matchOptionalIds(
  ids: SqlValue<string[]> | undefined,
): RawBuilder<boolean> {
  return ids ? matchAnyId('id', ids) : sql.lit(true);
}

function indexChargeRates(
  rows: PricingRow['chargeRates'],
): Pricing['chargeRates'] {
  const rowsByClientId = groupByKey(rows, (row) => row.clientId);
  return new Map(
    [...rowsByClientId].map(([clientId, clientRows]) => [
      clientId,
      new Map(clientRows.map(({ jobId, ...rate }) => [jobId, rate])),
    ]),
  );
}

export function listJobAndLocationIds(
  shifts: readonly { jobId: string; locationId: string }[],
): JobAndLocationIds {
  return {
    jobIds: removeDuplicates(shifts.map((shift) => shift.jobId)),
    locationIds: removeDuplicates(shifts.map((shift) => shift.locationId)),
  };
}

/** The current rates as JSON. With `ids`, only those of these jobs (with ancestors) and locations. */
export function selectPricing(
  { orgId, organisation }: QueryScope,
  ids?: SqlValues<JobAndLocationIds>,
): RawBuilder<PricingRow> {
  // Numerics are cast to text, because JSON would turn them into floats.
  return sql`(
    with recursive scoped_jobs as (
      select * from jobs where org_id = ${orgId} and ${matchOptionalIds(ids?.jobIds)}
      union
      select jobs.* from scoped_jobs
      join jobs on jobs.org_id = ${orgId} and jobs.id = scoped_jobs.parent_id
    ), scoped_locations as (
      select * from locations where org_id = ${orgId} and ${matchOptionalIds(ids?.locationIds)}
    )
    select json_build_object(
      'jobs', array(
        select json_build_object(
          'id', id, 'parentId', parent_id, 'payRate', pay_rate::text, 'payUnit', pay_unit,
          'upcomingRate', upcoming_rate::text, 'upcomingRateFrom', upcoming_rate_from,
          'overtimeMultiplier', overtime_multiplier::text
        )
        from scoped_jobs
      ),
      'locations', array(
        select json_build_object(
          'id', id, 'clientId', client_id, 'timeZone', ${selectTimeZone(organisation)}
        )
        from scoped_locations
      ),
      'uplifts', array(
        select json_build_object('jobId', job_id, 'clientId', client_id, 'rule', json_build_object(
          'name', name, 'multiplier', multiplier::text, 'weekdays', weekdays, 'dates', dates,
          'start', start, 'end', "end", 'chargeable', chargeable
        ))
        from uplifts
        where org_id = ${orgId}
          and (job_id is null or job_id in (select id from scoped_jobs))
          and (client_id is null or client_id in (select client_id from scoped_locations))
        order by name, id
      ),
      'chargeRates', array(
        select json_build_object('clientId', client_id, 'jobId', job_id, 'rate', rate::text, 'unit', unit)
        from charge_rates
        where org_id = ${orgId}
          and client_id in (select client_id from scoped_locations)
          and job_id in (select id from scoped_jobs)
      )
    )
  )`;
}

export function toPricing(row: PricingRow): Pricing {
  return {
    jobTree: buildJobTree(row.jobs),
    locationsById: indexById(row.locations),
    uplifts: row.uplifts,
    chargeRates: indexChargeRates(row.chargeRates),
  };
}

const fetchScopedPricing = prepareOrganisationQuery(
  (scope, ids: Placeholders<JobAndLocationIds>) =>
    scope.db.selectNoFrom(selectPricing(scope, ids).as('pricing')),
);

/** With `shifts`, it loads only what prices them, so the cost does not grow with the organisation. */
export async function loadPricing(
  context: QueryContext,
  shifts?: readonly { jobId: string; locationId: string }[],
): Promise<Pricing> {
  const rows = shifts
    ? await fetchScopedPricing(context, listJobAndLocationIds(shifts))
    : await context.db
        .selectNoFrom(selectPricing(context).as('pricing'))
        .execute();
  return toPricing(getOnlyRow(rows).pricing);
}
