import '@rotaloom/dev/loadEnvFile';
import type { TestContext } from 'vitest';
import { skipWithNotice } from './skip';

/** `http://ACCESS_KEY:SECRET_KEY@host:port/bucket` */
export const s3Url = process.env.TEST_S3_URL;

export function requireS3(context: TestContext): string {
  return s3Url || skipWithNotice(context, 'TEST_S3_URL is not set');
}

/** Sets everything that the AWS SDK would otherwise look up elsewhere. */
export function getS3Variables(url: string): Record<string, string> {
  const { origin, pathname, username, password } = new URL(url);
  return {
    FILES_URL: `s3:/${pathname}`,
    AWS_ENDPOINT_URL_S3: origin,
    AWS_REGION: 'us-east-1',
    AWS_ACCESS_KEY_ID: username,
    AWS_SECRET_ACCESS_KEY: password,
    AWS_SESSION_TOKEN: '',
    AWS_PROFILE: '',
    AWS_EC2_METADATA_DISABLED: 'true',
  };
}
