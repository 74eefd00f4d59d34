import { getRequired, indexById } from '@rotaloom/core/collections';
import { sql } from 'kysely';
import {
  getOrganisationDate,
  type MemberContext,
} from '../../../platform/actions/context';
import { visitRows } from '../../../platform/visitRows';
import { createComplianceType } from '../../complianceTypes/actions';
import { recordImportedChecks } from '../../documents/importedChecks';
import { activateWorkers } from '../../members/activation';
import { createMembers } from '../../members/creation';
import { updateMembers } from '../../members/updates';
import { saveInBatches } from '../batches';
import { saveNewRecords } from '../newRecords';
import type { ImportPlan, PlanInput } from '../planner';
import { loadResolvers } from '../references';
import { loadExpiryTypes } from './expiryTypes';
import type { MemberFields } from './fields';
import {
  planCreation,
  planUpdate,
  type PlannedCreation,
  type PlannedUpdate,
  type RowContext,
} from './planRow';
import { selectStoredMembers } from './queries';

async function saveNewTypes(
  context: MemberContext,
  { types }: RowContext,
): Promise<void> {
  const newTypesById = indexById(types.filter((type) => type.isNew));
  for (const { id, name, expiryRequired } of newTypesById.values())
    await createComplianceType(context, { id, name, expiryRequired });
}

async function saveMembers(
  context: MemberContext,
  changes: (PlannedCreation | PlannedUpdate)[],
  shouldActivate: boolean,
): Promise<void> {
  const creations = changes.filter((change) => change.type === 'creation');
  const updates = changes.filter((change) => change.type === 'update');
  await updateMembers(
    context,
    updates.map(({ member }) => member),
  );
  const idsByEmail = await createMembers(
    context,
    creations.map(({ member }) => member),
  );
  if (shouldActivate) await activateWorkers(context, [...idsByEmail.values()]);
  await recordImportedChecks(context, [
    ...updates.flatMap(({ member, checks }) =>
      checks.map((check) => ({ ...check, memberId: member.id })),
    ),
    ...creations.flatMap(({ member, checks }) =>
      checks.map((check) => ({
        ...check,
        memberId: getRequired(idsByEmail, member.email),
      })),
    ),
  ]);
}

export async function planMemberImport(
  context: MemberContext,
  { rows, options, report }: PlanInput<MemberFields>,
): Promise<ImportPlan> {
  const types = await loadExpiryTypes(context, options.mapping);
  const rowContext: RowContext = {
    report,
    resolvers: await loadResolvers(context, report, options.replacements),
    types: types.filter((type) => report.hasColumn(type.key)),
    importerId: context.actor.id,
    today: getOrganisationDate(context),
  };
  const emails = rows.flatMap((row) => row.values.email ?? []);
  const members = await selectStoredMembers(context)
    .where(sql<boolean>`email = any(${emails})`)
    .execute();
  const membersByEmail = new Map(
    members.map((member) => [member.email, member]),
  );

  const changes: (PlannedCreation | PlannedUpdate)[] = [];
  await visitRows(rows, (row) => {
    const { email } = row.values;
    if (!email || !report.registerUniqueKey(row.rowNumber, email, email))
      return;
    const member = membersByEmail.get(email);
    if (!member) {
      changes.push(planCreation(rowContext, row, email));
      return;
    }
    const update = planUpdate(rowContext, row, member);
    if (update) changes.push(update);
  });

  return {
    async applyChanges() {
      // Types come first, because their lock precedes the structure lock that new jobs take.
      await saveNewTypes(context, rowContext);
      await saveNewRecords(context, rowContext.resolvers);
      await saveInBatches(context, changes, (batch) =>
        saveMembers(context, batch, options.activate ?? false),
      );
    },
  };
}
