import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Resolves once the archive has consumed `content`, so entries are produced no faster than they are read. */
export type AddZipEntry = (
  path: string,
  content: string | Readable,
  options?: { compress: boolean },
) => Promise<void>;

// Constant, so that the same entries give the same bytes. A DOS timestamp is in local time.
const TIMESTAMP_OPTIONS = {
  mtime: new Date(2000, 0, 1),
  forceDosTimestamp: true,
};

/** If the stream is destroyed, `addEntry` rejects. If `addEntries` rejects, the stream is destroyed. */
export function createZipStream(
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  output.on('close', () => abortController.abort());
  zip.on('error', (error: Error) => output.destroy(error));

  const addEntry: AddZipEntry = (path, content, options) => {
    const entry = new PassThrough();
    zip.addReadStream(entry, path, { ...TIMESTAMP_OPTIONS, ...options });
    return pipeline(typeof content === 'string' ? [content] : content, entry, {
      signal: abortController.signal,
    });
  };
  addEntries(addEntry).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
