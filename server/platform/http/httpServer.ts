import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { NotFoundError } from '../errors';
import type { Services } from '../services';
import { registerAppLinks } from './appLinks';
import { handleError, MAX_BODY_BYTES } from './errorHandler';
import { buildOpenApiDocument } from './openApi';
import { registerRoutes } from './registerRoutes';
import { registerRequestRateLimit } from './requestRate';
import type { Route } from './route';
import { registerSecurityHeaders } from './securityHeaders';

// Long enough for a 10 MB upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 10 * 60_000;
// A stalled download holds a temporary file and a download slot, so a silent socket is closed.
const IDLE_SOCKET_TIMEOUT_MS = 150_000;

async function registerPlugins(app: FastifyInstance): Promise<void> {
  registerSecurityHeaders(app);
  // Any origin is safe here: sessions are bearer tokens, which browsers never attach by themselves.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition', 'Retry-After', 'X-Request-Id'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 8192,
    globalDecompression: false,
  });
  await app.register(multipart);
  await registerRequestRateLimit(app);
}

/** Fastify's own parser rejects an empty body, which an action with no fields may send. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
}

export async function createHttpServer(
  services: Services,
  routes: Route[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(new NotFoundError('address'), request, reply),
  );
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  // The route's pattern is logged instead of the URL, which can hold a secret or a searched name.
  app.addHook(
    'onResponse',
    async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
      log.info(
        {
          method,
          route: routeOptions.url,
          statusCode,
          durationMs: Math.round(elapsedTime),
        },
        'Request completed',
      );
    },
  );
  acceptEmptyJsonBody(app);
  await registerPlugins(app);

  services.live.attachToHttpServer(app.server);
  app.addHook('preClose', async () => {
    services.live.dropConnections();
    // Otherwise a connection with a request in progress stays open for the keep-alive timeout.
    app.server.keepAliveTimeout = 1;
  });

  registerRoutes(app, services, routes);
  const openApiDocument = buildOpenApiDocument(
    routes.map((route) => route.endpoint),
    services.settings.PUBLIC_URL,
  );
  app.get('/openapi.json', async () => openApiDocument);
  registerAppLinks(app, services.settings);
  app.get('/', (_request, reply) => reply.redirect('/app'));
  app.get('/health', async () => {
    await services.pool.query('select 1');
    return { status: 'ok' };
  });
  return app;
}
