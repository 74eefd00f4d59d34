import type {
  ChargeExportQuery,
  PayCodes,
  PayrollFormat,
  Run,
} from '@rotaloom/core/contract/payRuns';
import { isHourlyLine } from '@rotaloom/core/rules/pricing';
import {
  formatDecimalHours,
  toPayrollQuantity,
} from '@rotaloom/core/rules/payrollQuantity';
import type { Selectable } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import type { RunLines } from '../../platform/database/schema.generated';
import type { Download } from '../../platform/http/route';
import { createSpreadsheetDownload } from '../../platform/spreadsheet/download';
import type { Column } from '../../platform/spreadsheet/table';
import { getRun, getRunAccount } from './queries';

const STREAM_CHUNK_SIZE = 1000;

interface FileLine extends Selectable<RunLines> {
  name: string;
  reference: string | null;
}

function streamLines(
  { db, orgId }: MemberContext,
  runId: string,
  accountId?: string,
): AsyncIterable<FileLine> {
  // The lateral join makes this one index look-up for each account, whatever the planner estimates.
  const lines = db
    .selectFrom('runAccounts')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('runLines')
        .selectAll('runLines')
        .where('runLines.orgId', '=', orgId)
        .where('runLines.runId', '=', runId)
        .whereRef('runLines.accountId', '=', 'runAccounts.accountId')
        .orderBy('runLines.sequence')
        .as('lines'),
    )
    .selectAll('lines')
    .select(['runAccounts.name', 'runAccounts.reference'])
    .where('runAccounts.orgId', '=', orgId)
    .where('runAccounts.runId', '=', runId)
    .orderBy('runAccounts.name')
    .orderBy('runAccounts.accountId')
    .orderBy('lines.sequence');
  const query = accountId
    ? lines.where('runAccounts.accountId', '=', accountId)
    : lines;
  return query.stream(STREAM_CHUNK_SIZE);
}

const LINE_COLUMNS: Column<FileLine>[] = [
  { header: 'Date', type: 'date', width: 12, getValue: (line) => line.date },
  { header: 'Location', width: 24, getValue: (line) => line.locationName },
  { header: 'Job', width: 22, getValue: (line) => line.jobName },
  {
    header: 'Description',
    width: 26,
    getValue: ({ adjustment, description }) =>
      adjustment ? `Adjustment: ${description}` : description,
  },
  {
    header: 'Hours',
    type: 'number',
    getValue: ({ kind, minutes }) =>
      kind === 'holiday' ? null : formatDecimalHours(minutes),
  },
  {
    header: 'Hourly rate',
    type: 'money',
    getValue: (line) => (isHourlyLine(line) ? line.rate : null),
  },
  {
    header: 'Multiplier',
    type: 'number',
    getValue: (line) => (isHourlyLine(line) ? line.multiplier : null),
  },
  { header: 'Amount', type: 'money', getValue: (line) => line.amount },
];

const CHARGE_COLUMNS: Column<FileLine>[] = [
  { header: 'Account code', width: 14, getValue: (line) => line.reference },
  { header: 'Client', width: 26, getValue: (line) => line.name },
  { header: 'Worker', width: 24, getValue: (line) => line.memberName },
  ...LINE_COLUMNS,
];

function listPayrollColumns(payCodes: PayCodes): Column<FileLine>[] {
  return [
    { header: 'Payroll ID', width: 12, getValue: (line) => line.reference },
    { header: 'Name', width: 24, getValue: (line) => line.name },
    { header: 'Pay code', getValue: (line) => payCodes[line.kind] },
    ...LINE_COLUMNS,
  ];
}

function listSageColumns(payCodes: PayCodes): Column<FileLine>[] {
  return [
    // A name makes Sage reject the row visibly, and shows whose payroll id is missing.
    {
      header: 'Employee Reference',
      getValue: (line) => line.reference ?? line.name,
    },
    { header: 'Payment Reference', getValue: (line) => payCodes[line.kind] },
    {
      header: 'Hours',
      type: 'number',
      getValue: (line) => toPayrollQuantity(line).quantity,
    },
    {
      header: 'Rate',
      type: 'money',
      getValue: (line) => toPayrollQuantity(line).rate,
    },
  ];
}

function buildFileName(prefix: string, { number, from, to }: Run): string {
  return `${prefix}-${number}-${from}-to-${to}`;
}

export async function exportPayRun(
  context: MemberContext,
  runId: string,
  format: PayrollFormat,
): Promise<Download> {
  const run = await getRun(context, 'pay', runId);
  const rows = streamLines(context, runId);
  if (format === 'sage') {
    return createSpreadsheetDownload(
      context,
      buildFileName('sage-pay-run', run),
      'csv',
      {
        columns: listSageColumns(run.payCodes),
        rows,
        hasByteOrderMark: false,
      },
    );
  }
  return createSpreadsheetDownload(
    context,
    buildFileName('pay-run', run),
    format,
    {
      columns: listPayrollColumns(run.payCodes),
      rows,
    },
  );
}

export async function exportChargeRun(
  context: MemberContext,
  runId: string,
  { format, clientId }: ChargeExportQuery,
): Promise<Download> {
  const run = await getRun(context, 'charge', runId);
  let prefix = 'charges';
  if (clientId) {
    const { name } = await getRunAccount(context, runId, clientId);
    prefix = `${name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')}-charges`;
  }
  return createSpreadsheetDownload(
    context,
    buildFileName(prefix, run),
    format,
    {
      columns: CHARGE_COLUMNS,
      rows: streamLines(context, runId, clientId),
    },
  );
}
