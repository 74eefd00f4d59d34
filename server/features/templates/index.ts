import { templateEndpoints } from '@rotaloom/core/contract/templates';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import {
  createTemplate,
  createTemplateFromRota,
  removeTemplate,
  updateTemplate,
} from './actions';
import { getTemplate, listTemplates } from './queries';

export const templatesFeature: Feature = {
  routes: [
    defineRoute(templateEndpoints.list, (context, { query }) =>
      listTemplates(context, query),
    ),
    defineRoute(templateEndpoints.get, (context, { params }) =>
      getTemplate(context, params.id),
    ),
    defineRoute(templateEndpoints.create, (context, { body }) =>
      createTemplate(context, body),
    ),
    defineRoute(templateEndpoints.createFromRota, (context, { params, body }) =>
      createTemplateFromRota(context, params.id, body.name),
    ),
    defineRoute(templateEndpoints.update, (context, { params, body }) =>
      updateTemplate(context, params.id, body),
    ),
    defineRoute(templateEndpoints.remove, (context, { params }) =>
      removeTemplate(context, params.id),
    ),
  ],
};
