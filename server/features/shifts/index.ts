import { shiftEndpoints } from '@rotaloom/core/contract/shifts';
import { lockStructureShared } from '../../platform/actions/structureLock';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { getManagedRota } from '../booking/rotaSummaries';
import { getManagedShiftSummary } from '../booking/shiftSummaries';
import { refreshBoard } from './board';
import { cancelShift } from './cancelShift';
import { listCandidates } from './candidates';
import { createShifts } from './insertShifts';
import { getManagedShift } from './managedShifts';
import { listRecentTimes, listShifts } from './queries';
import { getShiftDetail } from './shiftDetail';
import { updateShifts } from './updateShifts';

export const shiftsFeature: Feature = {
  routes: [
    defineRoute(shiftEndpoints.list, (context, { query }) =>
      listShifts(context, query),
    ),
    defineRoute(shiftEndpoints.get, (context, { params }) =>
      getShiftDetail(context, params.id),
    ),
    defineRoute(shiftEndpoints.create, async (context, { body }) => {
      await lockStructureShared(context);
      const [shift] = await createShifts(
        context,
        await getManagedRota(context, body.rotaId),
        [body],
      );
      if (!shift)
        throw new Error(`No shift was created in rota ${body.rotaId}`);
      await refreshBoard(context, [shift.id]);
      return getManagedShift(context, shift.id);
    }),
    defineRoute(shiftEndpoints.update, async (context, { params, body }) => {
      await getManagedShiftSummary(context, params.id);
      await updateShifts(context, [{ shiftId: params.id, changes: body }]);
      return getManagedShift(context, params.id);
    }),
    defineRoute(shiftEndpoints.cancel, async (context, { params, body }) => {
      await getManagedShiftSummary(context, params.id);
      await cancelShift(context, params.id, body.reason);
      return getManagedShift(context, params.id);
    }),
    defineRoute(shiftEndpoints.listCandidates, (context, { params, query }) =>
      listCandidates(context, params.id, query),
    ),
    defineRoute(shiftEndpoints.listRecentTimes, (context, { params }) =>
      listRecentTimes(context, params.id),
    ),
  ],
};
