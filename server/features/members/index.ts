import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { activateWorkers } from './activation';
import {
  countUnsentInvitations,
  inviteMember,
  resendInvitation,
  sendUnsentInvitations,
} from './invitations';
import { listEditableMemberIds, listMembers } from './list';
import { getMember, getVisibleMember } from './queries';
import { removeMember } from './removal';
import { addToMembers, borrowWorker } from './staffing';
import { updateMembers } from './updates';

export const membersFeature: Feature = {
  routes: [
    defineRoute(memberEndpoints.list, (context, { query }) =>
      listMembers(context, query),
    ),
    defineRoute(memberEndpoints.listEditableIds, (context, { query }) =>
      listEditableMemberIds(context, query),
    ),
    defineRoute(memberEndpoints.get, (context, { params }) =>
      getVisibleMember(context, params.id),
    ),
    defineRoute(memberEndpoints.invite, (context, { body }) =>
      inviteMember(context, body),
    ),
    defineRoute(memberEndpoints.update, async (context, { params, body }) => {
      await updateMembers(context, [{ ...body, id: params.id }]);
      return getMember(context, params.id);
    }),
    defineRoute(memberEndpoints.remove, async (context, { params }) => {
      await removeMember(context, params.id);
      return getMember(context, params.id);
    }),
    defineRoute(memberEndpoints.activate, (context, { body }) =>
      activateWorkers(context, body.memberIds),
    ),
    defineRoute(memberEndpoints.addToMany, (context, { body }) =>
      addToMembers(context, body),
    ),
    defineRoute(memberEndpoints.borrow, (context, { params, body }) =>
      borrowWorker(context, params.id, body.locationId),
    ),
    defineRoute(memberEndpoints.resendInvitation, (context, { params }) =>
      resendInvitation(context, params.id),
    ),
    defineRoute(memberEndpoints.countUnsentInvitations, countUnsentInvitations),
    defineRoute(memberEndpoints.sendInvitations, sendUnsentInvitations),
  ],
};
