import { indexById } from '@rotaloom/core/collections';
import type { Job } from '@rotaloom/core/contract/jobs';
import type { Selectable } from 'kysely';
import type { MemberContext } from '../../../platform/actions/context';
import type { Locations } from '../../../platform/database/schema.generated';
import type { Table } from '../../../platform/spreadsheet/table';
import { JOB_FIELDS } from '../../imports/jobs/fields';
import { getOwnRate } from '../../imports/jobs/plan';
import { LOCATION_FIELDS } from '../../imports/locations/fields';
import { loadNameIndexes } from '../../imports/nameIndex';
import { getJobTree } from '../../jobs/queries';

/** The current locations, each under the name that imports as that location again. */
async function* generateLocationRows(
  context: MemberContext,
): AsyncGenerator<Selectable<Locations>> {
  const indexes = await loadNameIndexes(context);
  const locations = await context.db
    .selectFrom('locations')
    .selectAll()
    .where('orgId', '=', context.orgId)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  yield* locations.map((location) => ({
    ...location,
    name: indexes.location.findReference(location.id) ?? location.name,
  }));
}

export function createLocationTable(
  context: MemberContext,
): Table<Selectable<Locations>> {
  return {
    columns: [
      {
        header: LOCATION_FIELDS.name.label,
        width: 28,
        getValue: (location) => location.name,
      },
      {
        header: LOCATION_FIELDS.addressText.label,
        width: 48,
        getValue: (location) => location.addressText,
      },
      {
        header: LOCATION_FIELDS.timeZone.label,
        width: 22,
        getValue: (location) => location.timeZone,
      },
    ],
    rows: generateLocationRows(context),
  };
}

export async function createJobTable(
  context: MemberContext,
): Promise<Table<Job>> {
  const { jobs } = await getJobTree(context);
  const jobsById = indexById(jobs);
  return {
    columns: [
      { header: JOB_FIELDS.code.label, getValue: (job) => job.code },
      { header: JOB_FIELDS.name.label, width: 28, getValue: (job) => job.name },
      {
        header: JOB_FIELDS.parent.label,
        getValue: (job) => job.parentId && jobsById.get(job.parentId)?.code,
      },
      {
        header: JOB_FIELDS.payRate.label,
        type: 'money',
        getValue: (job) => getOwnRate(job).payRate,
      },
      {
        header: JOB_FIELDS.payUnit.label,
        getValue: (job) => getOwnRate(job).payUnit,
      },
      {
        header: JOB_FIELDS.overtimeMultiplier.label,
        type: 'number',
        getValue: (job) => job.overtimeMultiplier,
      },
    ],
    rows: jobs.filter((job) => !job.archived),
  };
}
