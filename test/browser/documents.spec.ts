import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, type Page } from '@playwright/test';
import { documentEndpoints } from '@rotaloom/core/contract/documents';
import { drawCertificatePng } from '@rotaloom/dev/demo/certificates';
import { createAgency, type Agency, type TestMember } from '../support/agency';
import {
  assignDocument,
  createPdfBuffer,
  getDocument,
  requireComplianceType,
  submitApprovedUpload,
  submitUpload,
} from '../support/documents';
import { createShift, DEFAULT_WEEK_START } from '../support/scheduling';
import { getVisibleText, openApp } from './appSession';
import { test } from './fixtures';

let agency: Agency;
let manager: TestMember;
let worker: TestMember;
let documentId: string;

test.beforeEach(async ({ server }) => {
  agency = await createAgency(server);
  manager = await agency.addMember({ role: 'manager', jobIds: [] });
  worker = await agency.addMember({ displayName: 'Wen Worker' });
  await requireComplianceType(server, agency);
  documentId = (await worker.call(documentEndpoints.list)).items[0]!.id;
});

async function chooseFile(
  page: Page,
  sourceName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(file);
}

async function expectIneligibleOnAssign(page: Page) {
  const shift = await createShift(agency);
  await openApp(
    page,
    manager,
    `/app/rota?locationId=${agency.locationId}&weekStart=${DEFAULT_WEEK_START}&shiftId=${shift.id}`,
  );
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: 'Assign' }).click();
  await expect(sheet.getByText('Ada Admin')).toBeVisible();
  await sheet.getByLabel('Search people').fill('Wen');
  await expect(sheet.getByText('Ada Admin')).toBeHidden();
  await expect(sheet.getByText('Not eligible')).toBeVisible();
  await expect(sheet.getByText('Wen Worker')).toBeVisible();
  await expect(sheet.getByText('Compliance', { exact: true })).toBeVisible();
}

test('acceptance check 4: a worker missing a required document is ineligible for compliance', async ({
  page,
}) => {
  await expectIneligibleOnAssign(page);
});

test('acceptance check 8: a 12 MB PDF is rejected before sending, with a size message', async ({
  page,
}) => {
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/uploads'))
      uploadUrls.push(request.url());
  });
  await openApp(page, worker, '/app/documents');
  await page.getByRole('button', { name: 'Upload: First aid' }).click();
  await chooseFile(page, 'Choose a file', {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: createPdfBuffer(12 * 1024 * 1024),
  });
  await page.getByRole('button', { name: 'Send for approval' }).click();

  await expect(
    getVisibleText(page, 'This file is too large. The limit is 10 MB.'),
  ).toBeVisible();
  expect(uploadUrls).toEqual([]);
});

test('acceptance check 9: rejecting needs a reason, and the worker is notified', async ({
  page,
}) => {
  await submitUpload(worker, documentId);
  await openApp(page, manager, '/app/approvals?tab=documents');
  await page.getByRole('button', { name: 'Wen Worker' }).click();
  await page.getByRole('button', { name: 'Reject' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(dialog.getByText('Give a reason')).toBeVisible();

  await dialog.getByLabel('Reason').fill('The date is cut off');
  await dialog.getByRole('button', { name: 'Reject' }).click();
  await expect(getVisibleText(page, 'No documents to check')).toBeVisible();

  await openApp(page, worker, '/app/documents');
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
  await page.goto('/app/notifications');
  await expect(
    getVisibleText(page, 'Your First aid was rejected: The date is cut off'),
  ).toBeVisible();
});

test('acceptance check 11: the nightly job expires a document, and the worker is ineligible', async ({
  page,
  server,
}) => {
  const upload = await submitApprovedUpload(agency, documentId, '2027-01-09');
  // The server's clock is shared with other tests, so the expiry date moves instead.
  const yesterday = '2027-01-07';
  const { db } = server.services;
  await db
    .updateTable('uploads')
    .set({ expiresOn: yesterday })
    .where('id', '=', upload.id)
    .execute();
  await db
    .updateTable('documents')
    .set({ coveredUntil: yesterday })
    .where('id', '=', documentId)
    .execute();

  await promisify(execFile)('npm', ['run', 'nightly'], {
    env: { ...process.env, ...server.variables },
  });

  expect(await getDocument(agency, documentId)).toMatchObject({
    status: 'expired',
  });
  await openApp(page, worker, '/app/documents');
  await expect(getVisibleText(page, 'Expired')).toBeVisible();
  await expectIneligibleOnAssign(page);
});

test('a worker previews a photo and sends it with its expiry date', async ({
  page,
}) => {
  const photo = await drawCertificatePng({
    issuer: 'Training',
    title: 'First aid',
    personName: 'Wen Worker',
    expiresOn: null,
  });
  await openApp(page, worker, '/app/documents');
  await page.getByRole('button', { name: 'Upload: First aid' }).click();
  await chooseFile(page, 'Choose a photo', {
    name: photo.name,
    mimeType: 'image/png',
    buffer: Buffer.from(await photo.arrayBuffer()),
  });
  await expect(
    page.getByRole('img', { name: 'Preview of the chosen photo' }),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await page.getByLabel('Expiry date').fill('2099-03-15');
  await page.getByRole('button', { name: 'Send for approval' }).click();

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  expect((await getDocument(agency, documentId)).currentUpload).toMatchObject({
    mime: 'image/png',
    expiresOn: '2099-03-15',
  });
});

for (const width of [390, 1440]) {
  test(`approving leads straight to the next upload at width ${width}`, async ({
    page,
  }) => {
    await submitUpload(worker, documentId);
    for (const name of ['Food hygiene', 'Fire safety'])
      await submitUpload(
        worker,
        (await assignDocument(agency, worker, { name })).id,
      );
    await page.setViewportSize({ width, height: 900 });
    await openApp(page, manager, '/app/approvals?tab=documents');
    await page.getByRole('button', { name: 'Food hygiene' }).click();
    await page.getByRole('button', { name: 'Approve', exact: true }).click();

    await expect(page.getByText('Fire safety · Sent')).toBeVisible();
  });
}
