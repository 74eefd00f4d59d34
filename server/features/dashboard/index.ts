import type { Feature } from '../../platform/feature';

export const dashboardFeature: Feature = {};
