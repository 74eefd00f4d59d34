import { upliftEndpoints } from '@rotaloom/core/contract/uplifts';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  createUplift,
  deleteUplift,
  listUplifts,
  updateUplift,
} from './uplifts';

export const upliftsFeature: Feature = {
  routes: [
    defineRoute(upliftEndpoints.list, (context, { query }) =>
      listUplifts(context, query.cursor),
    ),
    defineRoute(upliftEndpoints.create, (context, { body }) =>
      createUplift(context, body),
    ),
    defineRoute(upliftEndpoints.update, (context, { params, body }) =>
      updateUplift(context, params.id, body),
    ),
    defineRoute(upliftEndpoints.delete, (context, { params }) =>
      deleteUplift(context, params.id),
    ),
  ],
};
