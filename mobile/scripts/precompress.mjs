// Writes a Brotli copy of each script, stylesheet and font in dist/, for the server to send.
// The highest quality is a fifth smaller than the server's own, but too slow to run per request.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';

for (const relativePath of readdirSync(OUTPUT_DIRECTORY, { recursive: true })) {
  if (!/\.(js|css|ttf)$/.test(relativePath)) continue;
  const path = join(OUTPUT_DIRECTORY, relativePath);
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
}
