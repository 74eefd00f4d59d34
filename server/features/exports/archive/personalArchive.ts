import type { UserContext } from '../../../platform/actions/context';
import { createOrganisationReadContext } from '../../../platform/actions/organisationAction';
import type { Download } from '../../../platform/http/route';
import { createZipStream, type AddZipEntry } from '../../../platform/zip';
import { toUniqueSlug } from '../fileNames';
import { loadPersonalRecords } from './personalRecords';
import { addUploadedFiles } from './uploadedFiles';

function formatJson(value: object): string {
  return JSON.stringify(value, null, 2);
}

async function loadAccount({ db, userId }: UserContext): Promise<object> {
  const user = await db
    .selectFrom('users')
    .select(['email', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const devices = await db
    .selectFrom('sessions')
    .select(['deviceName', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .execute();
  const memberships = await db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select([
      'organisations.name as organisation',
      'role',
      'status',
      'displayName',
      'phone',
      'payrollId',
      'maxWeeklyHours',
      'optedOut',
      'unavailable',
      'joinedAt',
      'removedAt',
    ])
    .where('userId', '=', userId)
    .execute();
  return { ...user, devices, memberships };
}

/** Removal and closing end access, so of those organisations the account holds only the profile. */
async function addActiveMemberships(
  { db, userId, services }: UserContext,
  addEntry: AddZipEntry,
): Promise<void> {
  const memberships = await db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .selectAll('organisations')
    .select('members.id as memberId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .where('closedAt', 'is', null)
    .execute();
  for (const { memberId, ...organisation } of memberships) {
    const context = createOrganisationReadContext(services, {
      organisation,
      actor: null,
    });
    const directory = toUniqueSlug(organisation.name, organisation.id);
    await addEntry(
      `${directory}/records.json`,
      formatJson(await loadPersonalRecords(context, memberId)),
    );
    await addUploadedFiles(context, addEntry, directory, memberId);
  }
}

export async function exportPersonalData(
  context: UserContext,
): Promise<Download> {
  const account = await loadAccount(context);
  const body = createZipStream(async (addEntry) => {
    await addEntry('account.json', formatJson(account));
    await addActiveMemberships(context, addEntry);
  });
  return {
    fileName: 'my-rotaloom-data.zip',
    contentType: 'application/zip',
    body,
  };
}
