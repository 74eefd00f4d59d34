import type { Feature } from '../../platform/feature';

export const siteRulesFeature: Feature = {};
