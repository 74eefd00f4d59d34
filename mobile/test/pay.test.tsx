import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { earningsEndpoints } from '@rotaloom/core/contract/earnings';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import {
  chargeRunEndpoints,
  payCodeEndpoints,
  payRunEndpoints,
  type Run,
} from '@rotaloom/core/contract/payRuns';
import { repricingEndpoints } from '@rotaloom/core/contract/repricing';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import { upliftEndpoints } from '@rotaloom/core/contract/uplifts';
import { HOUR_MS, toInstant } from '@rotaloom/core/rules/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PayCodesScreen } from '@/app/forms/pay-codes';
import { RepriceScreen } from '@/app/forms/reprice';
import { ClientScreen, ClientsScreen } from '@/app/pages/clients';
import { MyPayScreen } from '@/app/pages/my-pay';
import {
  ChargeRunScreen,
  ChargeRunsScreen,
  PayRunScreen,
  PayRunsScreen,
} from '@/app/pages/runs';
import { TimesheetScreen } from '@/app/pages/timesheet';
import { TimesheetsScreen } from '@/app/pages/timesheets';
import { UpliftsScreen } from '@/app/pages/uplifts';
import { HomeClock } from '@/components/timesheets/HomeClock';
import { AccountLinesSheet } from '@/components/payRuns/AccountLinesSheet';
import { NewRunSheet } from '@/components/payRuns/NewRunSheet';
import { PlannedTimesSheet } from '@/components/timesheets/PlannedTimesSheet';
import { ApproveButton } from '@/components/timesheets/TimesheetActions';
import { createPage, FakeApiClient } from './fakeApiClient';
import { pressButton, renderScreen } from './renderScreen';
import { buildShift } from './shiftFixtures';

const START = '2027-01-12T09:00:00.000Z';
const END = '2027-01-12T17:00:00.000Z';

const TIMESHEET: Timesheet = {
  id: 'timesheet-1',
  assignmentId: 'timesheet-1',
  shiftId: 'shift-1',
  memberId: 'member-1',
  displayName: 'Ann Ash',
  jobName: 'Carer',
  locationId: 'location-1',
  locationName: 'Elm House',
  timeZone: 'Europe/London',
  date: '2027-01-12',
  weekStart: '2027-01-11',
  status: 'planned',
  source: 'planned',
  plannedStart: START,
  plannedEnd: END,
  plannedBreakMinutes: 0,
  start: START,
  end: END,
  breakMinutes: 0,
  clockedInAt: null,
  clockedOutAt: null,
  clockDelayed: false,
  clockAhead: false,
  queryText: null,
  managerNote: null,
  approvedAt: null,
  payRunId: null,
  adjustmentDue: false,
  paidMinutes: 480,
  pay: '96.00',
  lines: [
    {
      kind: 'basic',
      description: 'Basic hours',
      rate: '12.00',
      multiplier: '1',
      minutes: 480,
      amount: '96.00',
    },
  ],
};

const RUN: Run = {
  id: 'run-1',
  orgId: 'org-1',
  number: 1,
  from: '2027-01-11',
  to: '2027-01-17',
  createdAt: END,
  total: '107.59',
  overtime: '0.00',
  holidayPay: '11.59',
  adjustments: '0.00',
  paidMinutes: 480,
  accountCount: 1,
};

const CLIENT: Client = {
  id: 'client-1',
  orgId: 'org-1',
  name: 'Elm Care Group',
  accountCode: 'ELM1',
  locations: [{ id: 'location-1', name: 'Elm House' }],
  chargeRates: [],
};

/** A shift that began an hour ago and ends in an hour. */
async function renderClock({ isClockedIn = false } = {}) {
  const plannedStart = toInstant(Date.now() - HOUR_MS);
  const plannedEnd = toInstant(Date.now() + HOUR_MS);
  const clockedInAt = isClockedIn ? plannedStart : null;
  const api = new FakeApiClient().stubResponse(
    timesheetEndpoints.listCurrent,
    createPage([{ ...TIMESHEET, plannedStart, plannedEnd, clockedInAt }]),
  );
  await renderScreen(<HomeClock />, { api, role: 'worker' });
  await screen.findByText(/^Elm House/);
  return api;
}

