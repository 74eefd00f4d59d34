import { createAgency, type Agency } from '@rotaloom/test/agency';
import { sendDuringWrite } from '@rotaloom/test/concurrency';
import { createLocation } from '@rotaloom/test/people';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;

beforeEach(async () => {
  agency = await createAgency(server);
});

function postTemplate(slotFields: object = {}) {
  return agency.admin.post('/templates', {
    locationId: agency.locationId,
    name: 'Days',
    slots: [
      {
        weekday: 1,
        start: '09:00',
        end: '17:00',
        jobId: agency.jobId,
        headcount: 2,
        ...slotFields,
      },
    ],
  });
}

test('renaming a template keeps its slots', async () => {
  const { body: template } = await postTemplate();
  await agency.admin.patch(`/templates/${template.id}`, { name: 'Weekdays' });
  expect((await agency.admin.get('/templates')).body.items).toEqual([
    { ...template, name: 'Weekdays' },
  ]);
});

test('renaming a template keeps a concurrent change to its slots', async () => {
  const { id } = (await postTemplate()).body;
  await sendDuringWrite(
    server,
    (db) =>
      db
        .updateTable('templates')
        .set({ slots: '[]' })
        .where('id', '=', id)
        .execute(),
    () => agency.admin.patch(`/templates/${id}`, { name: 'Weekdays' }),
  );
  expect((await agency.admin.get(`/templates/${id}`)).body).toMatchObject({
    name: 'Weekdays',
    slots: [],
  });
});

test('templates are listed by location, then by name', async () => {
  const oakLodge = await createLocation(agency, { name: 'Oak Lodge' });
  for (const locationId of [oakLodge.id, agency.locationId])
    for (const name of ['Nights', 'Days'])
      await agency.admin.post('/templates', { locationId, name });
  expect((await agency.admin.get('/templates')).body.items).toMatchObject([
    { locationName: 'Elm House', name: 'Days' },
    { locationName: 'Elm House', name: 'Nights' },
    { locationName: 'Oak Lodge', name: 'Days' },
    { locationName: 'Oak Lodge', name: 'Nights' },
  ]);
});

test('a deleted template is no longer listed', async () => {
  await agency.admin.delete(`/templates/${(await postTemplate()).body.id}`);
  expect((await agency.admin.get('/templates')).body.items).toEqual([]);
});

test('a Manager lists only the templates of their locations', async () => {
  await postTemplate();
  const manager = await agency.addMember({
    role: 'manager',
    locationIds: [(await createLocation(agency)).id],
  });
  expect((await manager.get('/templates')).body.items).toEqual([]);
});

test("a slot with another organisation's job is not found", async () => {
  expect(
    (await postTemplate({ jobId: (await createAgency(server)).jobId })).status,
  ).toBe(404);
});

test('a break as long as its slot is an error on that slot', async () => {
  expect((await postTemplate({ breakMinutes: 480 })).body.errors).toEqual({
    'slots.0.breakMinutes': 'The break must be shorter than the shift',
  });
});
