import { addMilliseconds, DAY_MS } from '@rotaloom/core/rules/time';
import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type {
  Context,
  Organisation,
  OrganisationContext,
} from '../../platform/actions/context';
import { createOrganisationReadContext } from '../../platform/actions/organisationAction';
import type { AssignmentStatus } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';
import type { Download } from '../../platform/http/route';
import { computeHash } from '../../platform/secrets';
import { selectMemberShifts, type MemberShift } from './memberShifts';

const HISTORY_MS = 90 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

/** In the order that an assignment passes through them. */
const EVENT_STATUSES = [
  ICalEventStatus.TENTATIVE,
  ICalEventStatus.CONFIRMED,
  ICalEventStatus.CANCELLED,
];

// Several calendar apps do not show an event's status.
const TITLE_PREFIXES: Record<ICalEventStatus, string> = {
  TENTATIVE: 'Offered: ',
  CONFIRMED: '',
  CANCELLED: 'Cancelled: ',
};

function toEventStatus(status: AssignmentStatus): ICalEventStatus {
  if (status === 'offered') return ICalEventStatus.TENTATIVE;
  return status === 'accepted'
    ? ICalEventStatus.CONFIRMED
    : ICalEventStatus.CANCELLED;
}

/** iCalendar forbids control characters, and ical-generator does not escape a calendar's name. */
function toSingleLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function toEvent(
  { now, services }: OrganisationContext,
  shift: MemberShift,
): ICalEventData {
  const status = toEventStatus(shift.assignmentStatus);
  return {
    id: `${shift.assignmentId}@rotaloom`,
    // Calendar apps apply a change only if the sequence rises. A status moves back only with a new version.
    sequence:
      shift.version * EVENT_STATUSES.length + EVENT_STATUSES.indexOf(status),
    stamp: new Date(now),
    start: new Date(shift.start),
    end: new Date(shift.end),
    status,
    summary: toSingleLine(
      `${TITLE_PREFIXES[status]}${shift.jobName} at ${shift.locationName}`,
    ),
    location: toSingleLine(
      [shift.locationName, shift.addressText].filter(Boolean).join(', '),
    ),
    description: shift.notes?.split(/\r?\n/).map(toSingleLine).join('\n'),
    url: `${services.settings.PUBLIC_URL}/app/shifts/${shift.id}`,
  };
}

function getFeedOwner(
  { db }: Context,
  token: string,
): Promise<Organisation & { memberId: string }> {
  return db
    .selectFrom('calendarFeeds')
    .innerJoin('organisations', 'organisations.id', 'calendarFeeds.orgId')
    .innerJoin('members', (join) =>
      join
        .onRef('members.orgId', '=', 'calendarFeeds.orgId')
        .onRef('members.id', '=', 'calendarFeeds.memberId'),
    )
    .selectAll('organisations')
    .select('calendarFeeds.memberId')
    .where('tokenHash', '=', computeHash(token))
    .where('members.status', '=', 'active')
    .where('organisations.closedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('calendar'));
}

export async function renderFeed(
  publicContext: Context,
  token: string,
): Promise<Download> {
  const { memberId, ...organisation } = await getFeedOwner(
    publicContext,
    token,
  );
  const context = createOrganisationReadContext(publicContext.services, {
    organisation,
    actor: null,
  });
  const shifts = await selectMemberShifts(context, memberId)
    .where('assignments.start', '>=', addMilliseconds(context.now, -HISTORY_MS))
    .execute();
  const calendar = ical({
    name: toSingleLine(`${organisation.name} shifts`),
    prodId: { company: 'Rotaloom', product: 'Shifts' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: shifts.map((shift) => toEvent(context, shift)),
  });
  return {
    fileName: 'shifts.ics',
    contentType: 'text/calendar; charset=utf-8',
    body: calendar.toString(),
  };
}
