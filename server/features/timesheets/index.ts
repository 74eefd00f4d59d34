import type { Feature } from '../../platform/feature';

export const timesheetsFeature: Feature = {};
