import { timeOffEndpoints } from '@rotaloom/core/contract/timeOff';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { approveTimeOff, cancelTimeOff, rejectTimeOff } from './decisions';
import { listMemberConflicts, listTimeOff } from './queries';
import { createTimeOff } from './requests';

export const timeOffFeature: Feature = {
  routes: [
    defineRoute(timeOffEndpoints.list, (context, { query }) =>
      listTimeOff(context, query),
    ),
    defineRoute(
      timeOffEndpoints.listConflicts,
      async (context, { params, query }) => ({
        conflicts: await listMemberConflicts(context, {
          ...query,
          memberId: params.id,
        }),
      }),
    ),
    defineRoute(timeOffEndpoints.create, (context, { body }) =>
      createTimeOff(context, body),
    ),
    defineRoute(timeOffEndpoints.approve, (context, { params }) =>
      approveTimeOff(context, params.id),
    ),
    defineRoute(timeOffEndpoints.reject, (context, { params, body }) =>
      rejectTimeOff(context, params.id, body.reason),
    ),
    defineRoute(timeOffEndpoints.cancel, (context, { params }) =>
      cancelTimeOff(context, params.id),
    ),
  ],
};
