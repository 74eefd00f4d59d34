import type { Feature } from '../../platform/feature';

export const timeOffFeature: Feature = {};
