import { access, constants, mkdir } from 'node:fs/promises';
import { Disk, errors } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { SettingsError, type Settings } from './settings';

export type FileStore = Disk;

// The AWS SDK has no timeouts by default, and without the flag it only logs a request timeout.
const S3_TIMEOUTS = {
  connectionTimeout: 5000,
  requestTimeout: 30_000,
  throwOnRequestTimeout: true,
};

const FILE_STORE_ERRORS = [
  errors.E_CANNOT_CHECK_FILE_EXISTENCE,
  errors.E_CANNOT_READ_FILE,
  errors.E_CANNOT_WRITE_FILE,
];

export function isFileStoreOutage(error: Error): boolean {
  return FILE_STORE_ERRORS.some((errorClass) => error instanceof errorClass);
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
  return new Disk(new FSDriver({ location: directory, visibility: 'private' }));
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
      requestHandler: S3_TIMEOUTS,
      // S3-compatible servers need both of these.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
    }),
  );
}

export function createFileStore({
  FILES_URL,
  AWS_REGION,
}: Settings): Promise<FileStore> {
  const url = new URL(FILES_URL);
  return url.protocol === 'file:'
    ? createDirectoryStore(url)
    : createS3Store(url.hostname, AWS_REGION);
}
