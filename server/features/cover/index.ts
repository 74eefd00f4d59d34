import type { Feature } from '../../platform/feature';

export const coverFeature: Feature = {};
