import type { Feature } from '../../platform/feature';

export const organisationsFeature: Feature = {};
