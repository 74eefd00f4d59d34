import type { Feature } from '../../platform/feature';

export const calendarFeature: Feature = {};
