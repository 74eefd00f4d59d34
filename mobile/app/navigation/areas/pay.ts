import type { Area } from '../area';

export type PayRoutes = {
  Timesheets: undefined;
};

export const payArea: Area<PayRoutes> = {};
