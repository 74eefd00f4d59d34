import type { Area } from '../area';

export type WorkerRoutes = {
  Shifts: undefined;
  Board: undefined;
  Approvals: undefined;
  ShiftDetail: { shiftId: string };
};

export const workerArea: Area<WorkerRoutes> = {};
