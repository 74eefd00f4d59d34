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
import { PREPARED } from '../../platform/database/preparedStatements';

interface PricingRow {
  jobs: RatedJob[];
  locations: { id: string; timeZone: string; clientId: string | null }[];
  uplifts: ScopedUplift[];
  chargeRates: (ChargeRate & { jobId: string })[];
}

function matchOptionalIds(ids: string[] | undefined): RawBuilder<boolean> {
  return ids ? matchAnyId('id', removeDuplicates(ids)) : sql.lit(true);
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

/**
 * Loads the organisation's current rates in one statement. With `shifts`, it loads only
 * their jobs (with ancestors) and locations, so the cost does not grow with the organisation.
 */
export async function loadPricing(
  { db, orgId, organisation }: QueryContext,
  shifts?: readonly { jobId: string; locationId: string }[],
): Promise<Pricing> {
  // Numerics are cast to text, because JSON would turn them into floats.
  const { rows } = await sql<PricingRow>`
    with recursive scoped_jobs as (
      select * from jobs
      where org_id = ${orgId} and ${matchOptionalIds(shifts?.map((shift) => shift.jobId))}
      union
      select jobs.* from scoped_jobs
      join jobs on jobs.org_id = ${orgId} and jobs.id = scoped_jobs.parent_id
    ), job_rows as (
      select id, parent_id, pay_rate::text, pay_unit, upcoming_rate::text,
        upcoming_rate_from, overtime_multiplier::text
      from scoped_jobs
    ), location_rows as (
      select id, client_id, coalesce(time_zone, ${organisation.timeZone}) as time_zone
      from locations
      where org_id = ${orgId} and ${matchOptionalIds(shifts?.map((shift) => shift.locationId))}
    ), uplift_rows as (
      select job_id, client_id, json_build_object(
        'name', name, 'multiplier', multiplier::text, 'weekdays', weekdays, 'dates', dates,
        'start', start, 'end', "end", 'chargeable', chargeable
      ) as rule
      from uplifts
      where org_id = ${orgId}
        and (job_id is null or job_id in (select id from job_rows))
        and (client_id is null or client_id in (select client_id from location_rows))
      order by name, id
    ), charge_rate_rows as (
      select client_id, job_id, rate::text, unit
      from charge_rates
      where org_id = ${orgId}
        and client_id in (select client_id from location_rows)
        and job_id in (select id from job_rows)
    )
    select
      (select coalesce(json_agg(job_rows), '[]') from job_rows) as jobs,
      (select coalesce(json_agg(location_rows), '[]') from location_rows) as locations,
      (select coalesce(json_agg(uplift_rows), '[]') from uplift_rows) as uplifts,
      (select coalesce(json_agg(charge_rate_rows), '[]') from charge_rate_rows) as charge_rates
    ${PREPARED}
  `.execute(db);
  const [row] = rows;
  if (!row) throw new Error(`Pricing query returned no row for ${orgId}`);
  return {
    jobTree: buildJobTree(row.jobs),
    locationsById: indexById(row.locations),
    uplifts: row.uplifts,
    chargeRates: indexChargeRates(row.chargeRates),
  };
}
