import type { Feature } from '../../platform/feature';

export const complianceFeature: Feature = {};
