import type { Feature } from '../../platform/feature';

export const rotasFeature: Feature = {};
