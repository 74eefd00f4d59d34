import { groupByKey } from '@rotaloom/core/collections';
import type { Page } from '@rotaloom/core/contract/pagination';
import type { ManagedShift } from '@rotaloom/core/contract/shiftRecords';
import type { RecentTime } from '@rotaloom/core/contract/shifts';
import { getLocalClockTime } from '@rotaloom/core/rules/time';
import { assertManagesLocations } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { selectTimeZone } from '../../platform/actions/organisationQuery';
import { fetchPage } from '../../platform/database/pagination';
import { getManagedRota } from '../booking/rotaSummaries';
import { selectShiftSummaries } from '../booking/shiftSummaries';
import { loadStaffing, addStaffing } from './managedShifts';

const RECENT_SHIFT_COUNT = 150;
const MAX_RECENT_TIMES = 6;

async function getLocationTimeZone(
  { db, orgId, organisation }: MemberContext,
  locationId: string,
): Promise<string> {
  const { timeZone } = await db
    .selectFrom('locations')
    .select(selectTimeZone(organisation).as('timeZone'))
    .where('orgId', '=', orgId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow();
  return timeZone;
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
  await assertManagesLocations(context, [locationId]);
  const timeZone = await getLocationTimeZone(context, locationId);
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
      .map(([time]) => time)
      .sort((first, second) => first.start.localeCompare(second.start)),
  };
}
