import { rotaEndpoints, type FilledRota } from '@rotaloom/core/contract/rotas';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructureShared } from '../../platform/actions/structureLock';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { getManagedRota, type RotaSummary } from '../booking/rotaSummaries';
import { getTemplate } from '../templates/queries';
import { createRota } from './createRotas';
import { addStaffedShifts, type FillResult } from './fillRotas';
import { applyTemplate, copyLastWeek } from './fillSources';
import { publishRotas } from './publishRotas';
import { listRotas } from './queries';
import { removeDraftShifts } from './removeShifts';
import { getRotaDetail } from './rotaDetail';

async function fillRota(
  context: MemberContext,
  rotaId: string,
  addShifts: (rota: RotaSummary) => Promise<FillResult>,
): Promise<FilledRota> {
  await lockStructureShared(context);
  const rota = await getManagedRota(context, rotaId);
  const result = await addShifts(rota);
  return { ...(await getRotaDetail(context, rotaId)), ...result };
}

export const rotasFeature: Feature = {
  routes: [
    defineRoute(rotaEndpoints.list, (context, { query }) =>
      listRotas(context, query),
    ),
    defineRoute(rotaEndpoints.get, (context, { params }) =>
      getRotaDetail(context, params.id),
    ),
    defineRoute(rotaEndpoints.create, async (context, { body }) => {
      const { id } = await createRota(context, body);
      return getRotaDetail(context, id);
    }),
    defineRoute(rotaEndpoints.publish, async (context, { params }) => {
      await getManagedRota(context, params.id);
      const result = await publishRotas(context, [params.id]);
      return { ...(await getRotaDetail(context, params.id)), ...result };
    }),
    defineRoute(rotaEndpoints.copyLastWeek, (context, { params, body }) =>
      fillRota(context, params.id, (rota) =>
        copyLastWeek(context, [rota], body),
      ),
    ),
    defineRoute(rotaEndpoints.applyTemplate, (context, { params, body }) =>
      fillRota(context, params.id, async (rota) =>
        applyTemplate(
          context,
          rota,
          await getTemplate(context, body.templateId),
        ),
      ),
    ),
    defineRoute(rotaEndpoints.addShifts, (context, { params, body }) =>
      fillRota(context, params.id, (rota) =>
        addStaffedShifts(context, rota, body.shifts),
      ),
    ),
    defineRoute(
      rotaEndpoints.removeShifts,
      async (context, { params, body }) => {
        const rota = await getManagedRota(context, params.id);
        await removeDraftShifts(context, rota.id, body.shiftIds);
        return getRotaDetail(context, rota.id);
      },
    ),
  ],
};
