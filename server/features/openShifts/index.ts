import type { Feature } from '../../platform/feature';

export const openShiftsFeature: Feature = {};
