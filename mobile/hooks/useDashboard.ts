import {
  dashboardEndpoints,
  type Dashboard,
} from '@rotaloom/core/contract/dashboard';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

export function useDashboard(): UseQueryResult<Dashboard> {
  return useApiQuery(dashboardEndpoints.get, {});
}

export function useApprovalCount(): number {
  const counts = useDashboard().data?.approvalCounts;
  return counts ? Object.values(counts).reduce((sum, count) => sum + count) : 0;
}
