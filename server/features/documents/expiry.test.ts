import {
  createAgency,
  type Agency,
  type TestMember,
} from '@rotaloom/test/agency';
import {
  assignDocument,
  getDocument,
  submitApprovedUpload,
  submitUpload,
} from '@rotaloom/test/documents';
import { listNotificationTexts } from '@rotaloom/test/notifications';
import { runNightlyJobAt, startTestServer } from '@rotaloom/test/testServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
let worker: TestMember;
let documentId: string;

async function createApprovedDocument(timeZone = 'Europe/London') {
  agency = await createAgency(server, { timeZone });
  worker = await agency.addMember();
  documentId = (await assignDocument(agency, worker)).id;
  await submitApprovedUpload(agency, documentId, '2028-03-15');
}

async function getStatus() {
  return (await getDocument(agency, documentId)).status;
}

test.each([
  {
    timeZone: 'Europe/London',
    lastMinute: '2028-03-15T23:59Z',
    midnight: '2028-03-16T00:00Z',
  },
  {
    timeZone: 'Pacific/Auckland',
    lastMinute: '2028-03-15T10:59Z',
    midnight: '2028-03-15T11:00Z',
  },
  {
    timeZone: 'America/Los_Angeles',
    lastMinute: '2028-03-16T06:59Z',
    midnight: '2028-03-16T07:00Z',
  },
])(
  'a document expires at midnight in $timeZone',
  async ({ timeZone, lastMinute, midnight }) => {
    await createApprovedDocument(timeZone);
    await runNightlyJobAt(server, lastMinute);
    expect(await getStatus()).toBe('approved');
    await runNightlyJobAt(server, midnight);
    expect(await getStatus()).toBe('expired');
  },
);

describe('with expiry 2028-03-15 and 30 days of warning', () => {
  beforeEach(() => createApprovedDocument());

  test('there is no warning on 2028-02-13', async () => {
    await runNightlyJobAt(server, '2028-02-13T23:00Z');
    expect(await listNotificationTexts(worker, 'document_expiring')).toEqual(
      [],
    );
  });

  test('the warning comes on 2028-02-14', async () => {
    await runNightlyJobAt(server, '2028-02-14T00:05Z');
    expect(await listNotificationTexts(worker, 'document_expiring')).toEqual([
      'Your First aid expires on 15 March 2028. Upload a new one before then to keep getting shifts.',
    ]);
  });

  test('a missed warning is sent late, and only once', async () => {
    await runNightlyJobAt(server, '2028-02-20T00:05Z');
    await runNightlyJobAt(server, '2028-02-21T00:05Z');
    expect(
      await listNotificationTexts(worker, 'document_expiring'),
    ).toHaveLength(1);
  });

  test.each([
    { instant: '2028-02-14T00:05Z', kind: 'document_expiring' },
    { instant: '2028-03-20T00:05Z', kind: 'document_expired' },
  ] as const)(
    'two concurrent runs send one $kind',
    async ({ instant, kind }) => {
      await server.setTime(instant);
      await Promise.all([server.runNightlyJob(), server.runNightlyJob()]);
      expect(await listNotificationTexts(worker, kind)).toHaveLength(1);
    },
  );

  test('a renewal gets its own warning', async () => {
    await runNightlyJobAt(server, '2028-02-14T00:05Z');
    await submitApprovedUpload(agency, documentId, '2029-03-15');
    await runNightlyJobAt(server, '2029-02-14T00:05Z');
    expect(
      await listNotificationTexts(worker, 'document_expiring'),
    ).toHaveLength(2);
  });

  test('an approved renewal keeps the document approved past the earlier expiry', async () => {
    await submitApprovedUpload(agency, documentId, '2029-03-15');
    await runNightlyJobAt(server, '2028-03-16T00:05Z');
    expect(await getStatus()).toBe('approved');
    expect(await listNotificationTexts(worker, 'document_expired')).toEqual([]);
  });

  test('a renewal that awaits review stays submitted past the earlier expiry', async () => {
    await submitUpload(worker, documentId, '2029-03-15');
    await runNightlyJobAt(server, '2028-03-16T00:05Z');
    expect(await getStatus()).toBe('submitted');
  });

  test('a document that is no longer asked for gets no warning', async () => {
    await agency.admin.delete(`/documents/${documentId}`);
    await runNightlyJobAt(server, '2028-02-14T00:05Z');
    expect(await listNotificationTexts(worker, 'document_expiring')).toEqual(
      [],
    );
  });
});
