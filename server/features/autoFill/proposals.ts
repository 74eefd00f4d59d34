import type {
  AutoFill,
  Proposal,
  ProposalChange,
  ProposalQuery,
} from '@rotaloom/core/contract/autoFills';
import type { Page } from '@rotaloom/core/contract/pagination';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { matchSearchText } from '../../platform/database/search';
import { NotFoundError } from '../../platform/errors';
import { loadShiftSummaries } from '../booking/shiftSummaries';
import { loadWeekBookings } from '../booking/weekBookings';
import { loadPricing } from '../pricing/loadPricing';
import { selectDisplayName, selectPreviewShifts } from './preview';
import { assertRunStatus, getManagedRun } from './runs';
import { calculateWorkload } from './workloads';

interface ProposalRow extends ProposalChange {
  sequence: number;
}

export function selectProposalRows(
  { db, orgId }: MemberContext,
  runId: string,
): SelectQueryBuilder<DB, 'autoFillProposals', ProposalRow> {
  return db
    .selectFrom('autoFillProposals')
    .select(['sequence', 'shiftId', 'memberId', 'dropped'])
    .where('orgId', '=', orgId)
    .where('autoFillId', '=', runId);
}

function selectProposals(
  context: MemberContext,
  runId: string,
): SelectQueryBuilder<
  DB & { proposals: Proposal & ProposalRow },
  'proposals',
  Proposal & ProposalRow
> {
  // The limit keeps this a look-up for each proposal, although a new run's rows have no statistics yet.
  const shift = selectPreviewShifts(context, runId)
    .clearSelect()
    .select(['date', 'start', 'end', 'timeZone', 'jobName', 'locationName'])
    .where(sql<boolean>`shift_id = auto_fill_proposals.shift_id`)
    .limit(1);
  const proposals = selectProposalRows(context, runId)
    .crossJoinLateral(shift.as('shift'))
    .selectAll('shift')
    .select(selectDisplayName(context.orgId).as('displayName'));
  return context.db.selectFrom(proposals.as('proposals')).selectAll();
}

export async function listProposals(
  context: MemberContext,
  runId: string,
  { cursor, q, includeDropped }: ProposalQuery,
): Promise<Page<Proposal>> {
  await getManagedRun(context, runId);
  const query = selectProposals(context, runId)
    .where(matchSearchText(['displayName', 'jobName', 'locationName'], q))
    .$if(!includeDropped, (builder) => builder.where('dropped', '=', false));
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [['sequence', 'bigint']],
  });
}

async function refreshWorkload(
  context: MemberContext,
  run: AutoFill,
  memberId: string,
): Promise<void> {
  const { db, orgId } = context;
  const proposals = await selectProposalRows(context, run.id)
    .where((eb) => eb.and({ memberId, dropped: false }))
    .execute();
  const shifts = [
    ...(
      await loadShiftSummaries(
        context,
        proposals.map((proposal) => proposal.shiftId),
      )
    ).values(),
  ];
  const bookings = await loadWeekBookings(context, [memberId], [run.weekStart]);
  const pricing = await loadPricing(context, [...shifts, ...bookings]);
  await db
    .updateTable('autoFillWorkloads')
    .set(calculateWorkload(pricing, memberId, bookings, shifts))
    .where((eb) => eb.and({ orgId, autoFillId: run.id, memberId }))
    .execute();
}

export async function updateProposal(
  context: MemberContext,
  runId: string,
  { dropped, ...pair }: ProposalChange,
): Promise<Proposal> {
  const { db, orgId } = context;
  const run = await getManagedRun(context, runId, { forUpdate: true });
  const proposal = await selectProposals(context, runId)
    .where((eb) => eb.and(pair))
    .executeTakeFirstOrThrow(() => new NotFoundError('proposal'));
  assertRunStatus(run, 'ready');

  await db
    .updateTable('autoFillProposals')
    .set({ dropped })
    .where((eb) =>
      eb.and({ orgId, autoFillId: runId, sequence: proposal.sequence }),
    )
    .execute();
  await refreshWorkload(context, run, proposal.memberId);
  return { ...proposal, dropped };
}
