import type { Area } from '../area';

export type BoardTab = 'open' | 'swaps' | 'mine';
export type ApprovalsTab = 'swaps' | 'documents' | 'timeOff' | 'requests';

export type WorkerRoutes = {
  Shifts: undefined;
  Board: { tab?: BoardTab } | undefined;
  Approvals: { tab?: ApprovalsTab } | undefined;
  ShiftDetail: { shiftId: string };
};

export const workerArea: Area<WorkerRoutes> = {};
