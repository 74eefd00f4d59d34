import type { Area } from '../area';

export type CoverRoutes = {
  Home: undefined;
  CoverBoard: { issue?: string } | undefined;
  WeekOverview: { weekStart?: string } | undefined;
  AutoFill: { weekStart?: string; locationId?: string } | undefined;
  AutoFillRun: { autoFillId: string };
  Availability: undefined;
  MyTimeOff: undefined;
  TeamTimeOff: undefined;
};

export const coverArea: Area<CoverRoutes> = {};
