import { dashboardEndpoints } from '@rotaloom/core/contract/dashboard';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { grantDocument, requireComplianceType } from '@rotaloom/test/documents';
import { createLocation } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createPublishedShift,
} from '@rotaloom/test/scheduling';
import { acceptSwap, offerSwap } from '@rotaloom/test/swaps';
import { startTestServer } from '@rotaloom/test/testServer';
import { createTimeOff } from '@rotaloom/test/timeOff';
import { beforeEach, expect, it } from 'vitest';

const server = await startTestServer();
let agency: Agency;

beforeEach(async () => {
  agency = await createAgency(server);
  const initiator = await agency.addMember();
  const target = await agency.addMember();
  await acceptSwap(
    target,
    await offerSwap(
      initiator,
      await createAcceptedAssignment(agency, initiator),
      target,
    ),
  );
  const openShift = await createPublishedShift(agency, {
    start: '2027-01-14T09:00:00.000Z',
    headcount: 3,
    open: 'manager_picks',
  });
  await initiator.post(`/shifts/${openShift.id}/claim`);
  await createTimeOff(initiator, { from: '2027-02-01' });
  await createTimeOff(target, { from: '2027-02-01' });
  const type = await requireComplianceType(server, agency);
  await grantDocument(server, agency, {
    memberId: initiator.id,
    typeId: type.id,
    expiresOn: '2027-01-20',
  });
});

it('counts vacancies, expiring documents and each approval queue', async () => {
  expect(await agency.admin.call(dashboardEndpoints.get)).toEqual({
    vacancyCount: 3,
    expiringDocumentCount: 1,
    approvalCounts: { swaps: 1, documents: 0, timeOff: 2, requests: 1 },
  });
});

it('agrees with the total of each list that a figure leads to', async () => {
  const { approvalCounts, expiringDocumentCount } = await agency.admin.call(
    dashboardEndpoints.get,
  );
  const expectedTotals = {
    '/swaps?view=approvals': approvalCounts.swaps,
    '/uploads?status=submitted': approvalCounts.documents,
    '/time-off?view=approvals': approvalCounts.timeOff,
    '/claims': approvalCounts.requests,
    '/compliance/documents?status=expiring': expiringDocumentCount,
  };
  for (const [path, total] of Object.entries(expectedTotals))
    expect((await agency.admin.get(path)).body, path).toMatchObject({ total });
});

it("counts nothing from another manager's locations", async () => {
  const manager = await agency.addMember({
    role: 'manager',
    locationIds: [(await createLocation(agency)).id],
  });
  expect(await manager.call(dashboardEndpoints.get)).toEqual({
    vacancyCount: 0,
    expiringDocumentCount: 0,
    approvalCounts: { swaps: 0, documents: 0, timeOff: 0, requests: 0 },
  });
});
