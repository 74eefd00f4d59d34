import { getRequired, groupByKey } from '@rotaloom/core/collections';
import type { WeekScope } from '@rotaloom/core/contract/weekOverview';
import { memoize } from '@rotaloom/core/memoize';
import { evaluateEligibility } from '@rotaloom/core/rules/eligibility';
import {
  isAssigned,
  type MemberFacts,
  type ShiftFacts,
} from '@rotaloom/core/rules/eligibilityFacts';
import type { Pricing } from '@rotaloom/core/rules/payTerms';
import { addDays, type PlainDate } from '@rotaloom/core/rules/time';
import { sql } from 'kysely';
import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';
import { selectActiveAssignments } from '../booking/assignmentRows';
import {
  selectShiftSummaries,
  type ShiftSummary,
} from '../booking/shiftSummaries';
import { loadWeekBookings } from '../booking/weekBookings';
import { loadEligibilityFacts } from '../eligibility/facts';
import { selectVacancyCount } from '../openShifts/vacancies';
import { loadPricing } from '../pricing/loadPricing';
import { loadDeclinerIds } from './decliners';
import type { PricedBooking } from './workloads';

const RECENT_DAY_COUNT = 28;

export interface SnapshotShift {
  summary: ShiftSummary;
  facts: ShiftFacts;
  vacancyCount: number;
  /** Those who have the shift's job and location, and are not already assigned to it. */
  qualifiedMembers: MemberFacts[];
  declinerIds: readonly string[];
}

/** Everything that planning reads. Shifts and members are in a stable order, on which the plan depends. */
export interface WeekSnapshot {
  weekStart: PlainDate;
  minRestMinutes: number;
  shifts: SnapshotShift[];
  members: MemberFacts[];
  recentLocationIdsByMemberId: Map<string, string[]>;
  bookingsByMemberId: Map<string, PricedBooking[]>;
  pricing: Pricing;
}

function loadUnstartedShifts(
  context: QueryContext,
  { weekStart, locationIds }: WeekScope,
): Promise<(ShiftSummary & { vacancyCount: number })[]> {
  return selectShiftSummaries(context)
    .select(selectVacancyCount().as('vacancyCount'))
    .where('rotas.weekStart', '=', weekStart)
    .where(matchAnyId('rotas.locationId', locationIds))
    .where('shifts.cancelled', '=', false)
    .where('shifts.start', '>', context.now)
    .orderBy('shifts.start')
    .orderBy('locations.name')
    .orderBy('jobs.name')
    .orderBy('shifts.end')
    .orderBy('shifts.id')
    .execute();
}

function loadLocationMembers(
  context: QueryContext,
  { weekStart, locationIds }: WeekScope,
): Promise<{ id: string; recentLocationIds: string[] }[]> {
  const { db, orgId } = context;
  const recentLocationIds = selectActiveAssignments(context)
    .clearSelect()
    .select(
      sql`(select location_id from shifts where org_id = ${orgId} and id = shift_id)`.as(
        'locationId',
      ),
    )
    .distinct()
    .where(sql<boolean>`member_id = members.id`)
    .where((eb) =>
      eb.between(
        'start',
        addDays(weekStart, -RECENT_DAY_COUNT),
        addDays(weekStart, 7),
      ),
    );
  return db
    .selectFrom('members')
    .select([
      'id',
      sql<string[]>`array${recentLocationIds}`.as('recentLocationIds'),
    ])
    .where('orgId', '=', orgId)
    .where('status', '<>', 'removed')
    .where(
      'id',
      'in',
      db
        .selectFrom('memberLocations')
        .select('memberId')
        .where('orgId', '=', orgId)
        .where(matchAnyId('locationId', locationIds)),
    )
    .orderBy('displayName')
    .orderBy('id')
    .execute();
}

/** Qualification is the same for every shift of one job at one location, so it is evaluated once for each pair. */
function createQualificationLookup(
  members: readonly MemberFacts[],
): (shift: ShiftFacts, jobId: string) => MemberFacts[] {
  const memberships = groupByKey(
    members.flatMap((member) =>
      [...member.locationIds].map((locationId) => ({ locationId, member })),
    ),
    (membership) => membership.locationId,
  );
  return memoize(
    (shift: ShiftFacts, _jobId: string) =>
      (memberships.get(shift.locationId) ?? [])
        .map(({ member }) => member)
        .filter(
          (member) =>
            !evaluateEligibility(member, shift).reasons.includes('job'),
        ),
    (shift, jobId) => `${shift.locationId} ${jobId}`,
  );
}

export async function loadWeekSnapshot(
  context: QueryContext,
  scope: WeekScope,
): Promise<WeekSnapshot> {
  const { weekStart } = scope;
  const shifts = await loadUnstartedShifts(context, scope);
  const memberRows =
    shifts.length > 0 ? await loadLocationMembers(context, scope) : [];
  const memberIds = memberRows.map((row) => row.id);
  const facts = await loadEligibilityFacts(context, {
    memberIds,
    shifts,
    averagingWeekStart: weekStart,
  });
  const declinerIdsByShiftId = await loadDeclinerIds(
    context,
    shifts.map((shift) => shift.id),
  );
  const members = memberIds.map((memberId) =>
    getRequired(facts.members, memberId),
  );
  const listQualifiedMembers = createQualificationLookup(members);

  return {
    weekStart,
    minRestMinutes: context.organisation.minRestHours * 60,
    members,
    shifts: shifts.map((summary) => {
      const { id, jobId, vacancyCount } = summary;
      const shiftFacts = getRequired(facts.shifts, id);
      return {
        summary,
        vacancyCount,
        facts: shiftFacts,
        qualifiedMembers: listQualifiedMembers(shiftFacts, jobId).filter(
          (member) => !isAssigned(member, id),
        ),
        declinerIds: declinerIdsByShiftId.get(id) ?? [],
      };
    }),
    recentLocationIdsByMemberId: new Map(
      memberRows.map((row) => [row.id, row.recentLocationIds]),
    ),
    bookingsByMemberId: groupByKey(
      await loadWeekBookings(context, memberIds, [weekStart]),
      (booking) => booking.memberId,
    ),
    pricing: await loadPricing(context),
  };
}
