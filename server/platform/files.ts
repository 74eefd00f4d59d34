import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

export type FileStore = Disk;

/** For S3, the AWS SDK reads its region, keys and endpoint from its usual environment variables. */
export async function createFileStore(filesUrl: string): Promise<FileStore> {
  const url = new URL(filesUrl);
  if (url.protocol === 'file:')
    return new Disk(new FSDriver({ location: url, visibility: 'private' }));

  // Imported on demand, because the AWS SDK is slow to load.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: url.hostname,
      visibility: 'private',
      supportsACL: false,
      // S3-compatible servers need both of these.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
    }),
  );
}
