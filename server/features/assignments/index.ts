import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { acceptOffersForMembers } from './bulkAcceptance';
import { assignMember, cancelAssignment } from './managerActions';
import { listAssignments } from './queries';
import { acceptAssignment, declineAssignment } from './responses';
import { listUnansweredOffers } from './unansweredOffers';

export const assignmentsFeature: Feature = {
  routes: [
    defineRoute(assignmentEndpoints.list, (context, { query }) =>
      listAssignments(context, query),
    ),
    defineRoute(assignmentEndpoints.create, (context, { body }) =>
      assignMember(context, body),
    ),
    defineRoute(assignmentEndpoints.accept, (context, { params, body }) =>
      acceptAssignment(context, params.id, body),
    ),
    defineRoute(
      assignmentEndpoints.listUnanswered,
      (context, { params, query }) =>
        listUnansweredOffers(context, params.id, query.cursor),
    ),
    defineRoute(assignmentEndpoints.acceptMany, (context, { body }) =>
      acceptOffersForMembers(context, body),
    ),
    defineRoute(assignmentEndpoints.decline, (context, { params, body }) =>
      declineAssignment(context, params.id, body.reason),
    ),
    defineRoute(assignmentEndpoints.cancel, (context, { params, body }) =>
      cancelAssignment(context, params.id, body.reason),
    ),
  ],
};
