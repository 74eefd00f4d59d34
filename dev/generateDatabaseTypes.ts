import { fileURLToPath } from 'node:url';
import {
  createDatabase,
  createPool,
} from '@rotaloom/server/platform/database/connection';
import { migrateDatabase } from '@rotaloom/server/platform/database/migrate';
import { Kysely, PostgresDialect } from 'kysely';
import { generate, getDialect } from 'kysely-codegen';
import pg from 'pg';
import { pino } from 'pino';
import { createTemporaryDatabase, requirePostgres } from './postgres';

await requirePostgres();
const database = await createTemporaryDatabase();
const db = createDatabase(
  createPool(database.url, 2, pino({ level: 'silent' })),
);
// The server's dialect rewrites identifiers, which breaks the introspection queries.
const introspectionDb = new Kysely<unknown>({
  dialect: new PostgresDialect({
    pool: new pg.Pool({ connectionString: database.url }),
  }),
});
try {
  await migrateDatabase(db);
  await generate({
    db: introspectionDb,
    dialect: getDialect('postgres'),
    outFile: fileURLToPath(
      new URL(
        '../server/platform/database/schema.generated.ts',
        import.meta.url,
      ),
    ),
    camelCase: true,
    // These match the type parsers in server/platform/database/typeParsers.ts.
    typeMapping: {
      date: 'string',
      timestamptz: 'string',
      numeric: 'string',
      int8: 'number',
      jsonb: 'unknown',
    },
    customImports: {
      AuditAction: '@rotaloom/core/audit/actions',
      AuditDetails: '@rotaloom/core/audit/actions',
      NotificationKind: '@rotaloom/core/contract/notificationKinds',
      PricingSnapshot: '@rotaloom/core/rules/payTerms',
      TemplateSlot: '@rotaloom/core/contract/templates',
      UnavailablePeriod: '@rotaloom/core/contract/members',
    },
    overrides: {
      columns: {
        'assignments.pricing_snapshot': 'PricingSnapshot | null',
        'audit_entries.action': 'AuditAction',
        'audit_entries.details': 'AuditDetails | null',
        'members.unavailable': 'Generated<UnavailablePeriod[]>',
        'notifications.kind': 'NotificationKind',
        'runs.pay_codes': 'Record<LineKind, string>',
        'templates.slots': 'TemplateSlot[]',
      },
    },
  });
} finally {
  await introspectionDb.destroy();
  await db.destroy();
  await database.drop();
}
