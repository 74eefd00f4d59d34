import {
  addMilliseconds,
  HOUR_MS,
  type Instant,
} from '@rotaloom/core/rules/time';
import { describeInterval } from '@rotaloom/core/text/messageFormat';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { OrganisationContext } from '../../platform/actions/context';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import { defineTask, defineTaskHandler } from '../../platform/jobs/task';

const REMINDER_LEAD_HOURS = 12;

export const shiftReminderTask = defineTask(
  'send_shift_reminders',
  z.object({}),
);

/** Someone who accepted within the last hour does not need reminding yet. */
function matchDueAssignment(now: Instant): RawBuilder<boolean> {
  return sql<boolean>`status = 'accepted'
    and start > ${now} and start <= ${addMilliseconds(now, REMINDER_LEAD_HOURS * HOUR_MS)}
    and coalesce(responded_at, created_at) <= ${addMilliseconds(now, -HOUR_MS)}`;
}

async function sendShiftReminders(context: OrganisationContext): Promise<void> {
  const { db, orgId, now, organisation } = context;
  const dueShifts = await db
    .with('reminded', (builder) =>
      builder
        .insertInto('shiftReminders')
        .columns(['orgId', 'assignmentId', 'start'])
        .expression((eb) =>
          eb
            .selectFrom('assignments')
            .select(['orgId', 'id', 'start'])
            .where('orgId', '=', orgId)
            .where(matchDueAssignment(now)),
        )
        .onConflict((conflict) => conflict.doNothing())
        .returning('assignmentId'),
    )
    .selectFrom('reminded')
    .innerJoin('assignments', 'assignments.id', 'reminded.assignmentId')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('locations', 'locations.id', 'shifts.locationId')
    .innerJoin('jobs', 'jobs.id', 'shifts.jobId')
    .where((eb) =>
      eb.and({
        'assignments.orgId': orgId,
        'shifts.orgId': orgId,
        'locations.orgId': orgId,
        'jobs.orgId': orgId,
      }),
    )
    .select([
      'assignments.memberId',
      'shifts.id',
      'shifts.start',
      'shifts.end',
      'locations.timeZone',
      'locations.name as locationName',
      'jobs.name as jobName',
    ])
    .execute();

  for (const shift of dueShifts) {
    const time = describeInterval(
      shift,
      shift.timeZone ?? organisation.timeZone,
    );
    context.notifyMember({
      memberId: shift.memberId,
      kind: 'shift_reminder',
      refId: shift.id,
      text: `You are working ${time} as ${shift.jobName} at ${shift.locationName}.`,
    });
  }
}

export const shiftReminderHandler = defineTaskHandler(
  shiftReminderTask,
  (services) => runInEveryOrganisation(services, [], sendShiftReminders),
  { intervalMinutes: 5 },
);
