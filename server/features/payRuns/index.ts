import type { Feature } from '../../platform/feature';

export const payRunsFeature: Feature = {};
