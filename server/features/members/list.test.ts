import {
  memberEndpoints,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import { createAgency, type TestMember } from '@rotaloom/test/agency';
import { assignDocument } from '@rotaloom/test/documents';
import { createLocation, inviteMember } from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

async function listNames(
  viewer: TestMember,
  query: MemberQuery = {},
): Promise<string[]> {
  const { items } = await viewer.call(memberEndpoints.list, { query });
  return items.map((member) => member.displayName);
}

test.each([
  ['lukasz', ['Łukasz Wójcik']],
  ['WOJCIK luk', ['Łukasz Wójcik']],
  ['zoë', ['Zoe Hart']],
  ['900123', ['Zoe Hart']],
  ['hc-07', ['Zoe Hart']],
  ['%', []],
])('searching for "%s" finds %j', async (q, expectedNames) => {
  const agency = await createAgency(server);
  await inviteMember(agency, { displayName: 'Łukasz Wójcik' });
  await inviteMember(agency, {
    displayName: 'Zoe Hart',
    phone: '07700 900123',
    payrollId: 'HC-07',
  });

  expect(await listNames(agency.admin, { q })).toEqual(expectedNames);
});

test('removed people are listed only on request', async () => {
  const agency = await createAgency(server);
  const { id } = await inviteMember(agency, { displayName: 'Ben' });
  await agency.admin.delete(`/members/${id}`);

  expect(await listNames(agency.admin)).toEqual(['Ada Admin']);
  expect(await listNames(agency.admin, { status: 'removed' })).toEqual(['Ben']);
});

test('the list filters by role', async () => {
  const agency = await createAgency(server);
  await inviteMember(agency, { displayName: 'Ben', role: 'manager' });

  expect(await listNames(agency.admin, { role: 'manager' })).toEqual(['Ben']);
});

test('the list filters by location', async () => {
  const agency = await createAgency(server);
  await agency.addMember({ displayName: 'Ben' });

  expect(
    await listNames(agency.admin, { locationId: agency.locationId }),
  ).toEqual(['Ben']);
});

test('the list filters by compliance', async () => {
  const agency = await createAgency(server);
  await assignDocument(agency, await agency.addMember({ displayName: 'Ben' }));

  expect(await listNames(agency.admin, { compliance: 'missing' })).toEqual([
    'Ben',
  ]);
});

test('a Manager lists only the people at their locations', async () => {
  const agency = await createAgency(server);
  const otherLocation = await createLocation(agency);
  await agency.addMember({ displayName: 'Ben' });
  await agency.addMember({
    displayName: 'Cy',
    locationIds: [otherLocation.id],
  });
  const manager = await agency.addMember({
    displayName: 'Mo',
    role: 'manager',
  });

  expect(await listNames(manager)).toEqual(['Ben', 'Mo']);
});

test('people with the same name are each listed once across pages', async () => {
  const agency = await createAgency(server);
  await Promise.all(
    Array.from({ length: 52 }, () =>
      inviteMember(agency, { displayName: 'Sam Lee', sendInvitation: false }),
    ),
  );

  const firstPage = await agency.admin.call(memberEndpoints.list);
  const secondPage = await agency.admin.call(memberEndpoints.list, {
    query: { cursor: firstPage.nextCursor! },
  });

  const ids = [...firstPage.items, ...secondPage.items].map(
    (member) => member.id,
  );
  expect(firstPage.total).toBe(53);
  expect(secondPage.items).toHaveLength(3);
  expect(new Set(ids).size).toBe(53);
});

test('"Select all" gives a Manager only the workers at their locations', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  await agency.addMember({ locationIds: [] });
  const manager = await agency.addMember({ role: 'manager' });

  expect(await manager.call(memberEndpoints.listEditableIds)).toEqual({
    memberIds: [worker.id],
  });
});
