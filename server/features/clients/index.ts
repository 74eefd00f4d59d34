import { clientEndpoints } from '@rotaloom/core/contract/clients';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  createClient,
  deleteClient,
  setChargeRate,
  updateClient,
} from './actions';
import { getClient, listClients } from './queries';

export const clientsFeature: Feature = {
  routes: [
    defineRoute(clientEndpoints.list, (context, { query }) =>
      listClients(context, query),
    ),
    defineRoute(clientEndpoints.get, (context, { params }) =>
      getClient(context, params.id),
    ),
    defineRoute(clientEndpoints.create, (context, { body }) =>
      createClient(context, body),
    ),
    defineRoute(clientEndpoints.update, (context, { params, body }) =>
      updateClient(context, params.id, body),
    ),
    defineRoute(clientEndpoints.delete, (context, { params }) =>
      deleteClient(context, params.id),
    ),
    defineRoute(clientEndpoints.setChargeRate, (context, { params, body }) =>
      setChargeRate(context, params.id, body),
    ),
  ],
};
