import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the app's web build at /app. Any other path below /app is a deep link into it. */
export async function registerWebApp(
  app: FastifyInstance,
  buildDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: buildDirectory,
    serve: false,
    preCompressed: true,
  });

  for (const directory of HASHED_DIRECTORIES) {
    app.get<{ Params: { '*': string } }>(
      `/app/${directory}/*`,
      (request, reply) =>
        reply.sendFile(`${directory}/${request.params['*']}`, {
          maxAge: '1y',
          immutable: true,
        }),
    );
  }
  app.get('/app/favicon.ico', (_request, reply) =>
    reply.sendFile('favicon.ico'),
  );
  // The header widens the worker's scope from /app/ to /app.
  app.get('/app/service-worker.js', (_request, reply) =>
    reply
      .header('service-worker-allowed', '/app')
      .sendFile('service-worker.js'),
  );
  for (const path of ['/app', '/app/*'])
    app.get(path, (_request, reply) => reply.sendFile('index.html'));
}
