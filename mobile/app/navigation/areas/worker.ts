import { ShiftDetailScreen } from '@/app/pages/shift-detail';
import { BoardScreen } from '@/app/tabs/board';
import { MyShiftsScreen } from '@/app/tabs/shifts';
import { useApprovalCount } from '@/hooks/useDashboard';
import { usePendingOfferCount } from '@/hooks/useMyAssignments';
import { useIncomingSwapCount } from '@/hooks/useSwaps';
import type { Area } from '../area';
import { getOfficeScreen } from '../getOfficeScreen';

type ApprovalsTab = 'swaps' | 'documents' | 'timeOff' | 'requests';

export type WorkerRoutes = {
  Shifts: undefined;
  Board: { tab?: 'available' | 'mine' } | undefined;
  Approvals: { tab?: ApprovalsTab } | undefined;
  ShiftDetail: { shiftId: string };
};

export const workerArea: Area<WorkerRoutes> = {
  tabs: {
    Shifts: {
      component: MyShiftsScreen,
      useBadgeCount: usePendingOfferCount,
    },
    Board: { component: BoardScreen, useBadgeCount: useIncomingSwapCount },
    Approvals: {
      component: getOfficeScreen('ApprovalsScreen'),
      useBadgeCount: useApprovalCount,
    },
  },
  pages: {
    ShiftDetail: {
      component: ShiftDetailScreen,
      path: 'shifts/:shiftId',
      title: 'Shift detail',
      access: 'member',
      railItem: 'Shifts',
    },
  },
  notifications: {
    shifts_opened: () => ({ name: 'Board', params: { tab: 'available' } }),
    swap_posted: () => ({ name: 'Board', params: { tab: 'available' } }),
    claim_rejected: () => ({ name: 'Board', params: { tab: 'available' } }),
    swap_offered: () => ({ name: 'Board', params: { tab: 'mine' } }),
    swap_updated: () => ({ name: 'Board', params: { tab: 'mine' } }),
    swap_pending_approval: () => ({
      name: 'Approvals',
      params: { tab: 'swaps' },
    }),
    shift_claimed: (shiftId) => ({ name: 'Rota', params: { shiftId } }),
    shift_swapped: (shiftId) => ({ name: 'Rota', params: { shiftId } }),
  },
};
