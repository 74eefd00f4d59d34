import { reportEndpoints } from '@rotaloom/core/contract/reports';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { getReport } from './report';

export const reportsFeature: Feature = {
  routes: [
    defineRoute(reportEndpoints.get, (context, { query }) =>
      getReport(context, query),
    ),
  ],
};
