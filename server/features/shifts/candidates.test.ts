import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { grantDocument, requireComplianceType } from '@rotaloom/test/documents';
import { createJob, createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createPublishedShift,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember({ displayName: 'Wendy' });
});

async function listCandidates(
  shift: { id: string },
  query = '',
  viewer = agency.admin,
) {
  return (await viewer.get(`/shifts/${shift.id}/candidates?${query}`)).body;
}

async function listCandidateNames(
  shift: { id: string },
  query?: string,
): Promise<string[]> {
  return (await listCandidates(shift, query)).items.map(
    (candidate) => candidate.displayName,
  );
}

/** Inserted directly, because the API would take minutes. They have a location but no job. */
async function insertUnqualifiedWorkers(
  count: number,
  locationId = agency.locationId,
) {
  await server.services.pool.query(
    `with inserted as (
       insert into members (org_id, role, status, display_name, created_at)
       select $1, 'worker', 'active', 'Aaron ' || number % 10, $2 from generate_series(1, $3) as number
       returning id
     )
     insert into member_locations (org_id, member_id, location_id) select $1, id, $4 from inserted`,
    [agency.id, server.clock.getNow(), count, locationId],
  );
}

describe('order', () => {
  test('of 5,000 workers the three eligible ones come first', async () => {
    await insertUnqualifiedWorkers(4997);
    await agency.addMember({ displayName: 'Yusuf' });
    await agency.addMember({ displayName: 'Zofia' });
    expect(
      (await listCandidateNames(await createShift(agency))).slice(0, 4),
    ).toEqual(['Wendy', 'Yusuf', 'Zofia', 'Aaron 0']);
  });

  test('pages of 50 hold everyone once, whatever names repeat', async () => {
    await insertUnqualifiedWorkers(59);
    await insertUnqualifiedWorkers(59, (await createLocation(agency)).id);
    const shift = await createShift(agency);
    const pages = [await listCandidates(shift)];
    while (pages.at(-1).nextCursor)
      pages.push(
        await listCandidates(shift, `cursor=${pages.at(-1).nextCursor}`),
      );
    expect(pages.map((page) => page.items.length)).toEqual([50, 50, 20]);
    expect(
      new Set(pages.flatMap((page) => page.items.map((item) => item.memberId)))
        .size,
    ).toBe(120);
  });

  test('the eligible rank by no warnings, then no overtime, then fewest hours', async () => {
    const startsByName = {
      'Short rest': ['11T20'],
      Overtime: ['13T09', '14T09', '15T09', '16T09', '17T09'],
      'One shift': ['15T09'],
    };
    for (const [displayName, starts] of Object.entries(startsByName)) {
      const member = await agency.addMember({ displayName });
      for (const start of starts)
        await assignMember(
          agency,
          await createShift(agency, { start: `2027-01-${start}:00:00Z` }),
          member,
        );
    }
    expect(
      await listCandidateNames(await createShift(agency), 'eligibleOnly=true'),
    ).toEqual(['Wendy', 'One shift', 'Overtime', 'Short rest']);
  });

  test('a search narrows the list by name', async () => {
    expect(
      await listCandidateNames(await createShift(agency), 'q=wEn'),
    ).toEqual(['Wendy']);
  });
});

describe('reasons and warnings', () => {
  async function getWorkerCandidate(shiftOptions = {}) {
    return (
      await listCandidates(await createShift(agency, shiftOptions), 'q=Wendy')
    ).items[0];
  }

  test('a job qualifies for its descendants', async () => {
    const child = await createJob(agency, { parentId: agency.jobId });
    const grandchild = await createJob(agency, { parentId: child.id });
    expect((await getWorkerCandidate({ jobId: grandchild.id })).eligible).toBe(
      true,
    );
  });

  test('a job does not qualify for its ancestors', async () => {
    const child = await createJob(agency, { parentId: agency.jobId });
    await agency.admin.patch(`/members/${worker.id}`, { jobIds: [child.id] });
    expect((await getWorkerCandidate()).reasons).toEqual(['job']);
  });

  test("an ancestor's compliance type is required", async () => {
    const { id: typeId } = await requireComplianceType(server, agency);
    await grantDocument(server, agency, {
      memberId: worker.id,
      typeId,
      expiresOn: '2027-01-11',
    });
    const child = await createJob(agency, { parentId: agency.jobId });
    expect(await getWorkerCandidate({ jobId: child.id })).toMatchObject({
      reasons: ['compliance'],
      canOverride: true,
      explanations: ['First aid only valid until 11 January 2027'],
    });
  });

  test('an accepted shift at another location overlaps', async () => {
    const { id: locationId } = await createLocation(agency);
    await agency.admin.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, locationId],
    });
    await createAcceptedAssignment(agency, worker, { locationId });
    expect(await getWorkerCandidate()).toMatchObject({
      reasons: ['overlap'],
      explanations: ['Booked 09:00–17:00 at Oak Lodge'],
    });
  });

  test('an overlapping offer is only a warning', async () => {
    await createOfferedAssignment(agency, worker);
    expect(await getWorkerCandidate()).toMatchObject({
      eligible: true,
      warnings: ['overlap'],
      weekHours: 8,
    });
  });

  test('rest is measured against the week before', async () => {
    await createAcceptedAssignment(agency, worker, {
      start: '2027-01-10T15:00:00Z',
    });
    expect(
      (await getWorkerCandidate({ start: '2027-01-11T07:00:00Z' }))
        .explanations,
    ).toEqual(['Only 8 h rest before this shift']);
  });

  test.each([
    [false, ['average']],
    [true, []],
  ])(
    'after a 96-hour first week, optedOut %s gives the warnings %j',
    async (optedOut, warnings) => {
      await agency.admin.patch(`/members/${worker.id}`, { optedOut });
      for (const day of [5, 6, 7, 8])
        await createOfferedAssignment(agency, worker, {
          start: `2027-01-0${day}T09:00:00Z`,
          end: `2027-01-0${day + 1}T09:00:00Z`,
        });
      expect((await getWorkerCandidate()).warnings).toEqual(warnings);
    },
  );
});

describe('visibility', () => {
  test('a worker on the shift gets only the ids and names of the eligible', async () => {
    const { shift } = await createAcceptedAssignment(agency, worker);
    const colleague = await agency.addMember({ displayName: 'Bo' });
    await agency.addMember({ jobIds: [] });
    expect(await listCandidates(shift, '', worker)).toEqual({
      items: [{ memberId: colleague.id, displayName: 'Bo' }],
      nextCursor: null,
      total: 1,
    });
  });

  test('a worker who is not on the shift is forbidden', async () => {
    expect(
      (await listCandidates(await createPublishedShift(agency), '', worker))
        .status,
    ).toBe(403);
  });

  test("a Manager can borrow another location's worker but not see their number", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    await agency.addMember({
      displayName: 'Bo',
      phone: '07700 900123',
      locationIds: [(await createLocation(agency)).id],
    });
    expect(
      (await listCandidates(await createShift(agency), 'q=Bo', manager)).items,
    ).toMatchObject([{ reasons: ['location'], canBorrow: true, phone: null }]);
  });
});
