import {
  canManageLocation,
  canManageMember,
  canViewMember,
  ROLES,
} from '@rotaloom/core/rules/permissions';
import { createAgency } from '@rotaloom/test/agency';
import { createLocation, inviteMember } from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';
import {
  matchManagedLocation,
  matchManagedMember,
  matchVisibleMember,
} from './authorisation';

const server = await startTestServer();
const agency = await createAgency(server);
const firstId = agency.locationId;
const { id: secondId } = await createLocation(agency);

// Every role with every subset of the locations, each as the actor and as the subject.
const members = [];
for (const role of ROLES)
  for (const locationIds of [[], [firstId], [secondId], [firstId, secondId]])
    members.push(
      await inviteMember(agency, { role, locationIds, sendInvitation: false }),
    );

test.each([
  {
    name: 'matchManagedLocation agrees with canManageLocation',
    table: 'locations',
    records: [{ id: firstId }, { id: secondId }],
    buildCondition: (context) => matchManagedLocation(context, 'locations.id'),
    isAllowed: (actor, location) => canManageLocation(actor, location.id),
  },
  {
    name: 'matchVisibleMember agrees with canViewMember',
    table: 'members',
    records: members,
    buildCondition: (context) => matchVisibleMember(context, 'members.id'),
    isAllowed: canViewMember,
  },
  {
    name: 'matchManagedMember agrees with canManageMember',
    table: 'members',
    records: members,
    buildCondition: (context) => matchManagedMember(context),
    isAllowed: canManageMember,
  },
])('$name', async ({ table, records, buildCondition, isAllowed }) => {
  const toIdSet = (items) => new Set(items.map(({ id }) => id));
  for (const actor of members) {
    const rows = await server.db
      .selectFrom(table)
      .select('id')
      .where('id', 'in', [...toIdSet(records)])
      .where(buildCondition({ orgId: agency.id, actor }))
      .execute();
    expect(toIdSet(rows)).toEqual(
      toIdSet(records.filter((record) => isAllowed(actor, record))),
    );
  }
});
