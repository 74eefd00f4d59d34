import { coverEndpoints } from '@rotaloom/core/contract/cover';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { countCoverIssues, listCoverShifts } from './board';
import { listExpiredOfferShifts } from './expiredOffers';
import { nudgeAssignee } from './nudges';
import {
  listUnqualifiedShifts,
  releaseUnqualifiedShifts,
} from './unqualifiedShifts';
import { copyWeek, publishWeek } from './weekActions';
import { listLocationWeeks, listUpcomingWeeks } from './weekOverview';

export const coverFeature: Feature = {
  routes: [
    defineRoute(coverEndpoints.list, (context, { query }) =>
      listCoverShifts(context, query),
    ),
    defineRoute(coverEndpoints.countIssues, (context, { query }) =>
      countCoverIssues(context, query),
    ),
    defineRoute(coverEndpoints.listExpiredOffers, (context, { query }) =>
      listExpiredOfferShifts(context, query),
    ),
    defineRoute(
      coverEndpoints.listUnqualifiedShifts,
      (context, { params, query }) =>
        listUnqualifiedShifts(context, params.id, query.cursor),
    ),
    defineRoute(
      coverEndpoints.releaseUnqualifiedShifts,
      (context, { params }) => releaseUnqualifiedShifts(context, params.id),
    ),
    defineRoute(coverEndpoints.nudge, async (context, { params }) => {
      await nudgeAssignee(context, params.id);
      return { nudgedAt: context.now };
    }),
    defineRoute(weekOverviewEndpoints.list, (context, { query }) =>
      listLocationWeeks(context, query),
    ),
    defineRoute(weekOverviewEndpoints.listUpcoming, async (context) => ({
      weeks: await listUpcomingWeeks(context),
    })),
    defineRoute(weekOverviewEndpoints.copyLastWeek, (context, { body }) =>
      copyWeek(context, body),
    ),
    defineRoute(weekOverviewEndpoints.publish, (context, { body }) =>
      publishWeek(context, body),
    ),
  ],
};
