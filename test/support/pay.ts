import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  timesheetEndpoints,
  type Timesheet,
} from '@rotaloom/core/contract/timesheets';
import type { Agency, TestMember } from './agency';
import { createPublishedShift, type ShiftOptions } from './scheduling';

/** The week before the test clock's start. */
export const PAST_WEEK = { from: '2026-12-28', to: '2027-01-03' };

/** Books `member` on a shift at any time, by default 09:00–17:00 on the Tuesday of `PAST_WEEK`. */
export async function createTimesheet(
  agency: Agency,
  member: TestMember,
  options: ShiftOptions = {},
): Promise<Timesheet> {
  const shift = await createPublishedShift(agency, {
    start: '2026-12-29T09:00:00.000Z',
    ...options,
  });
  const { id } = await agency.admin.call(assignmentEndpoints.create, {
    body: {
      shiftId: shift.id,
      memberId: member.id,
      accept: true,
      reason: 'Booked by phone',
    },
  });
  return agency.admin.call(timesheetEndpoints.get, { params: { id } });
}

export async function createApprovedTimesheet(
  agency: Agency,
  member: TestMember,
  options?: ShiftOptions,
): Promise<Timesheet> {
  const { id } = await createTimesheet(agency, member, options);
  return agency.admin.call(timesheetEndpoints.approve, { params: { id } });
}

/** A client that owns a location and is charged `rate` an hour for the agency's job. */
export async function createClient(
  { admin, jobId, locationId: defaultLocationId }: Agency,
  {
    name = 'Elm Care Group',
    rate = '20.00',
    locationId = defaultLocationId,
  } = {},
): Promise<Client> {
  const { id } = await admin.call(clientEndpoints.create, { body: { name } });
  await admin.call(locationEndpoints.update, {
    params: { id: locationId },
    body: { clientId: id },
  });
  return admin.call(clientEndpoints.setChargeRate, {
    params: { id },
    body: { jobId, rate },
  });
}
