import type { Feature } from '../../platform/feature';

export const templatesFeature: Feature = {};
