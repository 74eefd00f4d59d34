import { randomUUID } from 'node:crypto';
import type { AuditAction } from '@rotaloom/core/audit/actions';
import {
  jobEndpoints,
  type Job,
  type NewJob,
} from '@rotaloom/core/contract/jobs';
import {
  locationEndpoints,
  type Location,
  type NewLocation,
} from '@rotaloom/core/contract/locations';
import {
  memberEndpoints,
  type Member,
  type NewMember,
} from '@rotaloom/core/contract/members';
import { generateEmail, type Agency, type ServerHandle } from './agency';

export function createLocation(
  agency: Agency,
  fields: Partial<NewLocation> = {},
): Promise<Location> {
  return agency.admin.call(locationEndpoints.create, {
    body: { name: 'Oak Lodge', ...fields },
  });
}

/** By default a root job with no rate. */
export function createJob(
  agency: Agency,
  fields: Partial<NewJob> = {},
): Promise<Job> {
  return agency.admin.call(jobEndpoints.create, {
    body: { name: 'Nurse', code: randomUUID(), ...fields },
  });
}

/** Invites a worker, who has not joined. */
export function inviteMember(
  agency: Agency,
  fields: Partial<NewMember> & { sendInvitation?: boolean } = {},
): Promise<Member> {
  return agency.admin.call(memberEndpoints.invite, {
    body: { email: generateEmail(), role: 'worker', ...fields },
  });
}

export function getMember(
  agency: Agency,
  { id }: { id: string },
): Promise<Member> {
  return agency.admin.call(memberEndpoints.get, { params: { id } });
}

/** The agency's audit entries for one action, oldest first. */
export function listAuditEntries(
  { services }: ServerHandle,
  agency: Agency,
  action: AuditAction,
) {
  return services.db
    .selectFrom('auditEntries')
    .selectAll()
    .where('orgId', '=', agency.id)
    .where('action', '=', action)
    .orderBy('sequence')
    .execute();
}
