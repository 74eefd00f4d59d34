import type { QueryContext } from '../../platform/actions/context';
import { matchAnyId } from '../../platform/database/bulk';

/** By shift id, the members who declined that shift or gave it away in a swap. */
export async function loadDeclinerIds(
  { db, orgId }: QueryContext,
  shiftIds: readonly string[],
): Promise<Map<string, string[]>> {
  const rows = await db
    .selectFrom('assignments')
    .select(({ fn }) => [
      'shiftId',
      fn.agg<string[]>('array_agg', ['memberId']).as('memberIds'),
    ])
    .where('orgId', '=', orgId)
    .where(matchAnyId('shiftId', shiftIds))
    .where('status', 'in', ['declined', 'swapped_out'])
    .groupBy('shiftId')
    .execute();
  return new Map(rows.map((row) => [row.shiftId, row.memberIds]));
}
