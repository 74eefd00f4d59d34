import type { Route } from './http/route';
import type { TaskHandler } from './jobs/task';
import type { Services } from './services';

/** What one directory of server/features contributes to the server. */
export interface Feature {
  routes?: Route[];
  taskHandlers?: TaskHandler[];
  /**
   * Part of the nightly job. It runs every hour, because each organisation has its own
   * midnight, and must be safe to run twice or on two servers at once.
   */
  runNightlyStep?: (services: Services) => Promise<void>;
}
