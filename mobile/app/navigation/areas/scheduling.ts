import type { Area } from '../area';

export type SchedulingRoutes = {
  Rota: { locationId?: string; weekStart?: string } | undefined;
};

export const schedulingArea: Area<SchedulingRoutes> = {};
