import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import type { Assignee } from '@rotaloom/core/contract/shifts';
import { sql } from 'kysely';
import { selectVisiblePhone } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';

/** Adds each assignee's phone number and clock times to `shift`. */
export async function addAttendance(
  context: MemberContext,
  shift: ManagedShift,
): Promise<Omit<ManagedShift, 'assignments'> & { assignments: Assignee[] }> {
  const { db, orgId } = context;
  const rows = await db
    .selectFrom('assignments')
    .leftJoin('timesheets', (join) =>
      join
        .on('timesheets.orgId', '=', orgId)
        .onRef('timesheets.id', '=', 'assignments.id'),
    )
    .select([
      'assignments.id',
      'clockedInAt',
      'clockedOutAt',
      sql<string | null>`(
        select ${selectVisiblePhone(context)} from members
        where org_id = ${orgId} and id = assignments.member_id
      )`.as('phone'),
    ])
    .where('assignments.orgId', '=', orgId)
    .where('shiftId', '=', shift.id)
    .execute();

  const assignments = shift.assignments.map((assignment) => ({
    ...assignment,
    phone: null,
    clockedInAt: null,
    clockedOutAt: null,
    ...rows.find((row) => row.id === assignment.id),
  }));
  return { ...shift, assignments };
}
