import { assertManagesLocation } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { NotFoundError } from '../../platform/errors';

export async function getManagedLocation(
  context: MemberContext,
  locationId: string,
): Promise<{ id: string; name: string }> {
  const location = await context.db
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('orgId', '=', context.orgId)
    .where('id', '=', locationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('location'));
  assertManagesLocation(context, locationId);
  return location;
}
