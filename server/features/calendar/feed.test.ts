import { calendarEndpoints } from '@rotaloom/core/contract/calendar';
import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  acceptAssignment,
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  createShift,
} from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
let feedUrl: string;
beforeEach(async () => {
  agency = await createAgency(server);
  worker = await agency.addMember();
  feedUrl = await createFeedUrl();
});

async function createFeedUrl(): Promise<string> {
  const { url } = await worker.call(calendarEndpoints.create);
  return server.url + new URL(url).pathname;
}

async function fetchEvents(): Promise<Record<string, string>[]> {
  const response = await fetch(feedUrl);
  expect(response.status).toBe(200);
  const unfoldedText = (await response.text()).replaceAll('\r\n ', '');
  const [, ...events] = unfoldedText.split(/^BEGIN:VEVENT/m);
  return events.map((event) =>
    Object.fromEntries(
      [...event.matchAll(/^([A-Z]+)[^:\n]*:(.*)$/gm)].map((match) =>
        match.slice(1),
      ),
    ),
  );
}

test('an accepted shift is a confirmed event', async () => {
  await createAcceptedAssignment(agency, worker);
  expect(await fetchEvents()).toMatchObject([
    {
      SUMMARY: 'Carer at Elm House',
      DTSTART: '20270112T090000Z',
      DTEND: '20270112T170000Z',
      STATUS: 'CONFIRMED',
    },
  ]);
});

test('the feed holds no pay', async () => {
  await createAcceptedAssignment(agency, worker);
  expect(JSON.stringify(await fetchEvents())).not.toMatch(/12\.00|96\.00/);
});

test("the feed holds no draft and no colleague's shift", async () => {
  await assignMember(
    agency,
    await createShift(agency, { start: '2027-02-02T09:00:00.000Z' }),
    worker,
  );
  await createAcceptedAssignment(agency, await agency.addMember());
  expect(await fetchEvents()).toEqual([]);
});

test('an event keeps its id, with a rising sequence, through acceptance, an edit and cancellation', async () => {
  const offer = await createOfferedAssignment(agency, worker);
  const versions = await fetchEvents();
  await acceptAssignment(worker, offer);
  versions.push(...(await fetchEvents()));
  await agency.admin.patch(`/shifts/${offer.shiftId}`, {
    start: '2027-01-12T10:00:00Z',
  });
  versions.push(...(await fetchEvents()));
  await agency.admin.post(`/shifts/${offer.shiftId}/cancel`);
  versions.push(...(await fetchEvents()));

  const UID = `${offer.id}@rotaloom`;
  expect(versions).toMatchObject([
    { UID, STATUS: 'TENTATIVE' },
    { UID, STATUS: 'CONFIRMED' },
    { UID, STATUS: 'TENTATIVE', DTSTART: '20270112T100000Z' },
    { UID, STATUS: 'CANCELLED' },
  ]);
  const sequences = versions.map((event) => Number(event.SEQUENCE));
  expect(sequences).toEqual(
    [...new Set(sequences)].sort((first, second) => first - second),
  );
});

test('line breaks in names and notes stay text', async () => {
  const text = 'Elm\r\nBEGIN:VEVENT';
  await agency.admin.patch('/organisation', { name: text });
  await agency.admin.patch(`/locations/${agency.locationId}`, { name: text });
  await createAcceptedAssignment(agency, worker, { notes: text });
  expect(await fetchEvents()).toMatchObject([
    { DESCRIPTION: 'Elm\\nBEGIN:VEVENT' },
  ]);
});

test.each([
  ['a new link', () => createFeedUrl()],
  ['turning it off', () => worker.call(calendarEndpoints.remove)],
  ['removal', () => agency.admin.delete(`/members/${worker.id}`)],
  [
    'closing the organisation',
    () => agency.admin.post('/organisation/close', { name: 'Harbour Care' }),
  ],
])('%s ends the link', async (_name, endLink) => {
  await endLink();
  expect((await fetch(feedUrl)).status).toBe(404);
});
