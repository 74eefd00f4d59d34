import { randomUUID } from 'node:crypto';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { createLocations, updateLocations } from './actions';
import { getLocation, listLocations } from './queries';

export const locationsFeature: Feature = {
  routes: [
    defineRoute(locationEndpoints.list, (context, { query }) =>
      listLocations(context, query),
    ),
    defineRoute(locationEndpoints.get, (context, { params }) =>
      getLocation(context, params.id),
    ),
    defineRoute(locationEndpoints.create, async (context, { body }) => {
      const id = randomUUID();
      await createLocations(context, [{ ...body, id }]);
      return getLocation(context, id);
    }),
    defineRoute(locationEndpoints.update, async (context, { params, body }) => {
      await updateLocations(context, [{ ...body, id: params.id }]);
      return getLocation(context, params.id);
    }),
  ],
};
