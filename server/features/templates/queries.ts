import type { Page } from '@rotaloom/core/contract/pagination';
import type { Template } from '@rotaloom/core/contract/templates';
import type { SelectQueryBuilder } from 'kysely';
import {
  assertManagesLocation,
  assertManagesLocations,
  matchManagedLocation,
} from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { fetchPage } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { NotFoundError } from '../../platform/errors';

function selectTemplates({
  db,
  orgId,
}: MemberContext): SelectQueryBuilder<DB, 'templates' | 'locations', Template> {
  return db
    .selectFrom('templates')
    .innerJoin('locations', (join) =>
      join
        .on('locations.orgId', '=', orgId)
        .onRef('locations.id', '=', 'locationId'),
    )
    .selectAll('templates')
    .select('locations.name as locationName')
    .where('templates.orgId', '=', orgId);
}

export async function getTemplate(
  context: MemberContext,
  templateId: string,
): Promise<Template> {
  const template = await selectTemplates(context)
    .where('templates.id', '=', templateId)
    .executeTakeFirstOrThrow(() => new NotFoundError('template'));
  assertManagesLocation(context, template.locationId);
  return template;
}

export async function listTemplates(
  context: MemberContext,
  { locationId, cursor }: { locationId?: string; cursor?: string },
): Promise<Page<Template>> {
  let query = selectTemplates(context).where(
    matchManagedLocation(context, 'locationId'),
  );
  if (locationId) {
    await assertManagesLocations(context, [locationId]);
    query = query.where('locationId', '=', locationId);
  }
  return fetchPage(context.db, query, {
    cursor,
    sortKeys: [
      ['locations.name', 'text'],
      ['templates.name', 'text'],
      ['templates.id', 'uuid'],
    ],
  });
}
