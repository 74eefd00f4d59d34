import {
  groupByKey,
  indexById,
  removeDuplicates,
} from '@rotaloom/core/collections';
import { memoize } from '@rotaloom/core/memoize';
import type {
  RequiredType,
  ShiftRequirements,
} from '@rotaloom/core/rules/eligibilityFacts';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { PREPARED } from '../../platform/database/preparedStatements';

interface JobAtLocation {
  jobId: string;
  locationId: string;
}

/** The types that `sourceId` imposes on `subjectId`: a job on itself and its descendants, or a location on itself. */
interface RequirementRow {
  subjectId: string;
  sourceId: string;
  types: RequiredType[];
}

function selectTypes(
  orgId: string,
  linkTable: string,
  condition: RawBuilder<unknown>,
): RawBuilder<RequiredType[]> {
  return sql`(
    select coalesce(json_agg(json_build_object('id', id, 'name', name, 'cannot_be_overridden', cannot_be_overridden) order by name), '[]')
    from ${sql.table(linkTable)} links
    join compliance_types on compliance_types.org_id = links.org_id and compliance_types.id = links.type_id
    where links.org_id = ${orgId} and ${condition}
  )`;
}

/** Returns a look-up for any of `shifts`. */
export async function loadRequirements(
  { db, orgId, organisation }: QueryContext,
  shifts: readonly JobAtLocation[],
): Promise<(shift: JobAtLocation) => ShiftRequirements> {
  const jobIds = removeDuplicates(shifts.map((shift) => shift.jobId));
  const locationIds = removeDuplicates(shifts.map((shift) => shift.locationId));
  const { rows } = await sql<RequirementRow>`
    with recursive lineage as (
      select id as subject_id, id as source_id, parent_id from jobs
      where org_id = ${orgId} and ${matchAnyId('id', jobIds)}
      union
      select lineage.subject_id, jobs.id, jobs.parent_id
      from lineage join jobs on jobs.org_id = ${orgId} and jobs.id = lineage.parent_id
    )
    select subject_id, source_id, ${selectTypes(orgId, 'jobComplianceTypes', sql`job_id = source_id`)} as types
    from lineage
    union all
    select source_id, source_id, ${selectTypes(orgId, 'locationComplianceTypes', sql`location_id = source_id`)}
    from unnest(${locationIds}::uuid[]) as source_id
    ${PREPARED}
  `.execute(db);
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

export function listRequiredTypeIds(
  requirements: readonly ShiftRequirements[],
): string[] {
  return removeDuplicates(
    requirements.flatMap(({ requiredTypes }) =>
      requiredTypes.map((type) => type.id),
    ),
  );
}
