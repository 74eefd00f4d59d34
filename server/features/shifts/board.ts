import type { OrganisationContext } from '../../platform/actions/context';
import { announceOpenShifts } from '../openShifts/announcements';
import { rejectStaleClaims } from '../openShifts/closeClaims';

/** After shifts or their assignees change: ends the claims that no longer apply, and announces new vacancies. */
export async function refreshBoard(
  context: OrganisationContext,
  shiftIds: readonly string[],
): Promise<void> {
  await rejectStaleClaims(context, shiftIds);
  await announceOpenShifts(context, shiftIds);
}
