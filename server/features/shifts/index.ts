import type { Feature } from '../../platform/feature';

export const shiftsFeature: Feature = {};
