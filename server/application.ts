import type { FastifyPluginAsync } from 'fastify';
import { features } from './features';
import type { Clock } from './platform/clock';
import { createHttpServer } from './platform/http/httpServer';
import { createNightlyHandler } from './platform/jobs/nightly';
import { startJobRunner } from './platform/jobs/runner';
import { deliverMailHandler } from './platform/mail/delivery';
import {
  closeServices,
  openServices,
  type Services,
} from './platform/services';
import { SettingsError, type Settings } from './platform/settings';

export const routes = features.flatMap((feature) => feature.routes ?? []);

export const taskHandlers = [
  deliverMailHandler,
  createNightlyHandler(features),
  ...features.flatMap((feature) => feature.taskHandlers ?? []),
];

interface ApplicationOptions {
  settings: Settings;
  clock: Clock;
  /** Serves the app at /app. */
  webApp?: FastifyPluginAsync;
}

export interface Application {
  url: string;
  services: Services;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

export async function startApplication({
  settings,
  clock,
  webApp,
}: ApplicationOptions): Promise<Application> {
  const services = await openServices(settings, clock);
  const jobRunner =
    settings.PROCESS_ROLE === 'api'
      ? null
      : startJobRunner(services, taskHandlers);

  // A jobs-only process still listens, to serve /health.
  const httpServer = await createHttpServer(
    services,
    settings.PROCESS_ROLE === 'jobs' ? [] : routes,
  );
  if (webApp) await httpServer.register(webApp);
  const url = await httpServer
    .listen({
      host: settings.HOST,
      port: settings.PORT,
    })
    .catch((error: Error) => {
      throw new SettingsError(`HOST and PORT cannot be used: ${error.message}`);
    });

  return {
    url,
    services,
    async stop() {
      await Promise.all([httpServer.close(), jobRunner?.stop()]);
      await closeServices(services);
    },
  };
}
