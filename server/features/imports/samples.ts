import type { SpreadsheetFormat } from '@rotaloom/core/contract/exports';
import {
  IMPORT_KIND_NAMES,
  type ImportKind,
} from '@rotaloom/core/contract/imports';
import {
  addDays,
  getWeekStart,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../platform/actions/context';
import type { Download } from '../../platform/http/route';
import { createSpreadsheetDownload } from '../../platform/spreadsheet/download';
import type { CellValue, ColumnType } from '../../platform/spreadsheet/table';
import { getJobTree } from '../jobs/queries';
import { JOB_FIELDS } from './jobs/fields';
import { LOCATION_FIELDS } from './locations/fields';
import {
  MEMBER_FIELDS,
  toExpiryLabel,
  type ComplianceTypeSummary,
} from './members/fields';
import { loadComplianceTypes } from './members/queries';
import { loadNameIndexes } from './nameIndex';
import { SHIFT_FIELDS } from './shifts/fields';

const DEFAULT_LOCATION_NAME = 'Maple House';
const DEFAULT_JOB_NAME = 'Care Assistant';

type SampleColumn = [
  field: { label: string },
  values: [CellValue, CellValue],
  type?: ColumnType,
];

/** The organisation's own names where it has any, so that a sample imports as it is. */
interface SampleData {
  locationName: string;
  jobName: string;
  timeZone: string;
  today: PlainDate;
  complianceTypes: ComplianceTypeSummary[];
}

const SAMPLE_BUILDERS: Record<
  ImportKind,
  (data: SampleData) => SampleColumn[]
> = {
  locations: ({ timeZone }) => [
    [LOCATION_FIELDS.name, [DEFAULT_LOCATION_NAME, 'Willow Court']],
    [
      LOCATION_FIELDS.addressText,
      ['12 High Street, Leeds LS1 4AB', '3 Mill Lane, York YO1 7HH'],
    ],
    [LOCATION_FIELDS.timeZone, [timeZone, null]],
  ],
  jobs: () => [
    [JOB_FIELDS.code, ['CA', 'CA-SENIOR']],
    [JOB_FIELDS.name, [DEFAULT_JOB_NAME, 'Senior Care Assistant']],
    [JOB_FIELDS.parent, [null, 'CA']],
    [JOB_FIELDS.payRate, ['12.60', '13.90'], 'money'],
    [JOB_FIELDS.payUnit, ['hour', 'hour']],
    [JOB_FIELDS.overtimeMultiplier, [1.5, null], 'number'],
  ],
  members: ({ jobName, locationName, today, complianceTypes }) => [
    [MEMBER_FIELDS.firstName, ['Amara', 'Tom']],
    [MEMBER_FIELDS.lastName, ['Okafor', 'Hughes']],
    [MEMBER_FIELDS.email, ['amara@example.com', 'tom@example.com']],
    [MEMBER_FIELDS.phone, ['07700 900123', '07700 900456']],
    [MEMBER_FIELDS.role, ['Worker', 'Manager']],
    [MEMBER_FIELDS.jobs, [jobName, null]],
    [MEMBER_FIELDS.locations, [locationName, locationName]],
    [MEMBER_FIELDS.payrollId, ['00417', '00418']],
    [MEMBER_FIELDS.maxWeeklyHours, [37.5, null], 'number'],
    ...complianceTypes.map((type): SampleColumn => [
      { label: toExpiryLabel(type) },
      [addDays(today, 365), null],
      'date',
    ]),
  ],
  shifts: ({ jobName, locationName, today }) => [
    [SHIFT_FIELDS.location, [locationName, locationName]],
    [SHIFT_FIELDS.job, [jobName, jobName]],
    [
      SHIFT_FIELDS.date,
      [addDays(getWeekStart(today), 7), addDays(getWeekStart(today), 8)],
      'date',
    ],
    [SHIFT_FIELDS.start, ['08:00', '20:00']],
    [SHIFT_FIELDS.end, ['16:00', '08:00']],
    [SHIFT_FIELDS.headcount, [3, 1], 'number'],
    [SHIFT_FIELDS.breakMinutes, [30, 60], 'number'],
    [SHIFT_FIELDS.notes, ['Sign in at reception', null]],
  ],
};

async function loadSampleData(context: MemberContext): Promise<SampleData> {
  const { jobs } = await getJobTree(context);
  const job = jobs.find(
    ({ archived, effectiveRate }) => !archived && effectiveRate !== null,
  );
  const indexes = await loadNameIndexes(context);
  const location = [...indexes.location.recordsById.values()].find(
    ({ archived }) => !archived,
  );
  return {
    locationName: location?.name ?? DEFAULT_LOCATION_NAME,
    jobName: (job && indexes.job.findReference(job.id)) ?? DEFAULT_JOB_NAME,
    timeZone: context.organisation.timeZone,
    today: getOrganisationDate(context),
    complianceTypes: await loadComplianceTypes(context),
  };
}

export async function createSampleFile(
  context: MemberContext,
  kind: ImportKind,
  format: SpreadsheetFormat,
): Promise<Download> {
  const columns = SAMPLE_BUILDERS[kind](await loadSampleData(context));
  return createSpreadsheetDownload(
    context,
    `sample-${IMPORT_KIND_NAMES[kind]}`,
    format,
    {
      columns: columns.map(([{ label }, values, type]) => ({
        header: label,
        type,
        width: 24,
        getValue: (rowIndex: number) => values[rowIndex],
      })),
      rows: [0, 1],
    },
  );
}
