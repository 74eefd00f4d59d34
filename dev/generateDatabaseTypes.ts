import { fileURLToPath } from 'node:url';
import {
  createDatabase,
  createPool,
} from '@rotaloom/server/platform/database/connection';
import { migrateDatabase } from '@rotaloom/server/platform/database/migrate';
import { generate, PostgresDialect } from 'kysely-codegen';
import { pino } from 'pino';
import { createTemporaryDatabase, requirePostgres } from './postgres';

await requirePostgres();
const database = await createTemporaryDatabase();
const db = createDatabase(
  createPool(database.url, 2, pino({ level: 'silent' })),
);
try {
  await migrateDatabase(db);
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    outFile: fileURLToPath(
      new URL(
        '../server/platform/database/schema.generated.ts',
        import.meta.url,
      ),
    ),
    camelCase: true,
    // These match the type parsers in server/platform/database/connection.ts.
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
    },
    overrides: {
      columns: {
        'audit_entries.action': 'AuditAction',
        'audit_entries.details': 'AuditDetails | null',
        'notifications.kind': 'NotificationKind',
      },
    },
  });
} finally {
  await db.destroy();
  await database.drop();
}
