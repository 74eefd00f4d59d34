import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  createComplianceType,
  deleteComplianceType,
  updateComplianceType,
} from './actions';
import { listComplianceTypes } from './queries';

export const complianceTypesFeature: Feature = {
  routes: [
    defineRoute(complianceTypeEndpoints.list, (context, { query }) =>
      listComplianceTypes(context, query.cursor),
    ),
    defineRoute(complianceTypeEndpoints.create, (context, { body }) =>
      createComplianceType(context, body),
    ),
    defineRoute(complianceTypeEndpoints.update, (context, { params, body }) =>
      updateComplianceType(context, params.id, body),
    ),
    defineRoute(complianceTypeEndpoints.delete, (context, { params }) =>
      deleteComplianceType(context, params.id),
    ),
  ],
};
