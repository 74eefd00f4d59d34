import { Migrator } from 'kysely';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as organisations from './migrations/002-organisations';
import * as scheduling from './migrations/003-scheduling';
import * as documents from './migrations/004-documents';
import * as swaps from './migrations/005-swaps';
import * as cover from './migrations/006-cover';
import * as pay from './migrations/007-pay';
import * as calendar from './migrations/008-calendar';
import * as effects from './migrations/009-effects';

// Listed here because the bundled server has no migrations directory to scan.
const migrations = {
  '001-accounts': accounts,
  '002-organisations': organisations,
  '003-scheduling': scheduling,
  '004-documents': documents,
  '005-swaps': swaps,
  '006-cover': cover,
  '007-pay': pay,
  '008-calendar': calendar,
  '009-effects': effects,
};

export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