test('a clock-in made offline shows at once, as waiting to send', async () => {
  const api = await renderClock();
  api.isOffline = true;
  await pressButton('Clock in');
  expect(await screen.findByText(/waiting to send/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('clocking out early asks first', async () => {
  const api = await renderClock({ isClockedIn: true });
  await pressButton('Clock out');
  expect(screen.getByText('Clock out early?')).toBeOnTheScreen();
  expect(api.listRequests(timesheetEndpoints.clockOut)).toEqual([]);
});

test.each([
  { status: 'in_progress', warningCount: 0 },
  { status: 'differing', warningCount: 1 },
] as const)(
  'a $status timesheet without a clock-out has $warningCount warnings',
  async ({ status, warningCount }) => {
    const api = new FakeApiClient().stubResponse(timesheetEndpoints.get, {
      ...TIMESHEET,
      status,
      source: 'clocked',
      clockedInAt: START,
    });
    await renderScreen(<TimesheetScreen />, {
      api,
      params: { timesheetId: TIMESHEET.id },
    });
    await screen.findByText('Ann Ash');
    expect(screen.queryAllByText(/^There is no clock-out/)).toHaveLength(
      warningCount,
    );
  },
);

test.each([
  { adjustmentDue: false, expected: 'Sent to payroll' },
  { adjustmentDue: true, expected: 'Adjustment due' },
])(
  'a paid timesheet shows $expected when adjustmentDue is $adjustmentDue',
  async ({ adjustmentDue, expected }) => {
    const api = new FakeApiClient().stubResponse(timesheetEndpoints.get, {
      ...TIMESHEET,
      payRunId: RUN.id,
      adjustmentDue,
    });
    await renderScreen(<TimesheetScreen />, {
      api,
      params: { timesheetId: TIMESHEET.id },
    });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a worker enters a break on their timesheet', async () => {
  const api = new FakeApiClient()
    .stubResponse(timesheetEndpoints.get, TIMESHEET)
    .stubResponse(timesheetEndpoints.update, TIMESHEET);
  await renderScreen(<TimesheetScreen />, {
    api,
    role: 'worker',
    params: { timesheetId: TIMESHEET.id },
  });
  await pressButton('Enter hours');
  fireEvent.changeText(screen.getByLabelText('Unpaid break'), '30');
  await pressButton('Save hours');
  expect(api.listRequests(timesheetEndpoints.update)).toMatchObject([
    { body: { start: START, end: END, breakMinutes: 30 } },
  ]);
});

test('approving planned times leaves out an unticked person', async () => {
  const other = { ...TIMESHEET, id: 'timesheet-2', displayName: 'Bo Birch' };
  const api = new FakeApiClient()
    .stubResponse(timesheetEndpoints.list, createPage([TIMESHEET, other]))
    .stubResponse(timesheetEndpoints.getTotals, {
      plannedMinutes: 960,
      paidMinutes: 960,
      statuses: [{ status: 'planned', count: 2 }],
    })
    .stubResponse(timesheetEndpoints.approvePlanned, {
      approvedCount: 1,
      skipped: [],
    });
  await renderScreen(<TimesheetsScreen />, { api });
  await pressButton('Review 2 unclocked');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Bo Birch/ }));
  await pressButton('Approve 1 timesheet');
  expect(api.listRequests(timesheetEndpoints.approvePlanned)).toMatchObject([
    { body: { timesheetIds: [TIMESHEET.id] } },
  ]);
});

test('planned times that failed to load offer no approval', async () => {
  const api = new FakeApiClient().stubError(timesheetEndpoints.list, {
    status: 500,
  });
  await renderScreen(
    <PlannedTimesSheet
      scope={{ weekStart: TIMESHEET.weekStart }}
      onApproved={jest.fn()}
      onClose={jest.fn()}
    />,
    { api },
  );
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
});

test("approving queried hours quotes the worker's query", async () => {
  const queryText = 'I stayed until six';
  await renderScreen(<ApproveButton timesheet={{ ...TIMESHEET, queryText }} />);
  await pressButton('Approve hours for Ann Ash');
  expect(screen.getByText(queryText)).toBeOnTheScreen();
});

test('Clear filters lists every timesheet again', async () => {
  const api = new FakeApiClient()
    .stubResponse(timesheetEndpoints.list, createPage([TIMESHEET]))
    .stubResponse(timesheetEndpoints.getTotals, {
      plannedMinutes: 480,
      paidMinutes: 480,
      statuses: [{ status: 'queried', count: 1 }],
    });
  await renderScreen(<TimesheetsScreen />, { api });
  await screen.findByText('Ann Ash');
  api.stubResponse(timesheetEndpoints.list, createPage([]));
  await pressButton(/^Queried/);
  await pressButton('Clear filters');
  expect(await screen.findByText('Ann Ash')).toBeOnTheScreen();
});

test('Timesheets lists who never responded to an offer that has expired', async () => {
  const api = new FakeApiClient().stubResponse(
    coverEndpoints.listExpiredOffers,
    createPage([{ ...buildShift(-1), displayNames: ['Bo Birch'] }]),
  );
  await renderScreen(<TimesheetsScreen />, { api });
  await pressButton('Check who worked');
  expect(screen.getByText('Bo Birch')).toBeOnTheScreen();
});

test("Timesheets leads to last week's unapproved hours", async () => {
  const api = new FakeApiClient().stubResponse(timesheetEndpoints.getTotals, {
    plannedMinutes: 480,
    paidMinutes: 480,
    statuses: [{ status: 'planned', count: 1 }],
  });
  const { onNavigate } = await renderScreen(<TimesheetsScreen />, { api });
  await pressButton(/Last week’s hours/);
  expect(onNavigate).toHaveBeenCalledWith('Timesheets', {
    weekStart: '2026-12-28',
  });
});

test('an approved week leads to a pay run for that week', async () => {
  const api = new FakeApiClient().stubResponse(timesheetEndpoints.getTotals, {
    plannedMinutes: 480,
    paidMinutes: 480,
    statuses: [{ status: 'approved', count: 1 }],
  });
  await renderScreen(<TimesheetsScreen />, {
    api,
    params: { weekStart: '2026-11-02' },
  });
  await pressButton('Make a pay run');
  await waitFor(() =>
    expect(api.listRequests(payRunEndpoints.preview)).toMatchObject([
      { query: { from: '2026-11-02', to: '2026-11-08' } },
    ]),
  );
});

test('My pay shows how each line is calculated', async () => {
  const entry = {
    ...TIMESHEET,
    timesheetId: TIMESHEET.id,
    status: 'paid' as const,
    total: '96.00',
  };
  const api = new FakeApiClient().stubResponse(earningsEndpoints.get, {
    weeks: [
      {
        weekStart: '2027-01-11',
        paidMinutes: 480,
        gross: '107.59',
        holidayPay: '11.59',
        entries: [entry],
      },
    ],
  });
  await renderScreen(<MyPayScreen />, { api, role: 'worker' });
  expect(await screen.findByText('8 h at £12.00')).toBeOnTheScreen();
});

const RUN_PREVIEW = {
  ...RUN,
  backlog: { count: 0, from: null },
  unapprovedCount: 0,
  unratedCount: 0,
  missingReferenceCount: 0,
  missingReferenceNames: [],
  expiredOfferShiftCount: 0,
};

test.each([
  [
    'unapproved timesheets',
    { unapprovedCount: 3 },
    /^3 timesheets are not approved/,
  ],
  [
    'expired offers',
    { expiredOfferShiftCount: 1 },
    /^1 shift ended with no answer/,
  ],
  [
    'missing payroll ids by name',
    { missingReferenceCount: 2, missingReferenceNames: ['Ann', 'Bo'] },
    /^The payroll ID is missing for Ann and Bo\./,
  ],
  [
    'more missing payroll ids than it names',
    { missingReferenceCount: 5, missingReferenceNames: ['Ann', 'Bo'] },
    /^The payroll ID is missing for Ann, Bo and 3 more\./,
  ],
])('a new pay run warns of %s', async (_, overrides, expectedText) => {
  const api = new FakeApiClient()
    .stubResponse(payRunEndpoints.list, createPage([RUN]))
    .stubResponse(payRunEndpoints.preview, { ...RUN_PREVIEW, ...overrides });
  await renderScreen(<PayRunsScreen />, { api });
  await pressButton('New pay run');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a new pay run reaches back to approved hours that no run has', async () => {
  const api = new FakeApiClient()
    .stubResponse(payRunEndpoints.list, createPage([RUN]))
    .stubResponse(payRunEndpoints.create, RUN)
    .stubResponse(payRunEndpoints.preview, {
      ...RUN_PREVIEW,
      backlog: { count: 2, from: '2020-03-04' },
    });
  await renderScreen(<PayRunsScreen />, { api });
  await pressButton('New pay run');
  await screen.findByText('Include 2 earlier timesheets');
  await screen.findByRole('button', { name: 'Lock hours', disabled: false });
  await pressButton('Lock hours');
  await waitFor(() =>
    expect(api.listRequests(payRunEndpoints.create)).toMatchObject([
      { body: { from: '2020-03-04' } },
    ]),
  );
});

test("shifts with no charge rate lead to repricing the run's period", async () => {
  const api = new FakeApiClient().stubResponse(chargeRunEndpoints.preview, {
    ...RUN_PREVIEW,
    unratedCount: 2,
  });
  const { onNavigate } = await renderScreen(
    <NewRunSheet kind="charge" onCreated={jest.fn()} onClose={jest.fn()} />,
    { api },
  );
  await pressButton('Reprice shifts');
  expect(onNavigate).toHaveBeenCalledWith('Reprice', {
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('a new run says at once why its period is invalid', async () => {
  await renderScreen(
    <NewRunSheet
      kind="pay"
      initialPeriod={{ from: '2027-01-04', to: '2027-01-01' }}
      onCreated={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  expect(
    await screen.findByText('The last day cannot be before the first'),
  ).toBeOnTheScreen();
});

test('Lock hours is disabled when there is nothing to pay', async () => {
  const api = new FakeApiClient()
    .stubResponse(payRunEndpoints.list, createPage([RUN]))
    .stubResponse(payRunEndpoints.preview, { ...RUN_PREVIEW, accountCount: 0 });
  await renderScreen(<PayRunsScreen />, { api });
  await pressButton('New pay run');
  await screen.findByText(/no approved hours left/);
  expect(screen.getByRole('button', { name: 'Lock hours' })).toBeDisabled();
});

test('a pay run downloads its Sage file', async () => {
  const api = new FakeApiClient().stubResponse(payRunEndpoints.get, RUN);
  await renderScreen(<PayRunScreen />, { api, params: { runId: RUN.id } });
  await pressButton('Download for payroll');
  await pressButton(/^Sage/);
  await waitFor(() =>
    expect(api.listRequests(payRunEndpoints.export)).toMatchObject([
      { query: { format: 'sage' } },
    ]),
  );
});

test('a large pay run searches its workers on the server', async () => {
  const api = new FakeApiClient()
    .stubResponse(payRunEndpoints.get, { ...RUN, accountCount: 500 })
    .stubResponse(payRunEndpoints.listAccounts, createPage([]));
  await renderScreen(<PayRunScreen />, { api, params: { runId: RUN.id } });
  fireEvent.changeText(await screen.findByLabelText('Search workers'), 'Ash');
  await waitFor(() =>
    expect(api.listRequests(payRunEndpoints.listAccounts).at(-1)).toMatchObject(
      { query: { q: 'Ash' } },
    ),
  );
});

test('with no charge runs the list explains what one does', async () => {
  const api = new FakeApiClient().stubResponse(
    chargeRunEndpoints.list,
    createPage([]),
  );
  await renderScreen(<ChargeRunsScreen />, { api });
  expect(await screen.findByText('No charges yet')).toBeOnTheScreen();
});

const CLIENT_ACCOUNT = {
  id: CLIENT.id,
  name: CLIENT.name,
  reference: null,
  paidMinutes: 480,
  total: '160.00',
};

test("a client's charge lines name the worker", async () => {
  const line = {
    ...TIMESHEET.lines[0],
    sequence: 1,
    adjustment: false,
    date: TIMESHEET.date,
    locationName: 'Elm House',
    memberName: 'Ann Ash',
  };
  const api = new FakeApiClient().stubResponse(
    chargeRunEndpoints.listLines,
    createPage([line]),
  );
  await renderScreen(
    <AccountLinesSheet
      kind="charge"
      runId={RUN.id}
      account={CLIENT_ACCOUNT}
      onClose={jest.fn()}
    />,
    { api },
  );
  expect(await screen.findByText(/^Ann Ash · /)).toBeOnTheScreen();
});

test("a charge run downloads one client's file", async () => {
  const api = new FakeApiClient()
    .stubResponse(chargeRunEndpoints.get, RUN)
    .stubResponse(
      chargeRunEndpoints.listAccounts,
      createPage([CLIENT_ACCOUNT]),
    );
  await renderScreen(<ChargeRunScreen />, { api, params: { runId: RUN.id } });
  await pressButton('Download for Elm Care Group');
  await pressButton(/^Excel/);
  await waitFor(() =>
    expect(api.listRequests(chargeRunEndpoints.export)).toMatchObject([
      { query: { format: 'xlsx', clientId: CLIENT.id } },
    ]),
  );
});

test('an uplift without a day shows the error beside the days', async () => {
  const api = new FakeApiClient().stubResponse(
    upliftEndpoints.list,
    createPage([]),
  );
  await renderScreen(<UpliftsScreen />, { api });
  await screen.findByText('No uplifts yet');
  fireEvent.press(screen.getByText('Add uplift'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Nights');
  fireEvent.changeText(screen.getByLabelText('Multiplier'), '1.25');
  await pressButton('Save');
  expect(
    await screen.findByText('Choose at least one day or date'),
  ).toBeOnTheScreen();
});

test('a client in the list opens its page on a phone', async () => {
  const api = new FakeApiClient().stubResponse(
    clientEndpoints.list,
    createPage([CLIENT]),
  );
  const { onNavigate } = await renderScreen(<ClientsScreen />, { api });
  await pressButton(/Elm Care Group/);
  expect(onNavigate).toHaveBeenCalledWith('Client', { clientId: CLIENT.id });
});

test("a client's card counts its locations when they are many", async () => {
  const locations = ['Ash', 'Birch', 'Elm', 'Oak'].map((name) => ({
    id: name,
    name,
  }));
  const api = new FakeApiClient().stubResponse(
    clientEndpoints.list,
    createPage([{ ...CLIENT, locations }]),
  );
  await renderScreen(<ClientsScreen />, { api });
  expect(await screen.findByText('4 locations')).toBeOnTheScreen();
});

test('a client with no job to charge for leads to Job structure', async () => {
  const api = new FakeApiClient()
    .stubResponse(clientEndpoints.get, CLIENT)
    .stubResponse(jobEndpoints.getTree, { jobs: [] });
  const { onNavigate } = await renderScreen(<ClientScreen />, {
    api,
    params: { clientId: CLIENT.id },
  });
  await pressButton(/No jobs yet/);
  expect(onNavigate).toHaveBeenCalledWith('Jobs', undefined);
});

test("a client's page lists its locations", async () => {
  const api = new FakeApiClient()
    .stubResponse(clientEndpoints.get, CLIENT)
    .stubResponse(jobEndpoints.getTree, { jobs: [] });
  await renderScreen(<ClientScreen />, {
    api,
    params: { clientId: CLIENT.id },
  });
  expect(await screen.findByText('Elm House')).toBeOnTheScreen();
});

test('repricing starts with the period in its link', async () => {
  const period = { from: '2026-11-02', to: '2026-11-08' };
  const { api } = await renderScreen(<RepriceScreen />, { params: period });
  await screen.findByRole('button', { name: 'Retry' });
  expect(api.listRequests(repricingEndpoints.preview)).toMatchObject([
    { query: period },
  ]);
});

test('the repricing preview warns of pay under the minimum wage', async () => {
  const api = new FakeApiClient().stubResponse(repricingEndpoints.preview, {
    assignmentCount: 1,
    workerCount: 1,
    belowMinimumWageCount: 1,
    payBefore: '96.00',
    payAfter: '9.60',
    chargeBefore: '0.00',
    chargeAfter: '0.00',
    sample: [],
  });
  await renderScreen(<RepriceScreen />, { api });
  expect(
    await screen.findByText('1 shift would pay less than your minimum wage.'),
  ).toBeOnTheScreen();
});

test('only a changed pay code is saved', async () => {
  const payCodes = {
    basic: '1',
    uplift: '2',
    shift: '3',
    overtime: '4',
    holiday: '5',
  };
  const api = new FakeApiClient()
    .stubResponse(payCodeEndpoints.get, payCodes)
    .stubResponse(payCodeEndpoints.update, payCodes);
  await renderScreen(<PayCodesScreen />, { api });
  fireEvent.changeText(await screen.findByLabelText('Overtime'), 'OT');
  await pressButton('Save');
  const [{ body }] = api.listRequests(payCodeEndpoints.update);
  expect(body).toEqual({ overtime: 'OT' });
});
