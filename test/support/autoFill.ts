import {
  autoFillEndpoints,
  type AutoFill,
  type AutoFillDetail,
  type Proposal,
} from '@rotaloom/core/contract/autoFills';
import type { WeekScope } from '@rotaloom/core/contract/weekOverview';
import type { TestMember } from './agency';
import { DEFAULT_WEEK_START } from './scheduling';

export function startAutoFill(
  manager: TestMember,
  scope: Partial<WeekScope> = {},
): Promise<AutoFill> {
  return manager.call(autoFillEndpoints.create, {
    body: { weekStart: DEFAULT_WEEK_START, ...scope },
  });
}

export function getAutoFill(
  manager: TestMember,
  { id }: { id: string },
): Promise<AutoFillDetail> {
  return manager.call(autoFillEndpoints.get, { params: { id } });
}

/** Starts a run, executes its job, and returns it with its first page of proposals. */
export async function createPlan(
  server: { runJobs(): Promise<void> },
  manager: TestMember,
  scope?: Partial<WeekScope>,
): Promise<AutoFillDetail & { proposals: Proposal[] }> {
  const { id } = await startAutoFill(manager, scope);
  await server.runJobs();
  const { items } = await manager.call(autoFillEndpoints.listProposals, {
    params: { id },
  });
  return { ...(await getAutoFill(manager, { id })), proposals: items };
}

export function applyPlan(manager: TestMember, { id }: { id: string }) {
  return manager.call(autoFillEndpoints.apply, { params: { id } });
}
