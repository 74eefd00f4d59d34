import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { getManagedRota } from '../booking/rotaSummaries';
import { getTemplate } from '../templates/queries';
import { createRota } from './createRotas';
import { addStaffedShifts } from './fillRotas';
import { applyTemplateSlots, copyLastWeek } from './fillSources';
import { publishRotas } from './publishRotas';
import { listRotas, loadRotaDetail } from './queries';
import { removeDraftShifts } from './removeShifts';

export const rotasFeature: Feature = {
  routes: [
    defineRoute(rotaEndpoints.list, (context, { query }) =>
      listRotas(context, query),
    ),
    defineRoute(rotaEndpoints.get, async (context, { params }) =>
      loadRotaDetail(context, await getManagedRota(context, params.id)),
    ),
    defineRoute(rotaEndpoints.create, async (context, { body }) =>
      loadRotaDetail(context, await createRota(context, body)),
    ),
    defineRoute(rotaEndpoints.publish, async (context, { params }) => {
      await getManagedRota(context, params.id);
      const result = await publishRotas(context, [params.id]);
      const publishedRota = await getManagedRota(context, params.id);
      return { ...(await loadRotaDetail(context, publishedRota)), ...result };
    }),
    defineRoute(
      rotaEndpoints.copyLastWeek,
      async (context, { params, body }) => {
        const rota = await getManagedRota(context, params.id);
        const result = await copyLastWeek(context, [rota], body);
        return { ...(await loadRotaDetail(context, rota)), ...result };
      },
    ),
    defineRoute(
      rotaEndpoints.applyTemplate,
      async (context, { params, body }) => {
        const rota = await getManagedRota(context, params.id);
        const { slots } = await getTemplate(context, body.templateId);
        const result = await applyTemplateSlots(context, rota, slots);
        return { ...(await loadRotaDetail(context, rota)), ...result };
      },
    ),
    defineRoute(rotaEndpoints.addShifts, async (context, { params, body }) => {
      const rota = await getManagedRota(context, params.id);
      const result = await addStaffedShifts(context, rota, body.shifts);
      return { ...(await loadRotaDetail(context, rota)), ...result };
    }),
    defineRoute(
      rotaEndpoints.removeShifts,
      async (context, { params, body }) => {
        const rota = await getManagedRota(context, params.id);
        await removeDraftShifts(context, rota.id, body.shiftIds);
        return loadRotaDetail(context, rota);
      },
    ),
  ],
};
