// Prepends the list of the app's files to the service worker in dist/.
// A release thereby changes the worker's bytes, which makes browsers install it again.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';

const WORKER_PATH = 'dist/service-worker.js';

const assetPaths = readdirSync('dist', { recursive: true })
  .map((relativePath) => `/app/${relativePath.replaceAll(sep, '/')}`)
  .filter((path) => /^\/app\/(_expo|assets)\/.+\.(js|css|ttf|png)$/.test(path))
  .sort();
const manifest = {
  version: createHash('sha256').update(assetPaths.join()).digest('hex'),
  scriptPaths: assetPaths.filter((path) => path.endsWith('.js')),
  assetPaths,
};

writeFileSync(
  WORKER_PATH,
  `self.shellManifest = ${JSON.stringify(manifest)};\n${readFileSync(WORKER_PATH, 'utf8')}`,
);
