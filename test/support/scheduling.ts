import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import {
  rotaEndpoints,
  type Rota,
  type RotaDetail,
} from '@rotaloom/core/contract/rotas';
import type {
  Assignment,
  ManagedShift,
} from '@rotaloom/core/contract/shiftRecords';
import {
  shiftEndpoints,
  type ShiftFields,
} from '@rotaloom/core/contract/shifts';
import {
  addMilliseconds,
  getLocalDate,
  getWeekStart,
  HOUR_MS,
} from '@rotaloom/core/rules/time';
import type { Agency, TestMember } from './agency';

/** The Tuesday of the week after the test clock's start. */
const DEFAULT_SHIFT_START = '2027-01-12T09:00:00.000Z';
export const DEFAULT_WEEK_START = '2027-01-11';

export interface ShiftOptions extends Partial<ShiftFields> {
  locationId?: string;
  /** The location's zone, which decides the shift's week. Defaults to Europe/London. */
  timeZone?: string;
}

/** The rota of that location and week, created as a draft if there is none. */
export async function createRota(
  agency: Agency,
  {
    locationId = agency.locationId,
    weekStart = DEFAULT_WEEK_START,
  }: { locationId?: string; weekStart?: string } = {},
): Promise<Rota> {
  const { items } = await agency.admin.call(rotaEndpoints.list, {
    query: { locationId, weekStart },
  });
  return (
    items[0] ??
    agency.admin.call(rotaEndpoints.create, { body: { locationId, weekStart } })
  );
}

export function getRota(agency: Agency, id: string): Promise<RotaDetail> {
  return agency.admin.call(rotaEndpoints.get, { params: { id } });
}

export function publishRota(agency: Agency, id: string) {
  return agency.admin.call(rotaEndpoints.publish, { params: { id } });
}

/** By default 8 hours of the agency's job for one person, on the rota that its start falls in. */
export async function createShift(
  agency: Agency,
  {
    locationId,
    timeZone = 'Europe/London',
    start = DEFAULT_SHIFT_START,
    ...fields
  }: ShiftOptions = {},
): Promise<ManagedShift> {
  const rota = await createRota(agency, {
    locationId,
    weekStart: getWeekStart(getLocalDate(start, timeZone)),
  });
  return agency.admin.call(shiftEndpoints.create, {
    body: {
      rotaId: rota.id,
      jobId: agency.jobId,
      start,
      end: addMilliseconds(start, 8 * HOUR_MS),
      headcount: 1,
      ...fields,
    },
  });
}

export async function createPublishedShift(
  agency: Agency,
  options?: ShiftOptions,
): Promise<ManagedShift> {
  const shift = await createShift(agency, options);
  await publishRota(agency, shift.rotaId);
  return shift;
}

/** A draft, or an offer if the shift's rota is published. */
export function assignMember(
  agency: Agency,
  shift: { id: string },
  member: { id: string },
): Promise<Assignment> {
  return agency.admin.call(assignmentEndpoints.create, {
    body: { shiftId: shift.id, memberId: member.id },
  });
}

export function acceptAssignment(
  member: TestMember,
  { id }: { id: string },
): Promise<Assignment> {
  return member.call(assignmentEndpoints.accept, { params: { id } });
}

/** Creates a published shift and offers it to `member`. */
export async function createOfferedAssignment(
  agency: Agency,
  member: TestMember,
  options?: ShiftOptions,
): Promise<Assignment & { shift: ManagedShift }> {
  const shift = await createPublishedShift(agency, options);
  return { ...(await assignMember(agency, shift, member)), shift };
}

/** Creates a published shift that `member` has accepted. */
export async function createAcceptedAssignment(
  agency: Agency,
  member: TestMember,
  options?: ShiftOptions,
): Promise<Assignment & { shift: ManagedShift }> {
  const offer = await createOfferedAssignment(agency, member, options);
  return { ...(await acceptAssignment(member, offer)), shift: offer.shift };
}

/** The assignment as a manager sees it now. */
export async function getAssignment(
  agency: Agency,
  { id, shiftId }: { id: string; shiftId: string },
) {
  const shift = await agency.admin.call(shiftEndpoints.get, {
    params: { id: shiftId },
  });
  return shift.assignments?.find((assignment) => assignment.id === id);
}
