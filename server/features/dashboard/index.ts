import {
  dashboardEndpoints,
  type Dashboard,
} from '@rotaloom/core/contract/dashboard';
import type { MemberContext } from '../../platform/actions/context';
import { countRows } from '../../platform/database/pagination';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { selectManagedDocuments } from '../compliance/overview';
import { countVacancies } from '../cover/board';
import { countUploadsToReview } from '../documents/uploadQueries';
import { countPendingClaims } from '../openShifts/lists';
import { countSwapApprovals } from '../swaps/lists';
import { countTimeOffApprovals } from '../timeOff/queries';

/** Each figure is counted with the query of the list that it leads to. */
async function getDashboard(context: MemberContext): Promise<Dashboard> {
  const [
    vacancyCount,
    expiringDocumentCount,
    swaps,
    documents,
    timeOff,
    requests,
  ] = await Promise.all([
    countVacancies(context),
    countRows(
      context.db,
      selectManagedDocuments(context, { status: 'expiring' }),
    ),
    countSwapApprovals(context),
    countUploadsToReview(context),
    countTimeOffApprovals(context),
    countPendingClaims(context),
  ]);
  return {
    vacancyCount,
    expiringDocumentCount,
    approvalCounts: { swaps, documents, timeOff, requests },
  };
}

export const dashboardFeature: Feature = {
  routes: [defineRoute(dashboardEndpoints.get, getDashboard)],
};
