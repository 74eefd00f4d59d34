import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must be a postgres:// address')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: z.coerce
    .number('must be a whole number, 8 or more')
    .int()
    // Two connections listen for notifications, and four can be streaming exports.
    .min(8)
    .default(16),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z
    .string('must be an e-mail address')
    .regex(/\S@\S/, 'must be an e-mail address'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an http:// or https:// address',
    })
    .transform((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z
    .string('must be 32 characters or more')
    .min(32, 'must be 32 characters or more'),
  FILES_URL: z
    .string('must be file:///directory or s3://bucket')
    .regex(
      /^(file:\/\/\/.+|s3:\/\/[a-z0-9.-]+\/?)$/,
      'must be file:///directory or s3://bucket',
    ),
  AWS_REGION: z.string().default('us-east-1'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .refine(
      (port) => Number.isInteger(port) && port >= 0 && port <= 65_535,
      'must be a port number',
    )
    .default(3000),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
          ],
          'must be a comma-separated list of IP addresses or ranges',
        ),
      ),
    ),
  PROCESS_ROLE: z
    .enum(['all', 'api', 'jobs'], 'must be all, api or jobs')
    .default('all'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name')
    .optional(),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 bytes, as AB:CD:…')
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A start-up failure whose one-line message names the setting to change. */
export class SettingsError extends Error {}

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const nonBlankEntries = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = settingsSchema.safeParse(Object.fromEntries(nonBlankEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `${String(issue.path[0])} ${issue.message}`,
  );
  throw new SettingsError(lines.join('\n'));
}
