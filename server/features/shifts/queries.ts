import { groupByKey } from '@rotaloom/core/collections';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import type { RecentTime } from '@rotaloom/core/contract/shifts';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import { NotFoundError } from '../../platform/errors';
import { getManagedRota } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { loadStaffing, addStaffing } from './managedShifts';

const RECENT_SHIFT_COUNT = 150;
const MAX_RECENT_TIMES = 6;

export async function getManagedLocation(
  context: MemberContext,
  locationId: string,
): Promise<{ timeZone: string }> {
  const { db, orgId, organisation } = context;
  const { timeZone } = await db
    .selectFrom('locations')
    .select('timeZone')
    .where('orgId', '=', orgId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('location'));
  assertManagesLocation(context, locationId);
  return { timeZone: timeZone ?? organisation.timeZone };
}

export async function listShifts(
  context: MemberContext,
  { rotaId, cursor }: { rotaId: string; cursor?: string },
): Promise<Page<ManagedShift>> {
  await getManagedRota(context, rotaId);
  const page = await fetchPage(
    context.db,
    selectShiftSummaries(context).where('shifts.rotaId', '=', rotaId),
    {
      cursor,
      sortKeys: [
        ['shifts.start', 'timestamptz'],
        ['shifts.id', 'uuid'],
      ],
    },
  );
  const staffing = await loadStaffing(context, page.items);
  return {
    ...page,
    items: page.items.map((shift) => addStaffing(shift, staffing)),
  };
}

/** The most used times, in order of their start. */
export async function listRecentTimes(
  context: MemberContext,
  locationId: string,
): Promise<{ times: RecentTime[] }> {
  const { timeZone } = await getManagedLocation(context, locationId);
  const shifts = await context.db
    .selectFrom('shifts')
    .select(['start', 'end', 'breakMinutes'])
    .where('orgId', '=', context.orgId)
    .where('locationId', '=', locationId)
    .where('cancelled', '=', false)
    .orderBy('start', 'desc')
    .limit(RECENT_SHIFT_COUNT)
    .execute();

  const times = shifts.map(({ start, end, breakMinutes }) => ({
    start: getLocalClockTime(start, timeZone),
    end: getLocalClockTime(end, timeZone),
    breakMinutes,
  }));
  const groups = [
    ...groupByKey(times, ({ start, end }) => `${start} ${end}`).values(),
  ];
  groups.sort((first, second) => second.length - first.length);
  return {
    times: groups
      .slice(0, MAX_RECENT_TIMES)
      .flatMap((group) => group.slice(0, 1))
      .sort((first, second) => first.start.localeCompare(second.start)),
  };
}
