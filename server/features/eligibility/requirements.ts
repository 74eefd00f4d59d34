import { groupByKey, indexById } from '@rotaloom/core/collections';
import { memoize } from '@rotaloom/core/memoize';
import type {
  RequiredType,
  ShiftRequirements,
} from '@rotaloom/core/rules/eligibilityFacts';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import {
  prepareOrganisationQuery,
  type QueryScope,
} from '../../platform/actions/organisationQuery';
import {
  getOnlyRow,
  type Placeholders,
  type SqlValue,
  type SqlValues,
} from '../../platform/database/preparedQuery';
import {
  listJobAndLocationIds,
  type JobAndLocationIds,
} from '../pricing/loadPricing';

interface JobAtLocation {
  jobId: string;
  locationId: string;
}

export type RequirementLookup = (shift: JobAtLocation) => ShiftRequirements;

/** The types that `sourceId` imposes on `subjectId`: a job on itself and its descendants, or a location on itself. */
export interface RequirementRow {
  subjectId: string;
  sourceId: string;
  types: RequiredType[];
}

function selectTypes(
  orgId: SqlValue<string>,
  linkTable: string,
  condition: RawBuilder<unknown>,
): RawBuilder<RequiredType[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', id, 'name', name, 'cannotBeOverridden', cannot_be_overridden) order by name), '[]')
    from ${sql.table(linkTable)} links
    join compliance_types on compliance_types.org_id = links.org_id and compliance_types.id = links.type_id
    where links.org_id = ${orgId} and ${condition}
  )`;
}

export function selectRequirements(
  { orgId }: QueryScope,
  { jobIds, locationIds }: SqlValues<JobAndLocationIds>,
): RawBuilder<RequirementRow[]> {
  return sql`to_json(array(
    with recursive lineage as (
      select id as subject_id, id as source_id, parent_id from jobs
      where org_id = ${orgId} and ${matchAnyId('id', jobIds)}
      union
      select lineage.subject_id, jobs.id, jobs.parent_id
      from lineage join jobs on jobs.org_id = ${orgId} and jobs.id = lineage.parent_id
    ), requirements as (
      select subject_id, source_id, ${selectTypes(orgId, 'jobComplianceTypes', sql`job_id = source_id`)} as types
      from lineage
      union all
      select source_id, source_id, ${selectTypes(orgId, 'locationComplianceTypes', sql`location_id = source_id`)}
      from unnest(${locationIds}::uuid[]) as source_id
    )
    select json_build_object('subjectId', subject_id, 'sourceId', source_id, 'types', types)
    from requirements
  ))`;
}

export function createRequirementLookup(
  { organisation }: QueryContext,
  rows: readonly RequirementRow[],
): RequirementLookup {
  const rowsBySubjectId = groupByKey(rows, (row) => row.subjectId);

  function mergeRequirements({
    jobId,
    locationId,
  }: JobAtLocation): ShiftRequirements {
    const jobRows = rowsBySubjectId.get(jobId) ?? [];
    const types = [
      ...jobRows,
      ...(rowsBySubjectId.get(locationId) ?? []),
    ].flatMap((row) => row.types);
    return {
      jobLineageIds: jobRows.map((row) => row.sourceId),
      requiredTypes: [...indexById(types).values()],
      minRestMinutes: organisation.minRestHours * 60,
    };
  }
  return memoize(
    mergeRequirements,
    ({ jobId, locationId }) => `${jobId} ${locationId}`,
  );
}

const fetchRequirements = prepareOrganisationQuery(
  (scope, ids: Placeholders<JobAndLocationIds>) =>
    scope.db.selectNoFrom(selectRequirements(scope, ids).as('requirements')),
);

/** Returns a look-up for any of `shifts`. */
export async function loadRequirements(
  context: QueryContext,
  shifts: readonly JobAtLocation[],
): Promise<RequirementLookup> {
  const rows = await fetchRequirements(context, listJobAndLocationIds(shifts));
  return createRequirementLookup(context, getOnlyRow(rows).requirements);
}
