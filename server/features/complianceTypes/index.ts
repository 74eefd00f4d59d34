import type { Feature } from '../../platform/feature';

export const complianceTypesFeature: Feature = {};
