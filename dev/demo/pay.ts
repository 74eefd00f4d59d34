import { getRequired, groupByKey, indexById } from '@rotaloom/core/collections';
import { clientEndpoints } from '@rotaloom/core/contract/clients';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import {
  chargeRunEndpoints,
  payRunEndpoints,
} from '@rotaloom/core/contract/payRuns';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import { upliftEndpoints } from '@rotaloom/core/contract/uplifts';
import { multiplyMoney } from '@rotaloom/core/rules/money';
import {
  addDays,
  addMilliseconds,
  getWeekStart,
  MINUTE_MS,
  resolveLocalTime,
  type Instant,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { DEMO_TIME_ZONE, type DemoAgency } from './context';

const CLIENTS = [
  {
    name: 'Elmwood Care Homes',
    accountCode: 'ELM001',
    locations: ['Elm House', 'Riverside Court'],
    rateFactor: '1',
  },
  {
    name: 'St Anne’s Trust',
    accountCode: 'STA002',
    locations: ['St Anne’s Hospice'],
    rateFactor: '0.95',
  },
  {
    name: 'Northgate Health',
    accountCode: 'NOR003',
    locations: ['Northgate Hospital'],
    rateFactor: '1.1',
  },
];

const CHARGE_RATES = [
  { job: 'Care', rate: '19.00', unit: 'hour' },
  { job: 'Senior Carer', rate: '21.00', unit: 'hour' },
  { job: 'Sleep-in Carer', rate: '100.00', unit: 'shift' },
  { job: 'Nursing', rate: '34.00', unit: 'hour' },
  { job: 'Nurse in Charge', rate: '40.00', unit: 'hour' },
  { job: 'Facilities', rate: '18.00', unit: 'hour' },
] as const;

/** Every nth timesheet is of the named kind. The others are clocked on time. */
const UNCLOCKED_INTERVAL = 19;
const OVERRUN_INTERVAL = 23;
const OVERRUN_MINUTES = 35;

async function createClients({
  admin: { client },
  locationIdsByName,
  jobIdsByName,
}: DemoAgency): Promise<void> {
  for (const { locations, rateFactor, ...body } of CLIENTS) {
    const { id } = await client.call(clientEndpoints.create, { body });
    for (const name of locations)
      await client.call(locationEndpoints.update, {
        params: { id: getRequired(locationIdsByName, name) },
        body: { clientId: id },
      });
    for (const { job, rate, unit } of CHARGE_RATES) {
      await client.call(clientEndpoints.setChargeRate, {
        params: { id },
        body: {
          jobId: getRequired(jobIdsByName, job),
          rate: multiplyMoney(rate, rateFactor),
          unit,
        },
      });
    }
  }
}

export async function seedRates(agency: DemoAgency): Promise<void> {
  const { client } = agency.admin;
  const year = Number(agency.today.slice(0, 4));
  const holidays = [year - 1, year].flatMap((holidayYear) => [
    `${holidayYear}-12-25`,
    `${holidayYear}-12-26`,
    `${holidayYear + 1}-01-01`,
  ]);
  const uplifts = [
    {
      name: 'Nights',
      multiplier: '1.2',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      start: '22:00',
      end: '06:00',
    },
    { name: 'Weekends', multiplier: '1.25', weekdays: [6, 7] },
    { name: 'Christmas and New Year', multiplier: '2', dates: holidays },
  ];
  for (const uplift of uplifts)
    await client.call(upliftEndpoints.create, {
      body: { ...uplift, chargeable: true },
    });
  await client.call(organisationEndpoints.update, {
    body: { holidayPayPercent: '12.07' },
  });
  await createClients(agency);
}

async function listTimesheets(
  { admin }: DemoAgency,
  weekStart: PlainDate,
): Promise<Timesheet[]> {
  const timesheets: Timesheet[] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.client.call(timesheetEndpoints.list, {
      query: { weekStart, cursor },
    });
    timesheets.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  // The server breaks ties by random id, which would make the demo differ between runs.
  return timesheets.sort(
    (first, second) =>
      first.plannedStart.localeCompare(second.plannedStart) ||
      first.displayName.localeCompare(second.displayName),
  );
}

function addMinutes(instant: Instant, minutes: number): Instant {
  return addMilliseconds(instant, minutes * MINUTE_MS);
}

/** Events that arrive at the same instant are sent together, oldest first. */
async function sendClockEvents(
  agency: DemoAgency,
  timesheets: readonly Timesheet[],
): Promise<void> {
  const workersById = indexById(agency.workers);
  const events = timesheets.flatMap(({ id, memberId, start, end }, index) => {
    if (index % UNCLOCKED_INTERVAL === 2) return [];
    const overrunMinutes = index % OVERRUN_INTERVAL === 1 ? OVERRUN_MINUTES : 0;
    return [
      {
        id,
        memberId,
        endpoint: timesheetEndpoints.clockIn,
        arrival: start,
        leadMinutes: index % 4,
      },
      {
        id,
        memberId,
        endpoint: timesheetEndpoints.clockOut,
        arrival: addMinutes(end, overrunMinutes + 2),
        leadMinutes: index % 3,
      },
    ];
  });
  const pastEvents = events
    .filter(({ arrival }) => arrival <= agency.now)
    .sort((first, second) => first.arrival.localeCompare(second.arrival));

  for (const [arrival, batch] of groupByKey(
    pastEvents,
    (event) => event.arrival,
  )) {
    await agency.setTime(arrival);
    await Promise.all(
      batch.map(({ id, memberId, endpoint, leadMinutes }) =>
        getRequired(workersById, memberId).client.call(endpoint, {
          params: { id },
          body: { at: addMinutes(arrival, -leadMinutes) },
        }),
      ),
    );
  }
}

/** Approves a week on the following Monday morning, as far as that is in the past. */
async function approveWeek(
  agency: DemoAgency,
  weekStart: PlainDate,
): Promise<void> {
  const { client } = agency.admin;
  const mondayMorning = resolveLocalTime(
    addDays(weekStart, 7),
    '10:00',
    DEMO_TIME_ZONE,
  );
  await agency.setTime(mondayMorning < agency.now ? mondayMorning : agency.now);
  const byStatus = groupByKey(
    await listTimesheets(agency, weekStart),
    ({ status }) => status,
  );
  const timesheetIds = byStatus.get('planned')?.map(({ id }) => id) ?? [];
  await client.call(timesheetEndpoints.approveMatching, {
    body: { weekStart },
  });
  await client.call(timesheetEndpoints.approvePlanned, {
    body: { timesheetIds },
  });
  for (const { id } of byStatus.get('differing') ?? [])
    await client.call(timesheetEndpoints.approve, { params: { id } });
}

async function raiseQuery(
  agency: DemoAgency,
  timesheets: readonly Timesheet[],
): Promise<void> {
  const timesheet = timesheets.findLast(
    ({ end, locationId }) =>
      addMinutes(end, 2 * OVERRUN_MINUTES) < agency.now &&
      agency.manager.locationIds.includes(locationId),
  );
  if (!timesheet) return;
  await agency.setTime(agency.now);
  await getRequired(indexById(agency.workers), timesheet.memberId).client.call(
    timesheetEndpoints.raiseQuery,
    {
      params: { id: timesheet.id },
      body: { reason: 'I was called back for 20 minutes after I clocked out.' },
    },
  );
}

/** The week before last is paid and charged, last week is approved, and this week awaits approval. */
export async function seedTimesheets(agency: DemoAgency): Promise<void> {
  const thisWeekStart = getWeekStart(agency.today);
  const lastWeekStart = addDays(thisWeekStart, -7);
  const paidWeek = {
    from: addDays(thisWeekStart, -14),
    to: addDays(thisWeekStart, -8),
  };
  await approveWeek(agency, paidWeek.from);
  await agency.admin.client.call(payRunEndpoints.create, { body: paidWeek });
  await agency.admin.client.call(chargeRunEndpoints.create, { body: paidWeek });

  await agency.setTime(agency.now);
  const timesheets = [
    ...(await listTimesheets(agency, lastWeekStart)),
    ...(await listTimesheets(agency, thisWeekStart)),
  ];
  await sendClockEvents(agency, timesheets);
  await approveWeek(agency, lastWeekStart);
  await raiseQuery(agency, timesheets);
}
