import type { Feature } from '../../platform/feature';

export const upliftsFeature: Feature = {};
