import { Readable } from 'node:stream';
import { Zip, ZipDeflate } from 'fflate';

type Chunk = string | Uint8Array;

export interface ZipEntry {
  path: string;
  content: Iterable<Chunk> | AsyncIterable<Chunk>;
}

// Constant, so that the same entries give the same bytes. Zip timestamps are local time.
const MODIFIED_AT = new Date(2000, 0, 1);

async function* generateZip(
  entries: Iterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  for (const { path, content } of entries) {
    const file = new ZipDeflate(path);
    file.mtime = MODIFIED_AT;
    zip.add(file);
    for await (const chunk of content) {
      file.push(Buffer.from(chunk));
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}

export function createZipStream(entries: Iterable<ZipEntry>): Readable {
  return Readable.from(generateZip(entries), { objectMode: false });
}
