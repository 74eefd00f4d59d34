import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { createAgency } from '@rotaloom/test/agency';
import { createLocation, inviteMember } from '@rotaloom/test/people';
import {
  createAcceptedAssignment,
  createShift,
  getAssignment,
  getRota,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a location counts only its active workers', async () => {
  const agency = await createAgency(server);
  await agency.addMember();
  await agency.addMember({ role: 'manager' });
  await inviteMember(agency, { locationIds: [agency.locationId] });
  const removedWorker = await agency.addMember();
  await agency.admin.delete(`/members/${removedWorker.id}`);

  const { items } = await agency.admin.call(locationEndpoints.list);

  expect(items).toMatchObject([{ name: 'Elm House', activeWorkerCount: 1 }]);
});

test("a blank time zone falls back to the organisation's", async () => {
  const agency = await createAgency(server);
  const { id } = await createLocation(agency, {
    timeZone: 'Pacific/Auckland',
    addressText: '1 Quay Street',
  });

  const { body } = await agency.admin.patch(`/locations/${id}`, {
    timeZone: '',
  });

  expect(body).toMatchObject({
    timeZone: null,
    effectiveTimeZone: 'Europe/London',
    addressText: '1 Quay Street',
  });
});

test("a new time zone keeps a shift's date and clock times", async () => {
  const agency = await createAgency(server);
  const { rotaId } = await createShift(agency, {
    start: '2027-01-17T22:00:00.000Z',
  });

  await agency.admin.patch(`/locations/${agency.locationId}`, {
    timeZone: 'Asia/Tokyo',
  });

  expect((await getRota(agency, rotaId)).shifts).toMatchObject([
    {
      date: '2027-01-17',
      start: '2027-01-17T13:00:00.000Z',
      end: '2027-01-17T21:00:00.000Z',
    },
  ]);
});

test("a new time zone offers a worker's consecutive shifts again, without an overlap error", async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const first = await createAcceptedAssignment(agency, worker);
  const second = await createAcceptedAssignment(agency, worker, {
    start: first.shift.end,
  });

  await agency.admin.patch(`/locations/${agency.locationId}`, {
    timeZone: 'Europe/Paris',
  });

  expect([
    await getAssignment(agency, first),
    await getAssignment(agency, second),
  ]).toMatchObject([{ status: 'offered' }, { status: 'offered' }]);
});

test('the time zone of a location with worked shifts cannot change', async () => {
  const agency = await createAgency(server);
  const { shift } = await createAcceptedAssignment(
    agency,
    await agency.addMember(),
  );
  await server.setTime(shift.start);

  const response = await agency.admin.patch(`/locations/${agency.locationId}`, {
    timeZone: 'Asia/Tokyo',
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'time_zone_in_use' },
  });
});

test('the list can exclude archived locations', async () => {
  const agency = await createAgency(server);
  await createLocation(agency, { name: 'Oak Lodge' });
  await agency.admin.patch(`/locations/${agency.locationId}`, {
    archived: true,
  });

  const { items } = await agency.admin.call(locationEndpoints.list, {
    query: { archived: false },
  });

  expect(items).toMatchObject([{ name: 'Oak Lodge' }]);
});

test('a Manager lists only their own locations', async () => {
  const agency = await createAgency(server);
  await createLocation(agency);
  const manager = await agency.addMember({ role: 'manager' });

  const { items } = await manager.call(locationEndpoints.list);

  expect(items).toMatchObject([{ name: 'Elm House' }]);
});

test("a worker does not receive a location's client", async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();

  const { items } = await worker.call(locationEndpoints.list);

  expect(items).toMatchObject([{ name: 'Elm House' }]);
  expect(items[0]).not.toHaveProperty('clientId');
});
