import { access, constants, mkdir, open } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Disk, errors } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { WriteOptions } from 'flydrive/types';
import { SettingsError, type Settings } from './settings';

export type FileStore = Disk;

const S3_HTTP_OPTIONS = {
  // The AWS SDK has no timeouts by default, and without the flag it only logs a request timeout.
  connectionTimeout: 5000,
  requestTimeout: 30_000,
  throwOnRequestTimeout: true,
  // A download holds its socket while the client reads, so with the default 50 slow ones block every upload.
  httpAgent: { maxSockets: Infinity },
  httpsAgent: { maxSockets: Infinity },
};

const FILE_STORE_ERRORS = [
  errors.E_CANNOT_CHECK_FILE_EXISTENCE,
  errors.E_CANNOT_READ_FILE,
  errors.E_CANNOT_WRITE_FILE,
];

export function isFileStoreOutage(error: Error): boolean {
  return FILE_STORE_ERRORS.some((errorClass) => error instanceof errorClass);
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

/** `FSDriver.put` resolves while the file is only in the page cache, which a power cut loses. */
class DurableDirectoryDriver extends FSDriver {
  constructor(private readonly directory: string) {
    super({ location: directory, visibility: 'private' });
  }

  override async put(
    key: string,
    contents: string | Uint8Array,
    options?: WriteOptions,
  ): Promise<void> {
    await super.put(key, contents, options);
    // A new name is durable only once the directory that holds it is synced too.
    const segments = key.split('/');
    for (let length = segments.length; length >= 0; length--)
      await syncToDisk(join(this.directory, ...segments.slice(0, length)));
  }
}

async function createDirectoryStore(directory: URL): Promise<FileStore> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new SettingsError(
      `FILES_URL is not a writable directory: ${String(error)}`,
    );
  }
  return new Disk(new DurableDirectoryDriver(fileURLToPath(directory)));
}

/** The AWS SDK reads its keys and endpoint from its usual environment variables. */
async function createS3Store(
  bucket: string,
  region: string,
): Promise<FileStore> {
  // Imported on demand, because the AWS SDK is slow to load.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket,
      region,
      visibility: 'private',
      supportsACL: false,
      requestHandler: S3_HTTP_OPTIONS,
      // S3-compatible servers need both of these.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
    }),
  );
}

export function createFileStore({
  FILES_URL,
  AWS_REGION,
}: Pick<Settings, 'FILES_URL' | 'AWS_REGION'>): Promise<FileStore> {
  const url = new URL(FILES_URL);
  return url.protocol === 'file:'
    ? createDirectoryStore(url)
    : createS3Store(url.hostname, AWS_REGION);
}
