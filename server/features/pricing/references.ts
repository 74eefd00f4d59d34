import type { OrganisationContext } from '../../platform/actions/context';
import { NotFoundError } from '../../platform/errors';

const ENTITY_NAMES = { jobs: 'job', clients: 'client', locations: 'location' };

/** Throws a 404 unless `id` is absent or names a row of the organisation. */
export async function assertReferenceExists(
  { db, orgId }: OrganisationContext,
  table: keyof typeof ENTITY_NAMES,
  id: string | null | undefined,
): Promise<void> {
  if (!id) return;
  await db
    .selectFrom(table)
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError(ENTITY_NAMES[table]));
}
