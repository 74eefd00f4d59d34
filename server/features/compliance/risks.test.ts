import { complianceEndpoints } from '@rotaloom/core/contract/compliance';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  createComplianceType,
  grantDocument,
  requireComplianceType,
} from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import {
  createAcceptedAssignment,
  createPublishedShift,
  getAssignment,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let manager: TestMember;
let worker: TestMember;

beforeEach(async () => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager', jobIds: [] });
  worker = await agency.addMember({ displayName: 'Wen Worker' });
});

async function listRisks(reader = manager) {
  return (await reader.call(complianceEndpoints.listBookingRisks)).items;
}

describe('when a renewal is revoked and the earlier upload ends on 12 January', () => {
  let laterAssignment: { id: string; shiftId: string };

  beforeEach(async () => {
    const { id: typeId } = await requireComplianceType(server, agency);
    await grantDocument(server, agency, {
      memberId: worker.id,
      typeId,
      expiresOn: '2027-01-12',
    });
    const { uploadId } = await grantDocument(server, agency, {
      memberId: worker.id,
      typeId,
      expiresOn: '2030-01-12',
    });
    await createAcceptedAssignment(agency, worker, {
      start: '2027-01-12T09:00:00.000Z',
    });
    laterAssignment = await createAcceptedAssignment(agency, worker, {
      start: '2027-01-13T09:00:00.000Z',
    });
    await agency.admin.post(`/uploads/${uploadId}/revoke`, {
      reason: 'Withdrawn by the issuer',
    });
  });

  test('only the booking after that date is at risk', async () => {
    expect(await listRisks()).toMatchObject([
      {
        assignmentId: laterAssignment.id,
        memberName: 'Wen Worker',
        typeNames: ['First aid'],
      },
    ]);
  });

  test('the manager is notified at once, and not again by the nightly job', async () => {
    const expectedTexts = [
      'Wen Worker is booked for Wed 13 Jan, 09:00–17:00 at Elm House without valid First aid.',
    ];
    expect(await listNotificationTexts(manager, 'booking_at_risk')).toEqual(
      expectedTexts,
    );
    await server.runNightlyJob();
    expect(await listNotificationTexts(manager, 'booking_at_risk')).toEqual(
      expectedTexts,
    );
  });

  test('the booking is not cancelled when the document expires', async () => {
    await server.setTime('2027-01-13T00:05:00Z');
    await server.runNightlyJob();
    expect(await getAssignment(agency, laterAssignment)).toMatchObject({
      status: 'accepted',
    });
  });

  test('a Manager of other locations does not see the risk', async () => {
    expect(
      await listRisks(
        await agency.addMember({ role: 'manager', locationIds: [] }),
      ),
    ).toEqual([]);
  });
});

test("concurrent nightly runs report all of a worker's bookings in one notification", async () => {
  await createAcceptedAssignment(agency, worker, {
    start: '2027-01-12T09:00:00.000Z',
  });
  await createAcceptedAssignment(agency, worker, {
    start: '2027-01-13T09:00:00.000Z',
  });
  await requireComplianceType(server, agency);
  await Promise.all([server.runNightlyJob(), server.runNightlyJob()]);
  expect(await listNotificationTexts(manager, 'booking_at_risk')).toEqual([
    'Wen Worker is booked for Tue 12 Jan, 09:00–17:00 at Elm House and 1 later shift without valid First aid.',
  ]);
});

test('a type that a location starts to require puts its bookings at risk', async () => {
  await createAcceptedAssignment(agency, worker);
  const type = await createComplianceType(agency, { name: 'Site induction' });
  await agency.admin.patch(`/locations/${agency.locationId}/rules`, {
    requiredComplianceTypeIds: [type.id],
  });
  expect(await listRisks()).toMatchObject([{ typeNames: ['Site induction'] }]);
});

test('an overridden type puts no booking at risk', async () => {
  await requireComplianceType(server, agency);
  const shift = await createPublishedShift(agency);
  const response = await manager.post('/assignments', {
    shiftId: shift.id,
    memberId: worker.id,
    overrideReason: 'Seen in person',
  });
  expect(response.status).toBe(201);
  expect(await listRisks()).toEqual([]);
});
