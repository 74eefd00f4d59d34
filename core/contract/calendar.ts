import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const calendarEndpoints = {
  getStatus: defineEndpoint({
    method: 'GET',
    path: '/calendar-feed',
    summary:
      "Read when one's own calendar link was made. The link itself is not stored.",
    access: 'member',
    topics: ['account'],
    response: z.object({ createdAt: z.string().nullable() }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Make a secret calendar link, which ends the previous one',
    access: 'member',
    topics: ['account'],
    response: z.object({ url: z.string() }),
    status: 201,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/calendar-feed',
    summary: "End one's own calendar link",
    access: 'member',
    topics: ['account'],
  }),
  getFeed: defineEndpoint({
    method: 'GET',
    path: '/calendar/:token/shifts.ics',
    summary:
      "Read a person's shifts as iCalendar. The token is the only credential.",
    access: 'public',
    topics: [],
    params: z.object({ token: z.string().max(100) }),
    download: true,
  }),
};
