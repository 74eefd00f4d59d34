import { memberEndpoints } from '@rotaloom/core/contract/members';
import { createAgency, createUser, generateEmail } from '@rotaloom/test/agency';
import {
  getMember,
  inviteMember,
  listAuditEntries,
} from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { describe, expect, test } from 'vitest';
import { recordRateLimitEvent } from '../../platform/actions/rateLimit';
import { createReadContext } from '../../platform/actions/transaction';
import { getInvitationMailLimit } from './mail';

const server = await startTestServer();

async function listMailSubjects(email: string): Promise<string[]> {
  await server.runJobs();
  return server.mail.listMessagesTo(email).map((message) => message.subject);
}

describe('inviting', () => {
  test('an invitation is mailed', async () => {
    const agency = await createAgency(server);
    const email = generateEmail();

    await inviteMember(agency, { email });

    expect(await listMailSubjects(email)).toEqual([
      'Join Harbour Care on Rotaloom',
    ]);
  });

  test('an invited person has no access until they join', async () => {
    const agency = await createAgency(server);
    const user = await createUser(server, generateEmail(), agency.id);
    await inviteMember(agency, { email: user.email });

    expect((await user.get('/organisation')).status).toBe(404);
    await user.post(`/me/organisations/${agency.id}/join`);
    expect((await user.get('/organisation')).status).toBe(200);
  });

  test('a person cannot join without an invitation', async () => {
    const agency = await createAgency(server);
    const user = await createUser(server);

    const { status } = await user.post(`/me/organisations/${agency.id}/join`);

    expect(status).toBe(404);
  });

  test('addresses are trimmed and compared without case', async () => {
    const agency = await createAgency(server);
    await inviteMember(agency, { email: 'sam@example.test' });

    const response = await agency.admin.post('/members', {
      email: ' Sam@Example.TEST ',
      role: 'worker',
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test('simultaneous invitations of one address create one member', async () => {
    const { admin } = await createAgency(server);
    const body = { email: generateEmail(), role: 'worker' };

    const responses = await Promise.all(
      [1, 2, 3].map(() => admin.post('/members', body)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 409, 409,
    ]);
  });

  test('inviting a removed person reuses their record', async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember({
      displayName: 'Amara Okafor',
      payrollId: '007',
    });
    await agency.admin.delete(`/members/${worker.id}`);

    const member = await inviteMember(agency, {
      email: worker.email,
      role: 'manager',
    });

    expect(member).toMatchObject({
      id: worker.id,
      status: 'invited',
      role: 'manager',
      displayName: 'Amara Okafor',
      payrollId: '007',
      removedAt: null,
    });
  });

  test("an account's invitations past 20,000 in a day are rate-limited", async () => {
    const agency = await createAgency(server);
    await recordRateLimitEvent(
      createReadContext(server.services),
      getInvitationMailLimit(agency.admin.userId),
      19_999,
    );
    await inviteMember(agency);

    const response = await agency.admin.post('/members', {
      email: generateEmail(),
      role: 'worker',
    });

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
  });

  test('a sixth resend within an hour is rate-limited', async () => {
    const agency = await createAgency(server);
    const { id } = await inviteMember(agency);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        agency.admin.post(`/members/${id}/send-invitation`),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
  });
});

describe('sending unsent invitations', () => {
  test('each person is mailed once, even by simultaneous requests', async () => {
    const agency = await createAgency(server);
    const email = generateEmail();
    await inviteMember(agency, { email, sendInvitation: false });

    await Promise.all(
      [1, 2].map(() => agency.admin.call(memberEndpoints.sendInvitations)),
    );

    expect(await listMailSubjects(email)).toHaveLength(1);
  });

  test('it includes an activated worker', async () => {
    const agency = await createAgency(server);
    const { id } = await inviteMember(agency, { sendInvitation: false });
    await agency.admin.post('/members/activate', { memberIds: [id] });

    expect(await agency.admin.call(memberEndpoints.sendInvitations)).toEqual({
      sentCount: 1,
    });
  });

  test('it skips people who were mailed, have joined or were removed', async () => {
    const agency = await createAgency(server);
    await inviteMember(agency);
    await agency.addMember();
    const { id } = await inviteMember(agency, { sendInvitation: false });
    await agency.admin.delete(`/members/${id}`);

    expect(
      await agency.admin.call(memberEndpoints.countUnsentInvitations),
    ).toEqual({ unsentCount: 0 });
  });
});

describe('activating', () => {
  test('only invited workers are activated', async () => {
    const agency = await createAgency(server);
    const worker = await inviteMember(agency);
    const manager = await inviteMember(agency, { role: 'manager' });

    await agency.admin.post('/members/activate', {
      memberIds: [worker.id, manager.id],
    });

    expect((await getMember(agency, worker)).status).toBe('active');
    expect((await getMember(agency, manager)).status).toBe('invited');
  });

  test('activation is audited', async () => {
    const agency = await createAgency(server);
    const { id } = await inviteMember(agency);

    await agency.admin.post('/members/activate', { memberIds: [id] });

    expect(
      await listAuditEntries(server, agency, 'member.activated'),
    ).toMatchObject([{ actorId: agency.admin.id, memberId: id }]);
  });
});

describe('moving to a new address', () => {
  async function moveWorker() {
    const agency = await createAgency(server);
    const worker = await agency.addMember();
    const newUser = await createUser(server, generateEmail(), agency.id);
    await agency.admin.call(memberEndpoints.update, {
      params: { id: worker.id },
      body: { email: newUser.email },
    });
    return { worker, newUser };
  }

  test('access passes from the former address to the new one', async () => {
    const { worker, newUser } = await moveWorker();

    expect((await worker.get(`/members/${worker.id}`)).status).toBe(404);
    expect((await newUser.get(`/members/${worker.id}`)).status).toBe(200);
  });

  test('both addresses are mailed', async () => {
    const { worker, newUser } = await moveWorker();

    expect(await listMailSubjects(worker.email)).toEqual([
      'Your sign-in address for Harbour Care has changed',
    ]);
    expect(await listMailSubjects(newUser.email)).toEqual([
      'Join Harbour Care on Rotaloom',
    ]);
  });

  test("a colleague's address is rejected", async () => {
    const agency = await createAgency(server);
    const worker = await agency.addMember();

    const response = await agency.admin.patch(`/members/${worker.id}`, {
      email: agency.admin.email,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });
});
