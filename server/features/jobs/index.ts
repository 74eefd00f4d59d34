import { randomUUID } from 'node:crypto';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { saveJobs } from './actions';
import { deleteJob } from './deleteJob';
import { getJob, getJobTree, listJobs } from './queries';

export const jobsFeature: Feature = {
  routes: [
    defineRoute(jobEndpoints.list, (context, { query }) =>
      listJobs(context, query),
    ),
    defineRoute(jobEndpoints.getTree, getJobTree),
    defineRoute(jobEndpoints.create, async (context, { body }) => {
      const id = randomUUID();
      await saveJobs(context, { created: [{ ...body, id }] });
      return getJob(context, id);
    }),
    defineRoute(jobEndpoints.update, async (context, { params, body }) => {
      await saveJobs(context, { updated: [{ ...body, id: params.id }] });
      return getJob(context, params.id);
    }),
    defineRoute(jobEndpoints.delete, (context, { params }) =>
      deleteJob(context, params.id),
    ),
  ],
};
