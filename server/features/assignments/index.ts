import type { Feature } from '../../platform/feature';

export const assignmentsFeature: Feature = {};
