import { getRequired } from '@rotaloom/core/collections';
import {
  documentEndpoints,
  type DocumentAssignment,
} from '@rotaloom/core/contract/documents';
import { siteRuleEndpoints } from '@rotaloom/core/contract/siteRules';
import { uploadEndpoints, type Upload } from '@rotaloom/core/contract/uploads';
import { addDays, addMilliseconds, HOUR_MS } from '@rotaloom/core/rules/time';
import { drawCertificatePdf, drawCertificatePng } from './certificates';
import { ISSUERS_BY_TYPE_NAME, seedComplianceTypes } from './complianceTypes';
import type { DemoAgency, DemoMember } from './context';

/** Days from today until expiry, by worker index and type. Null leaves the document missing. */
const VALIDITY_OVERRIDES: Record<number, Record<string, number | null>> = {
  0: { 'First aid': 12, 'Moving and handling': 29, 'Food hygiene': null },
  4: { 'First aid': -5 },
  7: { 'Enhanced DBS': 41 },
  8: { 'First aid': null },
  12: { 'First aid': 3 },
  16: { 'First aid': null },
  19: { 'Nursing registration': 28 },
  32: { 'First aid': -16 },
  35: { 'Enhanced DBS': 52 },
};

const PENDING_UPLOADS = [
  { workerIndex: 7, typeName: 'Enhanced DBS', ageHours: 19 },
  { workerIndex: 16, typeName: 'First aid', ageHours: 7 },
  { workerIndex: 19, typeName: 'Nursing registration', ageHours: 5 },
  { workerIndex: 0, typeName: 'Moving and handling', ageHours: 2 },
];
const RENEWAL_VALIDITY_DAYS = 1090;

function getWorker({ workers }: DemoAgency, index: number): DemoMember {
  const worker = workers[index];
  if (!worker)
    throw new Error(`The demo agency has no worker at index ${index}`);
  return worker;
}

async function getDocument(
  { client, displayName }: DemoMember,
  typeName: string,
): Promise<DocumentAssignment> {
  const { items } = await client.call(documentEndpoints.list);
  const document = items.find((item) => item.typeName === typeName);
  if (!document)
    throw new Error(`${displayName} has no document of type ${typeName}`);
  return document;
}

async function uploadCertificate(
  { today }: DemoAgency,
  worker: DemoMember,
  { id, typeName, expiryRequired }: DocumentAssignment,
  validityDays: number,
): Promise<Upload> {
  const expiresOn = expiryRequired ? addDays(today, validityDays) : null;
  const drawCertificate =
    typeName === 'Nursing registration'
      ? drawCertificatePdf
      : drawCertificatePng;
  const file = await drawCertificate({
    issuer: getRequired(ISSUERS_BY_TYPE_NAME, typeName),
    title: typeName,
    personName: worker.displayName,
    expiresOn,
  });
  return worker.client.call(uploadEndpoints.create, {
    params: { id },
    body: { expiresOn },
    file,
  });
}

async function approveWorkerDocuments(
  agency: DemoAgency,
  worker: DemoMember,
  workerIndex: number,
): Promise<void> {
  const { manager, admin } = agency;
  const reviewer = worker.locationIds.some((id) =>
    manager.locationIds.includes(id),
  )
    ? manager
    : admin;
  const { items } = await worker.client.call(documentEndpoints.list);
  for (const [documentIndex, document] of items.entries()) {
    const override = VALIDITY_OVERRIDES[workerIndex]?.[document.typeName];
    if (override === null) continue;
    const validityDays =
      override ?? 150 + ((workerIndex * 37 + documentIndex * 211) % 800);
    const { id } = await uploadCertificate(
      agency,
      worker,
      document,
      validityDays,
    );
    await reviewer.client.call(uploadEndpoints.approve, { params: { id } });
  }
}

/** Every active worker can take every shift that the demo plans for them. */
export async function seedApprovedDocuments(agency: DemoAgency): Promise<void> {
  await seedComplianceTypes(agency);
  await Promise.all(
    agency.workers.map((worker, index) =>
      approveWorkerDocuments(agency, worker, index),
    ),
  );
}

/** A rejection, a review queue, a bar, and a revocation that puts bookings at risk. */
export async function seedDocumentActivity(agency: DemoAgency): Promise<void> {
  const { manager, admin, now } = agency;

  async function submitRenewal(
    workerIndex: number,
    typeName: string,
    ageHours: number,
  ): Promise<Upload> {
    await agency.setTime(addMilliseconds(now, -ageHours * HOUR_MS));
    const worker = getWorker(agency, workerIndex);
    return uploadCertificate(
      agency,
      worker,
      await getDocument(worker, typeName),
      RENEWAL_VALIDITY_DAYS - workerIndex,
    );
  }

  const rejectedUpload = await submitRenewal(0, 'Food hygiene', 22);
  await manager.client.call(uploadEndpoints.reject, {
    params: { id: rejectedUpload.id },
    body: { reason: 'We need the Level 2 certificate. Please send that one.' },
  });
  for (const { workerIndex, typeName, ageHours } of PENDING_UPLOADS)
    await submitRenewal(workerIndex, typeName, ageHours);

  await admin.client.call(siteRuleEndpoints.createBar, {
    params: { id: getRequired(agency.locationIdsByName, 'Elm House') },
    body: {
      memberId: getWorker(agency, 40).id,
      reason:
        'A close relative lives here, so the home has asked us not to send them.',
    },
  });
  const { currentUploadId } = await getDocument(
    getWorker(agency, 14),
    'Moving and handling',
  );
  if (currentUploadId) {
    await manager.client.call(uploadEndpoints.revoke, {
      params: { id: currentUploadId },
      body: {
        reason:
          'The training provider has withdrawn this course. Please book a refresher.',
      },
    });
  }
}
