import type {
  ChargeRateChange,
  Client,
  NewClient,
} from '@rotaloom/core/contract/clients';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/actions/context';
import { assertRecordsExist, lockRecord } from '../../platform/actions/records';
import { isConstraintViolation } from '../../platform/database/constraints';
import { ConflictError } from '../../platform/errors';
import { selectAssignments } from '../booking/assignmentRows';
import { getClient } from './queries';

function rethrowDuplicateName(error: unknown): never {
  if (!isConstraintViolation(error, 'clients_unique_name')) throw error;
  const message = 'You already have a client with this name.';
  throw new ConflictError('client_name_taken', message, {
    errors: { name: message },
  });
}

export async function createClient(
  context: MemberContext,
  fields: NewClient,
): Promise<Client> {
  const { id, name } = await context.db
    .insertInto('clients')
    .values({ ...fields, orgId: context.orgId })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowDuplicateName);
  context.recordAudit({ action: 'client.created', details: { name } });
  return getClient(context, id);
}

export async function updateClient(
  context: MemberContext,
  id: string,
  changes: Partial<NewClient>,
): Promise<Client> {
  await lockRecord(context, 'clients', id);
  const client = { ...(await getClient(context, id)), ...changes };
  const { name, accountCode } = client;
  await context.db
    .updateTable('clients')
    .set({ name, accountCode })
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .execute()
    .catch(rethrowDuplicateName);
  context.recordAudit({ action: 'client.updated', details: { name } });
  return client;
}

async function hasCharges(
  context: MemberContext,
  clientId: string,
): Promise<boolean> {
  const charge = await context.db
    .selectFrom('runAccounts')
    .select('accountId as id')
    .where('orgId', '=', context.orgId)
    .where('accountId', '=', clientId)
    .unionAll(
      selectAssignments(context)
        .clearSelect()
        .select('id')
        .where(sql`pricing_snapshot #>> '{charge,clientId}'`, '=', clientId),
    )
    .limit(1)
    .executeTakeFirst();
  return charge !== undefined;
}

export async function deleteClient(
  context: MemberContext,
  id: string,
): Promise<void> {
  await lockRecord(context, 'clients', id);
  const { name, locations } = await getClient(context, id);
  if (locations.length > 0 || (await hasCharges(context, id))) {
    throw new ConflictError(
      'client_in_use',
      'A client with locations or charged shifts cannot be deleted.',
    );
  }
  await context.db
    .deleteFrom('clients')
    .where('orgId', '=', context.orgId)
    .where('id', '=', id)
    .execute();
  context.recordAudit({ action: 'client.deleted', details: { name } });
}

export async function setChargeRate(
  context: MemberContext,
  clientId: string,
  { jobId, rate, unit }: ChargeRateChange,
): Promise<Client> {
  const { db, orgId } = context;
  const { name } = await getClient(context, clientId);
  await assertRecordsExist(context, 'jobs', [jobId]);
  if (rate) {
    await db
      .insertInto('chargeRates')
      .values({ orgId, clientId, jobId, rate, unit })
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'clientId', 'jobId'])
          .doUpdateSet({ rate, unit }),
      )
      .execute();
    context.recordAudit({
      action: 'client.rate_set',
      jobId,
      details: { name, rate, unit },
    });
  } else {
    await db
      .deleteFrom('chargeRates')
      .where((eb) => eb.and({ orgId, clientId, jobId }))
      .execute();
    context.recordAudit({
      action: 'client.rate_cleared',
      jobId,
      details: { name },
    });
  }
  return getClient(context, clientId);
}
