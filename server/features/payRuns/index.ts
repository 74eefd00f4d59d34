import { earningsEndpoints } from '@rotaloom/core/contract/earnings';
import {
  chargeRunEndpoints,
  payCodeEndpoints,
  payRunEndpoints,
  RUN_ENDPOINTS_BY_KIND,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { Feature } from '../../platform/feature';
import { defineRoute, type Route } from '../../platform/http/route';
import { createRun } from './createRun';
import { getEarnings } from './earnings';
import { exportChargeRun, exportPayRun } from './files';
import { getPayCodes, updatePayCodes } from './payCodes';
import { previewRun } from './preview';
import { getRun, listRunAccounts, listRunLines, listRuns } from './queries';

function defineRunRoutes(kind: RunKind): Route[] {
  const endpoints = RUN_ENDPOINTS_BY_KIND[kind];
  return [
    defineRoute(endpoints.list, (context, { query }) =>
      listRuns(context, kind, query.cursor),
    ),
    defineRoute(endpoints.preview, (context, { query }) =>
      previewRun(context, kind, query),
    ),
    defineRoute(endpoints.create, (context, { body }) =>
      createRun(context, kind, body),
    ),
    defineRoute(endpoints.get, (context, { params }) =>
      getRun(context, kind, params.id),
    ),
    defineRoute(endpoints.listAccounts, (context, { params, query }) =>
      listRunAccounts(context, kind, params.id, query),
    ),
  ];
}

export const payRunsFeature: Feature = {
  routes: [
    ...defineRunRoutes('pay'),
    ...defineRunRoutes('charge'),
    defineRoute(payRunEndpoints.listLines, (context, { params, query }) =>
      listRunLines(context, 'pay', params.id, {
        ...query,
        accountId: query.memberId,
      }),
    ),
    defineRoute(chargeRunEndpoints.listLines, (context, { params, query }) =>
      listRunLines(context, 'charge', params.id, {
        ...query,
        accountId: query.clientId,
      }),
    ),
    defineRoute(payRunEndpoints.export, (context, { params, query }) =>
      exportPayRun(context, params.id, query.format),
    ),
    defineRoute(chargeRunEndpoints.export, (context, { params, query }) =>
      exportChargeRun(context, params.id, query),
    ),
    defineRoute(payCodeEndpoints.get, getPayCodes),
    defineRoute(payCodeEndpoints.update, (context, { body }) =>
      updatePayCodes(context, body),
    ),
    defineRoute(earningsEndpoints.get, (context, { query }) =>
      getEarnings(context, query),
    ),
  ],
};
