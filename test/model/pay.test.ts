import { clientEndpoints } from '@rotaloom/core/contract/clients';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import { sumMoney, ZERO_MONEY } from '@rotaloom/core/rules/money';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import { addDays, addMilliseconds, HOUR_MS } from '@rotaloom/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAgency, type Agency, type TestMember } from '../support/agency';
import { createClient, createTimesheet, PAST_WEEK } from '../support/pay';
import { addWorkers } from '../support/swaps';
import { startTestServer } from '../support/testServer';
import { readBody } from './responses';
import { RUN_COUNT, sampleSequences, SEQUENCE_TIMEOUT_MS } from './sequences';

const SEQUENCE_COUNT = 2 * RUN_COUNT;
const STEP_COUNT = 30;
const WORKER_COUNT = 3;
const SHIFTS_PER_WORKER = 4;

const server = await startTestServer();

interface Model {
  agency: Agency;
  admin: TestMember;
  clientId: string;
  timesheets: (Timesheet & { worker: TestMember })[];
}

interface CommandContext extends Model {
  /** The step's timesheet. Its concurrent commands share it, so that they contend. */
  timesheet: Model['timesheets'][number];
  /** A seeded integer from 5 to 12, used as hours or as a rate. */
  amount: number;
}

function getNewEnd({ timesheet, amount }: CommandContext) {
  return addMilliseconds(timesheet.plannedStart, amount * HOUR_MS);
}

const COMMANDS: Record<string, (context: CommandContext) => Promise<unknown>> =
  {
    async recordClockTimes({
      timesheet: { id, worker, plannedStart, plannedEnd },
    }) {
      await readBody(
        worker.post(`/assignments/${id}/clock-in`, { at: plannedStart }),
      );
      await readBody(
        worker.post(`/assignments/${id}/clock-out`, { at: plannedEnd }),
      );
    },

    enterHours(context) {
      const { id, worker } = context.timesheet;
      return readBody(
        worker.patch(`/timesheets/${id}`, { end: getNewEnd(context) }),
      );
    },

    queryHours: ({ timesheet: { id, worker } }) =>
      readBody(
        worker.post(`/timesheets/${id}/query`, { reason: 'Stayed late' }),
      ),

    correctHours: (context) =>
      readBody(
        context.admin.patch(`/timesheets/${context.timesheet.id}`, {
          end: getNewEnd(context),
          reason: 'From the site’s log',
        }),
      ),

    approveHours: ({ admin, timesheet }) =>
      readBody(admin.post(`/timesheets/${timesheet.id}/approve`)),

    approveMatchingHours: ({ admin }) =>
      readBody(
        admin.post('/timesheets/approve-matching', {
          weekStart: PAST_WEEK.from,
        }),
      ),

    approvePlannedHours: ({ admin, timesheet }) =>
      readBody(
        admin.post('/timesheets/approve-planned', {
          timesheetIds: [timesheet.id],
        }),
      ),

    // Only on one date, so that most timesheets last the whole sequence.
    async markNoShow({ admin, timesheet: { id, date } }) {
      if (date !== PAST_WEEK.from) return;
      await readBody(
        admin.post(`/assignments/${id}/cancel`, { reason: 'Did not arrive' }),
      );
    },

    setPayRate: ({ admin, agency, amount }) =>
      admin.call(jobEndpoints.update, {
        params: { id: agency.jobId },
        body: { payRate: `${amount}.35`, payUnit: 'hour' },
      }),

    setChargeRate: ({ admin, agency, clientId, amount }) =>
      admin.call(clientEndpoints.setChargeRate, {
        params: { id: clientId },
        body: { jobId: agency.jobId, rate: `${amount}.85` },
      }),

    repriceWeek: ({ admin }) =>
      readBody(admin.post('/repricing', { ...PAST_WEEK, reason: 'New rates' })),

    createPayRun: ({ admin }) => readBody(admin.post('/pay-runs', PAST_WEEK)),

    createChargeRun: ({ admin }) =>
      readBody(admin.post('/charge-runs', PAST_WEEK)),
  };

/** The commands of one step run concurrently. */
const stepArbitrary = fc.record({
  timesheetIndex: fc.nat(WORKER_COUNT * SHIFTS_PER_WORKER - 1),
  commands: fc.array(
    fc.record({
      runCommand: fc.constantFrom(...Object.values(COMMANDS)),
      amount: fc.integer({ min: 5, max: 12 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

async function createModel(): Promise<Model> {
  const agency = await createAgency(server);
  const client = await createClient(agency);
  const timesheets: Model['timesheets'] = [];
  for (const worker of await addWorkers(agency, WORKER_COUNT)) {
    for (let dayIndex = 0; dayIndex < SHIFTS_PER_WORKER; dayIndex++) {
      const start = `${addDays(PAST_WEEK.from, dayIndex)}T09:00:00.000Z`;
      timesheets.push({
        ...(await createTimesheet(agency, worker, { start })),
        worker,
      });
    }
  }
  return { agency, admin: agency.admin, clientId: client.id, timesheets };
}

/** Leaves out overtime, which a timesheet's own `pay` does not include. */
async function sumSettledAmounts(timesheetId: string, runKind: RunKind) {
  const lines = await server.db
    .selectFrom('runLines')
    .select('amount')
    .where((eb) => eb.and({ timesheetId, runKind }))
    .where('kind', '<>', 'overtime')
    .execute();
  return sumMoney(lines.map((line) => line.amount));
}

async function expectApprovedHoursSettled({ admin, timesheets }: Model) {
  await readBody(admin.post('/pay-runs', PAST_WEEK));
  await readBody(admin.post('/charge-runs', PAST_WEEK));
  const { items } = await admin.call(timesheetEndpoints.list, {
    query: { weekStart: PAST_WEEK.from },
  });
  const approvedItems = items.filter((item) => item.approvedAt !== null);
  expect(approvedItems).not.toEqual([]);

  for (const [index, { id }] of timesheets.entries()) {
    const approved = approvedItems.find((item) => item.id === id);
    expect(
      {
        pay: await sumSettledAmounts(id, 'pay'),
        charge: await sumSettledAmounts(id, 'charge'),
      },
      `timesheet ${index}`,
    ).toEqual({
      pay: approved?.pay ?? ZERO_MONEY,
      charge: approved?.charge ?? ZERO_MONEY,
    });
  }
}

test(
  'after any random sequence of commands, runs have paid and charged exactly the approved hours',
  { timeout: SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS },
  async () => {
    const sequences = sampleSequences(stepArbitrary, {
      stepCount: STEP_COUNT,
      sequenceCount: SEQUENCE_COUNT,
    });
    for (const steps of sequences) {
      const model = await createModel();
      for (const { timesheetIndex, commands } of steps) {
        const timesheet = model.timesheets[timesheetIndex]!;
        await Promise.all(
          commands.map(({ runCommand, amount }) =>
            runCommand({ ...model, timesheet, amount }),
          ),
        );
      }
      await expectApprovedHoursSettled(model);
    }
  },
);
