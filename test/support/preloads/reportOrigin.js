// Preloaded into a server process. It sends the parent process the origin that the server listens on.
import { subscribe } from 'node:diagnostics_channel';

subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onListen', async () => {
    process.send(fastify.listeningOrigin);
  }),
);
