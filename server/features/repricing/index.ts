import type { Feature } from '../../platform/feature';

export const repricingFeature: Feature = {};
