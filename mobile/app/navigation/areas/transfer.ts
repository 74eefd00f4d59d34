import type { Area } from '../area';

export type TransferRoutes = {
  Import: undefined;
};

export const transferArea: Area<TransferRoutes> = {};
