import { getRequired } from '@rotaloom/core/collections';
import {
  assignmentEndpoints,
  type AssignmentWithShift,
} from '@rotaloom/core/contract/assignments';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import {
  timeOffEndpoints,
  type NewTimeOff,
} from '@rotaloom/core/contract/timeOff';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getWeekday,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import type { DemoAgency, DemoMember } from './context';

async function requestTimeOff(
  { client }: DemoMember,
  body: NewTimeOff,
): Promise<{ params: { id: string } }> {
  const { id } = await client.call(timeOffEndpoints.create, { body });
  return { params: { id } };
}

/** The earliest accepted assignment of any of `members` that starts after `after`. */
async function findNextBooking(
  members: readonly DemoMember[],
  after: string,
): Promise<
  { member: DemoMember; assignment: AssignmentWithShift } | undefined
> {
  const bookings = await Promise.all(
    members.map(async (member) => {
      const { items } = await member.client.call(assignmentEndpoints.list);
      return items.map((assignment) => ({ member, assignment }));
    }),
  );
  return bookings
    .flat()
    .filter(
      ({ assignment }) =>
        assignment.status === 'accepted' && assignment.shift.start > after,
    )
    .sort((first, second) =>
      first.assignment.shift.start.localeCompare(second.assignment.shift.start),
    )[0];
}

async function seedWorkerHistory(agency: DemoAgency): Promise<void> {
  const { worker, manager, today, now } = agency;
  const monday = addDays(getWeekStart(today), 28);
  await agency.setTime(addMilliseconds(now, -6 * DAY_MS));
  await manager.client.call(
    timeOffEndpoints.approve,
    await requestTimeOff(worker, {
      kind: 'holiday',
      from: monday,
      to: addDays(monday, 4),
      note: 'Visiting family',
    }),
  );
  await manager.client.call(timeOffEndpoints.reject, {
    ...(await requestTimeOff(worker, {
      kind: 'holiday',
      from: addDays(monday, 19),
      to: addDays(monday, 20),
    })),
    body: {
      reason:
        'Three people are already away that weekend. The one after is free.',
    },
  });
}

/** Leaves the manager's locations without a cook for a day, so that auto-fill has something to explain. */
async function seedTrainingDay(
  { manager, workers, jobIdsByName }: DemoAgency,
  date: PlainDate,
): Promise<void> {
  const facilitiesId = getRequired(jobIdsByName, 'Facilities');
  const [unavailableMember, ...trainees] = workers.filter(
    ({ jobIds, locationIds }) =>
      jobIds.includes(facilitiesId) &&
      locationIds.some((locationId) =>
        manager.locationIds.includes(locationId),
      ),
  );
  await unavailableMember?.client.call(memberEndpoints.update, {
    params: { id: unavailableMember.id },
    body: {
      unavailable: [
        { weekday: getWeekday(date), start: '00:00', end: '00:00' },
      ],
    },
  });
  for (const { id: memberId } of trainees)
    await requestTimeOff(manager, {
      memberId,
      kind: 'other',
      from: date,
      to: date,
      note: 'Food hygiene course',
    });
}

async function seedDropout(
  agency: DemoAgency,
  colleagues: readonly DemoMember[],
): Promise<void> {
  await agency.setTime(addMilliseconds(agency.now, -25 * MINUTE_MS));
  const booking = await findNextBooking(
    colleagues,
    addMilliseconds(agency.now, HOUR_MS),
  );
  await booking?.member.client.call(assignmentEndpoints.decline, {
    params: { id: booking.assignment.id },
    body: { reason: 'My car has broken down' },
  });
}

export async function seedTimeOff(agency: DemoAgency): Promise<void> {
  const { manager, worker, today, now } = agency;
  // From the end of the list, because the swaps use those at the start.
  const colleagues = agency.workers
    .filter(
      ({ id, locationIds, jobIds }) =>
        id !== worker.id &&
        locationIds.some((locationId) =>
          manager.locationIds.includes(locationId),
        ) &&
        jobIds.some((jobId) => worker.jobIds.includes(jobId)),
    )
    .reverse();
  const [sickMember, holidayMember, courseMember, absentMember] = colleagues;
  if (!sickMember || !holidayMember || !courseMember || !absentMember)
    throw new Error(
      `Time off needs 4 colleagues of the demo worker, but there are ${colleagues.length}`,
    );
  const nextMonday = addDays(getWeekStart(today), 7);

  await seedWorkerHistory(agency);
  await seedTrainingDay(agency, addDays(nextMonday, 10));
  await requestTimeOff(manager, {
    memberId: absentMember.id,
    kind: 'holiday',
    from: addDays(nextMonday, 8),
    to: addDays(nextMonday, 13),
  });

  await agency.setTime(addMilliseconds(now, -5 * HOUR_MS));
  await requestTimeOff(holidayMember, {
    kind: 'holiday',
    from: addDays(nextMonday, 3),
    to: addDays(nextMonday, 6),
    note: 'My sister’s wedding',
  });
  await requestTimeOff(courseMember, {
    kind: 'other',
    from: addDays(nextMonday, 16),
    to: addDays(nextMonday, 16),
    note: 'Driving test',
  });
  await requestTimeOff(manager, {
    memberId: sickMember.id,
    kind: 'sick',
    from: addDays(today, 1),
    to: addDays(today, 3),
    note: 'Signed off by their GP',
  });

  await seedDropout(agency, colleagues.slice(4, 9));
}
