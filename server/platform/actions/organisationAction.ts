import type { Topic } from '@rotaloom/core/contract/topics';
import { createWriteCounter } from '../database/writeCounter';
import type { Services } from '../services';
import type {
  Actor,
  Context,
  Organisation,
  OrganisationContext,
} from './context';
import { createEffects, flushEffects } from './effects';
import { createReadContext, runTransaction } from './transaction';

export interface Scope<ActorType extends Actor | null> {
  organisation: Organisation;
  actor: ActorType;
}

type ScopedContext<ActorType extends Actor | null> = OrganisationContext & {
  actor: ActorType;
};

function rejectEffect(): never {
  throw new Error('An effect was recorded outside a transaction');
}

export function createOrganisationReadContext<ActorType extends Actor | null>(
  services: Services,
  scope: Scope<ActorType>,
): ScopedContext<ActorType> {
  return {
    orgId: scope.organisation.id,
    recordAudit: rejectEffect,
    notifyMember: rejectEffect,
    announceChange: rejectEffect,
    ...createReadContext(services),
    ...scope,
  };
}

/**
 * Runs `action` inside the transaction of `context`, writes the audit entries and
 * notifications that it recorded, and announces `changedTopics` after the commit.
 */
export async function runInOrganisation<ActorType extends Actor | null, Result>(
  context: Context,
  scope: Scope<ActorType>,
  changedTopics: readonly Topic[],
  action: (context: ScopedContext<ActorType>) => Promise<Result>,
): Promise<Result> {
  const { effects, buffer } = createEffects();
  const rowCountsByTable = new Map<string, number>();
  const scopedContext = {
    orgId: scope.organisation.id,
    ...context,
    ...scope,
    ...effects,
    db: context.db.withPlugin(createWriteCounter(rowCountsByTable)),
  };
  const result = await action(scopedContext);
  await flushEffects(scopedContext, buffer, changedTopics);
  context.runAfterCommit(() =>
    context.services.statistics.recordChanges(
      scopedContext.orgId,
      rowCountsByTable,
    ),
  );
  return result;
}

/** Runs a background job's `action` in its own transaction, unless the organisation is closed or erased. */
export async function runSystemAction(
  services: Services,
  orgId: string,
  changedTopics: readonly Topic[],
  action: (context: OrganisationContext) => Promise<void>,
): Promise<void> {
  await runTransaction(services, async (context) => {
    const organisation = await context.db
      .selectFrom('organisations')
      .selectAll()
      .where('id', '=', orgId)
      .where('closedAt', 'is', null)
      .executeTakeFirst();
    if (organisation)
      await runInOrganisation(
        context,
        { organisation, actor: null },
        changedTopics,
        action,
      );
  });
}

/** A failure in one organisation does not stop the others. */
export async function runInEveryOrganisation(
  services: Services,
  changedTopics: readonly Topic[],
  action: (context: OrganisationContext) => Promise<void>,
): Promise<void> {
  const organisations = await services.db
    .selectFrom('organisations')
    .select('id')
    .execute();
  const errors: unknown[] = [];
  for (const { id } of organisations) {
    await runSystemAction(services, id, changedTopics, action).catch(
      (error: unknown) => errors.push(error),
    );
  }
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `Action failed in ${errors.length} organisations`,
    );
}
