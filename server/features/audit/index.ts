import { auditEndpoints } from '@rotaloom/core/contract/audit';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  listAuditEntries,
  listMemberHistory,
  listShiftHistory,
} from './history';

export const auditFeature: Feature = {
  routes: [
    defineRoute(auditEndpoints.list, (context, { query }) =>
      listAuditEntries(context, query),
    ),
    defineRoute(auditEndpoints.listForShift, (context, { params, query }) =>
      listShiftHistory(context, params.id, query.cursor),
    ),
    defineRoute(auditEndpoints.listForMember, (context, { params, query }) =>
      listMemberHistory(context, params.id, query.cursor),
    ),
  ],
};
