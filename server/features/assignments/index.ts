import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { assignMember, cancelAssignment } from './managerActions';
import { listAssignments } from './queries';
import { acceptAssignment, declineAssignment } from './responses';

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
    defineRoute(assignmentEndpoints.decline, (context, { params, body }) =>
      declineAssignment(context, params.id, body.reason),
    ),
    defineRoute(assignmentEndpoints.cancel, (context, { params, body }) =>
      cancelAssignment(context, params.id, body.reason),
    ),
  ],
};
