import type { Feature } from '../../platform/feature';

export const clientsFeature: Feature = {};
