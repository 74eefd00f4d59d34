import { setMaxListeners } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** Entries are written in the order of the calls. Each resolves once the archive has consumed its `content`. */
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

/** The fastest. A full export is about a tenth larger than at the default level. */
const COMPRESSION_LEVEL = 1;

/** If the stream is destroyed, `addEntry` rejects. If `addEntry` or `addEntries` rejects, the stream is destroyed. */
export function createZipStream(
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(Infinity, signal);
  output.on('close', () => abortController.abort());
  zip.on('error', (error: Error) => output.destroy(error));

  const addEntry: AddZipEntry = async (path, content, options) => {
    const entry = new PassThrough();
    // yazl does not listen for the errors of an entry's stream.
    entry.on('error', (error) => output.destroy(error));
    const compressionLevel =
      options?.compress === false ? 0 : COMPRESSION_LEVEL;
    zip.addReadStream(entry, path, { ...TIMESTAMP_OPTIONS, compressionLevel });
    const source = typeof content === 'string' ? [content] : content;
    await pipeline(source, entry, { signal });
    await finished(entry, { signal });
  };
  addEntries(addEntry).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
