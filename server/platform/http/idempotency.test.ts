import { createAgency } from '@rotaloom/test/agency';
import {
  assignMember,
  createOfferedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();
const headers = { 'idempotency-key': 'key-1' };

async function countLocations({ admin }) {
  return (await admin.get('/locations')).body.total;
}

test('a repeat gets the first response and changes nothing', async () => {
  const agency = await createAgency(server);
  const first = await agency.admin.post(
    '/locations',
    { name: 'Quayside' },
    headers,
  );
  const repeat = await agency.admin.post(
    '/locations',
    { name: 'Quayside' },
    headers,
  );
  expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  expect(await countLocations(agency)).toBe(2);
});

test('40 simultaneous repeats wait for the first', async () => {
  const agency = await createAgency(server);
  const responses = await Promise.all(
    Array.from({ length: 40 }, () =>
      agency.admin.post('/locations', { name: 'Quayside' }, headers),
    ),
  );
  expect(
    new Set(responses.map(({ status, body }) => `${status} ${body.id}`)),
  ).toEqual(new Set([`201 ${responses[0].body.id}`]));
});

test('a key sent with a different body is rejected', async () => {
  const { admin } = await createAgency(server);
  await admin.post('/locations', { name: 'Quayside' }, headers);
  expect(
    (await admin.post('/locations', { name: 'Hilltop' }, headers)).body.code,
  ).toBe('idempotency_key_reused');
});

test('a key sent to a different endpoint is rejected', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { id } = await createOfferedAssignment(agency, worker);
  await worker.post(`/assignments/${id}/decline`, {}, headers);
  expect(
    await worker.post(`/assignments/${id}/accept`, {}, headers),
  ).toMatchObject({
    status: 409,
    body: { code: 'idempotency_key_reused' },
  });
});

test("one member's key does not replay for another", async () => {
  const agency = await createAgency(server);
  const otherAdmin = await agency.addMember({ role: 'admin' });
  await agency.admin.post('/locations', { name: 'Quayside' }, headers);
  expect(
    (await otherAdmin.post('/locations', { name: 'Hilltop' }, headers)).body
      .name,
  ).toBe('Hilltop');
});

test('a repeat of a rejected request gets the same 409 after the cause has gone', async () => {
  const agency = await createAgency(server);
  const shift = await createShift(agency);
  await assignMember(agency, shift, await agency.addMember());
  const body = { shiftId: shift.id, memberId: (await agency.addMember()).id };
  await agency.admin.post('/assignments', body, headers);
  await agency.admin.patch(`/shifts/${shift.id}`, { headcount: 2 });
  expect(await agency.admin.post('/assignments', body, headers)).toMatchObject({
    status: 409,
    body: { code: 'shift_full' },
  });
});
