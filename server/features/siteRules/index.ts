import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { createBar, deleteBar, listBars } from './bars';
import { getSiteRules, setRequiredTypes } from './requiredTypes';

export const siteRulesFeature: Feature = {
  routes: [
    defineRoute(siteRuleEndpoints.get, (context, { params }) =>
      getSiteRules(context, params.id),
    ),
    defineRoute(siteRuleEndpoints.update, (context, { params, body }) =>
      setRequiredTypes(context, params.id, body.requiredComplianceTypeIds),
    ),
    defineRoute(siteRuleEndpoints.listBars, (context, { params, query }) =>
      listBars(context, params.id, query.cursor),
    ),
    defineRoute(siteRuleEndpoints.createBar, (context, { params, body }) =>
      createBar(context, params.id, body),
    ),
    defineRoute(siteRuleEndpoints.deleteBar, (context, { params }) =>
      deleteBar(context, params.id),
    ),
  ],
};
