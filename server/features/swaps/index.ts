import type { Feature } from '../../platform/feature';

export const swapsFeature: Feature = {};
