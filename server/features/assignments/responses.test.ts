import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { createLocation } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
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

describe('accepting', () => {
  const postAccept = ({ id }: { id: string }, body?: object) =>
    worker.post(`/assignments/${id}/accept`, body);

  test('it snapshots the rate that the worker saw', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    const seen = {
      start: '2027-01-12T09:00Z',
      end: offer.shift.end,
      rate: '12',
    };
    expect((await postAccept(offer, { seen })).body).toMatchObject({
      status: 'accepted',
      rateSnapshot: '12.00',
      unitSnapshot: 'hour',
    });
  });

  test('it is rejected with the new terms if they changed', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '11.50' });
    const { start, end } = offer.shift;
    expect(
      (await postAccept(offer, { seen: { start, end, rate: '12.00' } })).body,
    ).toMatchObject({
      code: 'terms_changed',
      terms: { start, end, rate: '11.50' },
    });
  });

  test.each(['start', 'end'])(
    'it is rejected if the worker saw another %s',
    async (field) => {
      const offer = await createOfferedAssignment(agency, worker);
      const { start, end } = offer.shift;
      const seen = { start, end, rate: '12.00', [field]: '2027-01-12T12:00Z' };
      expect((await postAccept(offer, { seen })).body).toMatchObject({
        code: 'terms_changed',
        terms: { start, end },
      });
    },
  );

  test('of two overlapping offers only one is accepted, even at the same moment', async () => {
    const offers = [
      await createOfferedAssignment(agency, worker),
      await createOfferedAssignment(agency, worker),
    ];
    const responses = await Promise.all(
      offers.map((offer) => postAccept(offer)),
    );
    expect(
      responses.map(({ body }) => body.code ?? body.status).sort(),
    ).toEqual(['accepted', 'not_eligible']);
  });

  test('a withdrawn offer gives offer_withdrawn while there is a vacancy', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await agency.admin.post(`/assignments/${offer.id}/cancel`);
    expect((await postAccept(offer)).body.code).toBe('offer_withdrawn');
  });

  test('a withdrawn offer gives shift_full once someone else has the shift', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await agency.admin.post(`/assignments/${offer.id}/cancel`);
    await assignMember(agency, offer.shift, await agency.addMember());
    expect((await postAccept(offer)).body.code).toBe('shift_full');
  });

  test('a shift that has started can be accepted', async () => {
    const offer = await createOfferedAssignment(agency, worker, {
      start: '2027-01-04T08:00:00Z',
    });
    expect((await postAccept(offer)).status).toBe(200);
  });

  test('a shift that has ended cannot be accepted', async () => {
    const offer = await createOfferedAssignment(agency, worker);
    await server.setTime(offer.shift.end);
    expect((await postAccept(offer, { reason: 'I was there' })).body.code).toBe(
      'shift_ended',
    );
  });

  test('a draft is not found', async () => {
    expect(
      (
        await postAccept(
          await assignMember(agency, await createShift(agency), worker),
        )
      ).status,
    ).toBe(404);
  });

  test("a colleague's offer is forbidden", async () => {
    expect(
      (
        await postAccept(
          await createOfferedAssignment(agency, await agency.addMember()),
        )
      ).status,
    ).toBe(403);
  });
});

describe('declining', () => {
  const postDecline = ({ id }: { id: string }, reason?: string) =>
    worker.post(`/assignments/${id}/decline`, { reason });

  test('an offer needs no reason, and alerts the Admins if the location has no Manager', async () => {
    await postDecline(await createOfferedAssignment(agency, worker));
    expect(await listNotificationTexts(agency.admin, 'shift_declined')).toEqual(
      ['Wendy declined Carer at Elm House, Tue 12 Jan, 09:00–17:00.'],
    );
  });

  test('an accepted shift needs a reason', async () => {
    expect(
      (await postDecline(await createAcceptedAssignment(agency, worker), ' '))
        .body.errors,
    ).toHaveProperty('reason');
  });

  test("a drop-out alerts the location's Managers and not the Admins", async () => {
    const manager = await agency.addMember({ role: 'manager' });
    await postDecline(await createAcceptedAssignment(agency, worker), 'Unwell');
    expect(await listNotificationTexts(manager, 'shift_declined')).toEqual([
      'Wendy can no longer work Carer at Elm House, Tue 12 Jan, 09:00–17:00. Reason: Unwell',
    ]);
    expect(await listNotificationTexts(agency.admin, 'shift_declined')).toEqual(
      [],
    );
  });

  test('an accepted shift that has started cannot be declined', async () => {
    const assignment = await createAcceptedAssignment(agency, worker);
    await server.setTime(assignment.shift.start);
    expect((await postDecline(assignment, 'Unwell')).body.code).toBe(
      'shift_started',
    );
  });
});

describe('listing', () => {
  async function listDates(when: string): Promise<string[]> {
    return (await worker.get(`/assignments?when=${when}`)).body.items.map(
      (item) => item.shift.date,
    );
  }

  test('a shift is upcoming until it ends, and each list starts nearest to now', async () => {
    for (const day of ['01', '05', '04', '02'])
      await createOfferedAssignment(agency, worker, {
        start: `2027-01-${day}T08:00:00Z`,
      });
    expect(await listDates('upcoming')).toEqual(['2027-01-04', '2027-01-05']);
    expect(await listDates('past')).toEqual(['2027-01-02', '2027-01-01']);
  });

  test('an accepted shift shows its snapshot and an offer the current rate', async () => {
    await createAcceptedAssignment(agency, worker);
    await createOfferedAssignment(agency, worker, {
      start: '2027-01-13T09:00:00Z',
    });
    await agency.admin.patch(`/jobs/${agency.jobId}`, { payRate: '13.00' });
    expect((await worker.get('/assignments')).body.items).toMatchObject([
      { rate: '12.00', pay: '96.00' },
      { rate: '13.00', pay: '104.00' },
    ]);
  });

  test("a worker cannot list a colleague's", async () => {
    expect(
      (
        await worker.get(
          `/assignments?memberId=${(await agency.addMember()).id}`,
        )
      ).status,
    ).toBe(403);
  });

  test("a Manager sees a person's shifts at their own locations only", async () => {
    const { id: locationId } = await createLocation(agency);
    const manager = await agency.addMember({
      role: 'manager',
      locationIds: [locationId],
    });
    await agency.admin.patch(`/members/${worker.id}`, {
      locationIds: [agency.locationId, locationId],
    });
    await createOfferedAssignment(agency, worker);
    await createOfferedAssignment(agency, worker, { locationId });
    expect(
      (await manager.get(`/assignments?memberId=${worker.id}`)).body.items,
    ).toMatchObject([{ shift: { locationName: 'Oak Lodge' } }]);
  });
});
