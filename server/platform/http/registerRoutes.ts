import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { dispatchRequest } from './dispatch';
import { sendResponse } from './response';
import type { Route } from './route';

export function registerRoutes(
  app: FastifyInstance,
  services: Services,
  routes: Route[],
): void {
  // Fastify waits only for open connections, but a handler outlives a client that disconnects.
  let runningHandlerCount = 0;
  const handlerEvents = new EventEmitter();
  app.addHook('onClose', async () => {
    while (runningHandlerCount > 0) await once(handlerEvents, 'finish');
  });

  for (const route of routes) {
    app.route({
      method: route.endpoint.method,
      url: route.endpoint.path,
      handler: async (request, reply) => {
        runningHandlerCount++;
        try {
          const response = await dispatchRequest(services, route, request);
          return sendResponse(reply, response);
        } finally {
          runningHandlerCount--;
          handlerEvents.emit('finish');
        }
      },
    });
  }
}
