import { swapEndpoints } from '@rotaloom/core/contract/swaps';
import { z } from 'zod';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { defineTask, defineTaskHandler } from '../../platform/jobs/task';
import type { Services } from '../../platform/services';
import { expireSwaps } from './closeSwaps';
import { acceptSwap, approveSwap, rejectSwap } from './decisions';
import { listSwaps } from './lists';
import { cancelSwap, createSwap, proposeTrade } from './offers';
import { buildSwapResponse } from './responses';

function expireAllSwaps(services: Services): Promise<void> {
  return runInEveryOrganisation(services, ['swaps'], expireSwaps);
}

export const swapsFeature: Feature = {
  routes: [
    defineRoute(swapEndpoints.list, (context, { query }) =>
      listSwaps(context, query),
    ),
    defineRoute(swapEndpoints.create, async (context, { body }) =>
      buildSwapResponse(context, await createSwap(context, body)),
    ),
    defineRoute(swapEndpoints.accept, async (context, { params, body }) =>
      buildSwapResponse(
        context,
        await acceptSwap(context, params.id, body.seen),
      ),
    ),
    defineRoute(swapEndpoints.proposeTrade, async (context, { params, body }) =>
      buildSwapResponse(
        context,
        await proposeTrade(context, params.id, body.assignmentId),
      ),
    ),
    defineRoute(swapEndpoints.approve, async (context, { params }) =>
      buildSwapResponse(context, await approveSwap(context, params.id)),
    ),
    defineRoute(swapEndpoints.reject, async (context, { params, body }) =>
      buildSwapResponse(
        context,
        await rejectSwap(context, params.id, body.reason),
      ),
    ),
    defineRoute(swapEndpoints.cancel, async (context, { params }) =>
      buildSwapResponse(context, await cancelSwap(context, params.id)),
    ),
  ],
  taskHandlers: [
    defineTaskHandler(
      defineTask('expire_swaps', z.object({})),
      expireAllSwaps,
      { intervalMinutes: 5 },
    ),
  ],
  runNightlyStep: expireAllSwaps,
};
