import {
  autoFillEndpoints,
  type AutoFill,
  type AutoFillDetail,
  type Proposal,
} from '@rotaloom/core/contract/autoFills';
import type { WeekScope } from '@rotaloom/core/contract/weekOverview';
import { planWeek } from '@rotaloom/server/features/autoFill/planWeek';
import type { ServerHandle, TestMember } from './agency';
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

/** A ready run with its first page of proposals. It plans in this thread, because starting one is slow. */
export async function createPlan(
  { services: { settings, clock } }: ServerHandle,
  manager: TestMember,
  scope?: Partial<WeekScope>,
): Promise<AutoFillDetail & { proposals: Proposal[] }> {
  const run = await startAutoFill(manager, scope);
  await planWeek(
    { run, databaseUrl: settings.DATABASE_URL, now: clock.getNow() },
    () => {},
  );
  const { items } = await manager.call(autoFillEndpoints.listProposals, {
    params: { id: run.id },
  });
  return { ...(await getAutoFill(manager, run)), proposals: items };
}

export function applyPlan(manager: TestMember, { id }: { id: string }) {
  return manager.call(autoFillEndpoints.apply, { params: { id } });
}
