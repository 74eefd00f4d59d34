import { repricingEndpoints } from '@rotaloom/core/contract/repricing';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { applyRepricing } from './apply';
import { previewRepricing } from './plan';

export const repricingFeature: Feature = {
  routes: [
    defineRoute(repricingEndpoints.preview, (context, { query }) =>
      previewRepricing(context, query),
    ),
    defineRoute(repricingEndpoints.apply, (context, { body }) =>
      applyRepricing(context, body),
    ),
  ],
};
