import type { Feature } from '../../platform/feature';

export const autoFillFeature: Feature = {};
