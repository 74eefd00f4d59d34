import { calendarEndpoints } from '@rotaloom/core/contract/calendar';
import type { Feature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { renderFeed } from './feed';
import { createFeedLink, deleteFeedLink, getFeedStatus } from './links';

export const calendarFeature: Feature = {
  routes: [
    defineRoute(calendarEndpoints.getStatus, getFeedStatus),
    defineRoute(calendarEndpoints.create, createFeedLink),
    defineRoute(calendarEndpoints.remove, deleteFeedLink),
    defineRoute(calendarEndpoints.getFeed, (context, { params }) =>
      renderFeed(context, params.token),
    ),
  ],
};
