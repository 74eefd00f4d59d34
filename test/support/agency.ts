import { randomUUID } from 'node:crypto';
import type { Role } from '@rotaloom/core/rules/permissions';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { createSession } from '@rotaloom/server/features/auth/sessions';
import { createReadContext } from '@rotaloom/server/platform/actions/transaction';
import type { Services } from '@rotaloom/server/platform/services';

export interface ServerHandle {
  url: string;
  services: Services;
}

export type TestUser = ScriptClient & { email: string; userId: string };
export type TestMember = TestUser & { id: string; displayName: string };

interface MemberFields {
  email?: string;
  role?: Role;
  displayName?: string;
  jobIds?: string[];
  locationIds?: string[];
}

/** An organisation with an Admin, the location "Elm House" and the job "Carer" at 12.00 an hour. */
export interface Agency {
  id: string;
  admin: TestMember;
  locationId: string;
  jobId: string;
  /** Adds an active, signed-in member. By default a worker with the agency's job and location. */
  addMember(fields?: MemberFields): Promise<TestMember>;
}

export function generateEmail(): string {
  return `person-${randomUUID().slice(0, 13)}@example.test`;
}

/** A signed-in user with no organisation. The session is created directly, without a mailed code. */
export async function createUser(
  { url, services }: ServerHandle,
  email = generateEmail(),
  organisationId?: string,
): Promise<TestUser> {
  const { token, userId } = await createSession(
    createReadContext(services),
    email,
  );
  return Object.assign(new ScriptClient(url, { token, organisationId }), {
    email,
    userId,
  });
}

export async function createAgency(
  server: ServerHandle,
  fields: { name?: string; timeZone?: string; currency?: string } = {},
): Promise<Agency> {
  const { db, clock } = server.services;
  const { id: orgId } = await db
    .insertInto('organisations')
    .values({
      name: 'Harbour Care',
      timeZone: 'Europe/London',
      currency: 'GBP',
      createdAt: clock.getNow(),
      ...fields,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: locationId } = await db
    .insertInto('locations')
    .values({ orgId, name: 'Elm House' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: jobId } = await db
    .insertInto('jobs')
    .values({
      orgId,
      name: 'Carer',
      code: 'CARER',
      payRate: '12.00',
      payUnit: 'hour',
      depth: 1,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  let memberCount = 0;

  async function addMember({
    email,
    role = 'worker',
    displayName = `Person ${++memberCount}`,
    jobIds = [jobId],
    locationIds = [locationId],
  }: MemberFields = {}): Promise<TestMember> {
    const user = await createUser(server, email, orgId);
    const now = clock.getNow();
    const { id } = await db
      .insertInto('members')
      .values({
        orgId,
        userId: user.userId,
        email: user.email,
        role,
        status: 'active',
        displayName,
        createdAt: now,
        joinedAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const jobId of jobIds)
      await db
        .insertInto('memberJobs')
        .values({ orgId, memberId: id, jobId })
        .execute();
    for (const locationId of locationIds)
      await db
        .insertInto('memberLocations')
        .values({ orgId, memberId: id, locationId })
        .execute();
    return Object.assign(user, { id, displayName });
  }

  const admin = await addMember({
    role: 'admin',
    displayName: 'Ada Admin',
    jobIds: [],
    locationIds: [],
  });
  return { id: orgId, admin, locationId, jobId, addMember };
}
