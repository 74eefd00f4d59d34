import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

// @fastify/helmet would build this middleware again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Documents are fetched with the session header, then shown from blob URLs.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ['blob:'],
      // It would break a server reached over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
});

export function registerSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}
