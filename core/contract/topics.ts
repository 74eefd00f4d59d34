/**
 * Kinds of data. A read endpoint lists the topics that it depends on and a write
 * endpoint the topics that it changes, which drives cache invalidation and live events.
 */
export const TOPICS = [
  'account',
  'organisation',
  'locations',
  'jobs',
  'members',
  'shifts',
  'templates',
  'swaps',
  'documents',
  'timeOff',
  'autoFills',
  'rates',
  'timesheets',
  'payRuns',
  'notifications',
  'audit',
] as const;

export type Topic = (typeof TOPICS)[number];
