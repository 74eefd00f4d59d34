import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import {
  createAgency,
  generateEmail,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { inviteMember } from '@rotaloom/test/people';
import {
  assignMember,
  createAcceptedAssignment,
  createShift,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, test } from 'vitest';

const server = await startTestServer();

function removeMember(agency: Agency, member: { id: string }) {
  return agency.admin.delete(`/members/${member.id}`);
}

describe('removal', () => {
  test('access ends at once', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();

    const response = await removeMember(agency, worker);

    expect(response).toMatchObject({
      status: 200,
      body: { status: 'removed' },
    });
    expect((await worker.get('/assignments')).status).toBe(404);
  });

  test('the person is mailed their cancelled shifts', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    await createAcceptedAssignment(agency, worker);

    await removeMember(agency, worker);
    await server.runJobs();

    expect(server.mail.listMessagesTo(worker.email)).toMatchObject([
      {
        text: expect.stringContaining(
          'cancelled: Carer at Elm House, Tue 12 Jan, 09:00–17:00.',
        ),
      },
    ]);
  });

  test('a cancelled draft is not mailed', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    await assignMember(agency, await createShift(agency), worker);

    await removeMember(agency, worker);
    await server.runJobs();

    expect(server.mail.listMessagesTo(worker.email)).toEqual([]);
  });

  test('a removed person cannot join again without an invitation', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    await removeMember(agency, worker);

    expect(
      (await worker.post(`/me/organisations/${agency.id}/join`)).status,
    ).toBe(404);
  });

  test('a removed person cannot be edited', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    await removeMember(agency, worker);

    const response = await agency.admin.patch(`/members/${worker.id}`, {
      role: 'admin',
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'member_removed' },
    });
  });

  test('a shift that has not started is cancelled', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const assignment = await createAcceptedAssignment(agency, worker);

    await removeMember(agency, worker);

    expect((await getAssignment(agency, assignment))?.status).toBe('cancelled');
  });

  test('a shift that has started is kept', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const assignment = await createAcceptedAssignment(agency, worker);
    await server.setTime(assignment.shift.start);

    await removeMember(agency, worker);

    expect((await getAssignment(agency, assignment))?.status).toBe('accepted');
  });

  test.each(['initiator', 'target'] as const)(
    'a live swap is cancelled when its %s is removed',
    async (party) => {
      const agency = await createAgency(server);
      const parties = {
        initiator: await agency.addMember(),
        target: await agency.addMember(),
      };
      const assignment = await createAcceptedAssignment(
        agency,
        parties.initiator,
      );
      const { id } = await parties.initiator.call(swapEndpoints.create, {
        body: { assignmentId: assignment.id, toMemberId: parties.target.id },
      });

      await removeMember(agency, parties[party]);

      const swap = await server.db
        .selectFrom('swaps')
        .select('status')
        .where('id', '=', id)
        .executeTakeFirst();
      expect(swap).toEqual({ status: 'cancelled' });
    },
  );

  test("the location's Manager is notified of how many shifts need cover", async () => {
    const agency = await createAgency(server);
    const manager = await agency.addMember({ role: 'manager' });
    const worker = await agency.addMember({ displayName: 'Amara' });
    await createAcceptedAssignment(agency, worker);

    await removeMember(agency, worker);

    expect(await listNotificationTexts(manager, 'member_removed')).toEqual([
      'Amara has been removed. Cover is needed for 1 shift.',
    ]);
  });

  test('a second removal notifies nobody', async () => {
    const agency = await createAgency(server);
    const manager = await agency.addMember({ role: 'manager' });
    const worker = await agency.addMember();
    await removeMember(agency, worker);

    await removeMember(agency, worker);

    expect(await listNotificationTexts(manager, 'member_removed')).toHaveLength(
      1,
    );
  });
});

describe.each([
  {
    change: 'removal',
    leave: (admin: TestMember) => admin.delete(`/members/${admin.id}`),
  },
  {
    change: 'demotion',
    leave: (admin: TestMember) =>
      admin.patch(`/members/${admin.id}`, { role: 'worker' }),
  },
  {
    change: 'account deletion',
    leave: (admin: TestMember) => admin.delete('/me'),
  },
])('$change of an Admin', ({ leave }) => {
  test('is rejected for the last active Admin, even with another invited', async () => {
    const agency = await createAgency(server);
    await inviteMember(agency, { role: 'admin' });

    expect(await leave(agency.admin)).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
  });

  test('is rejected for exactly one of five Admins who act at once', async () => {
    const agency = await createAgency(server);
    const otherAdmins = await Promise.all(
      [1, 2, 3, 4].map(() => agency.addMember({ role: 'admin' })),
    );

    const responses = await Promise.all(
      [agency.admin, ...otherAdmins].map(leave),
    );

    expect(responses.filter(({ status }) => status >= 400)).toMatchObject([
      { status: 409, body: { code: 'last_admin' } },
    ]);
  });
});

test('the last Admin cannot move to an address that nobody has signed in with', async () => {
  const { admin } = await createAgency(server);

  const response = await admin.patch(`/members/${admin.id}`, {
    email: generateEmail(),
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
});
