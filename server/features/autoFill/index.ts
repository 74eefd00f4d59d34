import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { applyRun, undoRun } from './apply';
import { autoFillHandler, deleteExpiredRuns, recoveryHandler } from './job';
import { getRunDetail, listUnfilledShifts, listWorkloads } from './preview';
import { listProposals, updateProposal } from './proposals';
import { cancelRun, createRun, listRuns } from './runs';

export const autoFillFeature: Feature = {
  routes: [
    defineRoute(autoFillEndpoints.create, (context, { body }) =>
      createRun(context, body),
    ),
    defineRoute(autoFillEndpoints.list, (context, { query }) =>
      listRuns(context, query),
    ),
    defineRoute(autoFillEndpoints.get, (context, { params }) =>
      getRunDetail(context, params.id),
    ),
    defineRoute(autoFillEndpoints.listProposals, (context, { params, query }) =>
      listProposals(context, params.id, query),
    ),
    defineRoute(autoFillEndpoints.updateProposal, (context, { params, body }) =>
      updateProposal(context, params.id, body),
    ),
    defineRoute(
      autoFillEndpoints.listUnfilledShifts,
      (context, { params, query }) =>
        listUnfilledShifts(context, params.id, query.cursor),
    ),
    defineRoute(autoFillEndpoints.listWorkloads, (context, { params, query }) =>
      listWorkloads(context, params.id, query.cursor),
    ),
    defineRoute(autoFillEndpoints.cancel, (context, { params }) =>
      cancelRun(context, params.id),
    ),
    defineRoute(autoFillEndpoints.apply, async (context, { params }) => {
      const skipped = await applyRun(context, params.id);
      return { ...(await getRunDetail(context, params.id)), skipped };
    }),
    defineRoute(autoFillEndpoints.undo, (context, { params }) =>
      undoRun(context, params.id),
    ),
  ],
  taskHandlers: [autoFillHandler, recoveryHandler],
  runNightlyStep: deleteExpiredRuns,
};
