import type {
  WeekCopyResult,
  WeekPublishResult,
  WeekScope,
} from '@rotaloom/core/contract/weekOverview';
import { assertManagesLocations } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import { ensureRotas } from '../rotas/createRotas';
import { copyLastWeek } from '../rotas/fillSources';
import { publishRotas } from '../rotas/publishRotas';
import { listCopyableLocationIds, selectRotasWithShifts } from './weekOverview';

export async function copyWeek(
  context: MemberContext,
  { withPeople, ...scope }: WeekScope & { withPeople: boolean },
): Promise<WeekCopyResult> {
  await assertManagesLocations(context, scope.locationIds);
  await lockStructureShared(context);
  const locationIds = await listCopyableLocationIds(context, scope);
  const rotas = await ensureRotas(
    context,
    locationIds.map((locationId) => ({
      locationId,
      weekStart: scope.weekStart,
    })),
  );
  const { createdShiftIds, skipped } = await copyLastWeek(context, rotas, {
    withPeople,
  });
  return { createdCount: createdShiftIds.length, skipped };
}

export async function publishWeek(
  context: MemberContext,
  scope: WeekScope,
): Promise<WeekPublishResult> {
  await assertManagesLocations(context, scope.locationIds);
  const rotas = await selectRotasWithShifts(context, scope).execute();
  return {
    ...(await publishRotas(
      context,
      rotas.map((rota) => rota.id),
    )),
    rotaCount: rotas.length,
  };
}
