import { applyChanges, listChangedFields } from '@rotaloom/core/changes';
import {
  organisationEndpoints,
  type OrganisationDetail,
  type SettingsChanges,
} from '@rotaloom/core/contract/organisations';
import { describeValue } from '@rotaloom/core/text/messageFormat';
import type { MemberContext } from '../../platform/actions/context';
import { lockStructure } from '../../platform/actions/structureLock';
import { ConflictError } from '../../platform/errors';
import { pinInheritedTimeZones } from '../locations/timeZones';
import { assertKnownCurrency } from './regions';

const SETTINGS = organisationEndpoints.update.body.keyof().options;

const SETTING_LABELS: Record<keyof SettingsChanges, string> = {
  name: "the organisation's name",
  timeZone: 'the time zone',
  currency: 'the currency',
  swapNeedsApproval: 'approval of swaps',
  minRestHours: 'the minimum hours of rest',
  holidayPayPercent: 'the holiday pay percentage',
  minimumWage: 'the minimum wage',
  fileRetentionYears: 'the years that documents are kept',
  nameRetentionYears: 'the years that names are kept',
};

export async function getOrganisation({
  db,
  orgId,
}: MemberContext): Promise<OrganisationDetail> {
  const { location, job, people, ...organisation } = await db
    .selectFrom('organisations')
    .selectAll()
    .select(({ exists, selectFrom }) => [
      exists(selectFrom('locations').select('id').where('orgId', '=', orgId))
        .$castTo<boolean>()
        .as('location'),
      exists(selectFrom('jobs').select('id').where('orgId', '=', orgId))
        .$castTo<boolean>()
        .as('job'),
      // The offset skips one member, because the creator does not count as invited.
      exists(
        selectFrom('members')
          .select('id')
          .where('orgId', '=', orgId)
          .where('status', '<>', 'removed')
          .offset(1),
      )
        .$castTo<boolean>()
        .as('people'),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return { ...organisation, setup: { location, job, people } };
}

async function assertCurrencyCanChange({
  db,
  orgId,
}: MemberContext): Promise<void> {
  const shift = await db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('cancelled', '=', false)
    .limit(1)
    .executeTakeFirst();
  if (shift)
    throw new ConflictError(
      'currency_in_use',
      'The currency cannot change once there are shifts, as their pay is set in it.',
    );
}

export async function updateSettings(
  context: MemberContext,
  changes: SettingsChanges,
): Promise<OrganisationDetail> {
  if (changes.currency) assertKnownCurrency(changes.currency);
  await lockStructure(context);
  const { setup, ...before } = await getOrganisation(context);
  const after = applyChanges(before, changes);
  const changedSettings = listChangedFields({ before, after }, SETTINGS);
  if (changedSettings.length === 0) return { ...before, setup };

  if (changedSettings.includes('currency'))
    await assertCurrencyCanChange(context);
  if (changedSettings.includes('timeZone'))
    await pinInheritedTimeZones(context, before.timeZone);
  await context.db
    .updateTable('organisations')
    .set(changes)
    .where('id', '=', context.orgId)
    .execute();

  for (const setting of changedSettings) {
    context.recordAudit({
      action: 'organisation.setting_changed',
      details: {
        setting: SETTING_LABELS[setting],
        from: describeValue(before[setting]),
        to: describeValue(after[setting]),
      },
    });
  }
  return getOrganisation(context);
}
