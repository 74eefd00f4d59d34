import { randomUUID } from 'node:crypto';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  memberEndpoints,
  type NewMember,
} from '@rotaloom/core/contract/members';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { createSession } from '@rotaloom/server/features/auth/sessions';
import { runTransaction } from '@rotaloom/server/platform/actions/transaction';
import type { Services } from '@rotaloom/server/platform/services';

export interface ServerHandle {
  url: string;
  services: Services;
}

export type TestUser = ScriptClient & { email: string; userId: string };
export type TestMember = TestUser & { id: string; displayName: string };

/** An organisation with an Admin, the location "Elm House" and the job "Carer" at 12.00 an hour. */
export interface Agency {
  id: string;
  admin: TestMember;
  locationId: string;
  jobId: string;
  /** Adds an active, signed-in member. By default a worker with the agency's job and location. */
  addMember(fields?: Partial<NewMember>): Promise<TestMember>;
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
  const { token, userId } = await runTransaction(services, (context) =>
    createSession(context, email),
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
  const creator = await createUser(server);
  const {
    id: orgId,
    memberId,
    displayName,
  } = await creator.call(organisationEndpoints.create, {
    body: {
      name: 'Harbour Care',
      timeZone: 'Europe/London',
      currency: 'GBP',
      displayName: 'Ada Admin',
      ...fields,
    },
  });
  creator.credentials.organisationId = orgId;
  const admin = Object.assign(creator, { id: memberId, displayName });
  const { id: locationId } = await admin.call(locationEndpoints.create, {
    body: { name: 'Elm House' },
  });
  const { id: jobId } = await admin.call(jobEndpoints.create, {
    body: { name: 'Carer', code: 'CARER', payRate: '12.00', payUnit: 'hour' },
  });
  let memberCount = 0;

  async function addMember({
    email,
    role = 'worker',
    displayName = `Person ${++memberCount}`,
    jobIds = [jobId],
    locationIds = [locationId],
    ...details
  }: Partial<NewMember> = {}): Promise<TestMember> {
    const user = await createUser(server, email, orgId);
    const member = await admin.call(memberEndpoints.invite, {
      body: {
        ...details,
        email: user.email,
        role,
        displayName,
        jobIds,
        locationIds,
        sendInvitation: false,
      },
    });
    await user.call(organisationEndpoints.join, { params: { id: orgId } });
    return Object.assign(user, {
      id: member.id,
      displayName: member.displayName,
    });
  }

  return { id: orgId, admin, locationId, jobId, addMember };
}
