import type { Area } from '../area';

export type CoverRoutes = {
  Home: undefined;
};

export const coverArea: Area<CoverRoutes> = {};
