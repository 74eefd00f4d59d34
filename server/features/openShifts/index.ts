import { openShiftEndpoints } from '@rotaloom/core/contract/openShifts';
import { z } from 'zod';
import { runInEveryOrganisation } from '../../platform/actions/organisationAction';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { defineTask, defineTaskHandler } from '../../platform/jobs/task';
import type { Services } from '../../platform/services';
import { claimShift } from './claimShift';
import { rejectStaleClaims } from './closeClaims';
import { approveClaim, rejectClaim, withdrawClaim } from './decideClaims';
import { listOpenShifts, listPendingClaims } from './lists';
import { setRotaOpenMode, setShiftOpenMode } from './openModes';

function rejectAllStaleClaims(services: Services): Promise<void> {
  return runInEveryOrganisation(services, ['shifts'], rejectStaleClaims);
}

export const openShiftsFeature: Feature = {
  routes: [
    defineRoute(openShiftEndpoints.list, (context, { query }) =>
      listOpenShifts(context, query.cursor),
    ),
    defineRoute(openShiftEndpoints.openShift, (context, { params, body }) =>
      setShiftOpenMode(context, params.id, body.open),
    ),
    defineRoute(openShiftEndpoints.openWeek, (context, { params, body }) =>
      setRotaOpenMode(context, params.id, body.open),
    ),
    defineRoute(openShiftEndpoints.claim, (context, { params, body }) =>
      claimShift(context, params.id, body.seen),
    ),
    defineRoute(openShiftEndpoints.listClaims, (context, { query }) =>
      listPendingClaims(context, query),
    ),
    defineRoute(openShiftEndpoints.approveClaim, (context, { params }) =>
      approveClaim(context, params.id),
    ),
    defineRoute(openShiftEndpoints.rejectClaim, (context, { params }) =>
      rejectClaim(context, params.id),
    ),
    defineRoute(openShiftEndpoints.withdrawClaim, (context, { params }) =>
      withdrawClaim(context, params.id),
    ),
  ],
  taskHandlers: [
    defineTaskHandler(
      defineTask('reject_stale_claims', z.object({})),
      rejectAllStaleClaims,
      { intervalMinutes: 5 },
    ),
  ],
  runNightlyStep: rejectAllStaleClaims,
};
