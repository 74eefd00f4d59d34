import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  closeOrganisation,
  createOrganisation,
  reopenOrganisation,
} from './lifecycle';
import { joinOrganisation, listMemberships } from './memberships';
import { REGION_OPTIONS } from './regions';
import { getOrganisation, updateSettings } from './settings';

export const organisationsFeature: Feature = {
  routes: [
    defineRoute(organisationEndpoints.listMemberships, (context, { query }) =>
      listMemberships(context, query.cursor),
    ),
    defineRoute(organisationEndpoints.join, (context, { params }) =>
      joinOrganisation(context, params.id),
    ),
    defineRoute(organisationEndpoints.create, (context, { body }) =>
      createOrganisation(context, body),
    ),
    defineRoute(organisationEndpoints.get, getOrganisation),
    defineRoute(organisationEndpoints.update, (context, { body }) =>
      updateSettings(context, body),
    ),
    defineRoute(organisationEndpoints.close, (context, { body }) =>
      closeOrganisation(context, body.name),
    ),
    defineRoute(organisationEndpoints.reopen, (context, { params }) =>
      reopenOrganisation(context, params.id),
    ),
    defineRoute(
      organisationEndpoints.getRegionOptions,
      async () => REGION_OPTIONS,
    ),
  ],
};
