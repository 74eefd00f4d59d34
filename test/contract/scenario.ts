import { createAgency, type TestMember } from '../support/agency';
import { assignDocument, submitUpload } from '../support/documents';
import {
  createApprovedTimesheet,
  createClient,
  createTimesheet,
  PAST_WEEK,
} from '../support/pay';
import {
  assignMember,
  createAcceptedAssignment,
  createPublishedShift,
  createShift,
  DEFAULT_WEEK_START,
} from '../support/scheduling';
import { claimShift, createAgreedSwap } from '../support/swaps';
import type { TestServer } from '../support/testServer';

const CHARGE_RATE = '47.31';
const OWNER_RATE = '17.83';
const OWNER_DETAILS = {
  displayName: 'Odette Owner',
  phone: '07700 900417',
  payrollId: 'PAYROLL-417',
};
const BAR_REASON = 'Barred after a complaint';

async function createRecord(
  member: TestMember,
  path: string,
  body: object,
): Promise<string> {
  const response = await member.post(path, body);
  if (response.status >= 400)
    throw new Error(`POST ${path} returned ${JSON.stringify(response.body)}`);
  return response.body.id;
}

/** An agency with one record of every kind. `owner` is the worker whom they concern. */
export async function createScenario(server: TestServer) {
  const agency = await createAgency(server);
  const { admin, locationId, jobId } = agency;
  const owner = await agency.addMember(OWNER_DETAILS);
  const swapTarget = await agency.addMember();
  const barredWorker = await agency.addMember();
  const client = await createClient(agency, { rate: CHARGE_RATE });

  // The rate changes afterwards, so OWNER_RATE survives only in the owner's snapshots.
  await admin.patch(`/jobs/${jobId}`, { payRate: OWNER_RATE, payUnit: 'hour' });
  const assignment = await createAcceptedAssignment(agency, owner, {
    headcount: 3,
  });
  await createApprovedTimesheet(agency, owner);
  const timesheet = await createTimesheet(agency, owner, {
    start: '2026-12-30T09:00:00.000Z',
  });
  await admin.patch(`/jobs/${jobId}`, { payRate: '12.00', payUnit: 'hour' });

  const draftShift = await createShift(agency, {
    start: '2027-01-19T09:00:00.000Z',
    headcount: 3,
    open: 'first_come',
  });
  await assignMember(agency, draftShift, owner);
  const openShift = await createPublishedShift(agency, {
    start: '2027-01-14T09:00:00.000Z',
    open: 'manager_picks',
  });
  const document = await assignDocument(agency, owner);

  /** Keyed by the path segment that names the kind. These belong to the location or to its people. */
  const locationScopedIds = {
    locations: locationId,
    members: owner.id,
    rotas: assignment.shift.rotaId,
    shifts: assignment.shiftId,
    assignments: assignment.id,
    swaps: (await createAgreedSwap(owner, assignment, swapTarget)).id,
    claims: (await claimShift(owner, openShift)).id,
    documents: document.id,
    uploads: (await submitUpload(owner, document.id)).id,
    timesheets: timesheet.id,
    templates: await createRecord(admin, '/templates', {
      locationId,
      name: 'Standard week',
    }),
    bars: await createRecord(admin, `/locations/${locationId}/bars`, {
      memberId: barredWorker.id,
      reason: BAR_REASON,
    }),
    'time-off': await createRecord(owner, '/time-off', {
      from: '2027-02-01',
      to: '2027-02-02',
      kind: 'holiday',
    }),
    'auto-fills': await createRecord(admin, '/auto-fills', {
      weekStart: DEFAULT_WEEK_START,
      locationIds: [locationId],
    }),
    notifications: (await owner.get('/notifications')).body.items[0].id,
    sessions: (await owner.get('/me/sessions')).body.items[0].id,
  };
  const ids = {
    ...locationScopedIds,
    organisations: agency.id,
    jobs: jobId,
    clients: client.id,
    'compliance-types': document.typeId,
    uplifts: await createRecord(admin, '/uplifts', {
      name: 'Sunday',
      multiplier: '1.5',
      weekdays: [7],
    }),
    'pay-runs': await createRecord(admin, '/pay-runs', PAST_WEEK),
    'charge-runs': await createRecord(admin, '/charge-runs', PAST_WEEK),
  };
  await server.runJobs();

  return {
    agency,
    owner,
    ids,
    locationScopedIds,
    draftShift,
    valuesHiddenFromColleagues: [
      owner.email,
      OWNER_DETAILS.phone,
      OWNER_DETAILS.payrollId,
      `"${OWNER_RATE}"`,
      `"${CHARGE_RATE}"`,
      BAR_REASON,
      draftShift.id,
      draftShift.rotaId,
      ids.documents,
      ids.uploads,
      ids.timesheets,
      ids['time-off'],
    ],
  };
}

/** One hash per table of the organisation's rows, or of only those that mention one of `ids`. */
export async function fingerprintTables(
  { services }: TestServer,
  orgId: string,
  ids = [orgId],
) {
  const { rows: tables } = await services.pool.query(
    "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'org_id'",
  );
  const selects = tables.map(
    ({ table_name: table }) =>
      `select '${table}' as name, md5(string_agg(t::text, '' order by t::text)) as hash
       from ${table} t where org_id = $1 and t::text ~ $2`,
  );
  const { rows } = await services.pool.query(selects.join(' union all '), [
    orgId,
    ids.join('|'),
  ]);
  return Object.fromEntries(rows.map((row) => [row.name, row.hash]));
}
