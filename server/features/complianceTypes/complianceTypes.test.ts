import { auditEndpoints } from '@rotaloom/core/contract/audit';
import { MAX_COMPLIANCE_TYPES } from '@rotaloom/core/contract/complianceTypes';
import { createAgency } from '@rotaloom/test/agency';
import { runOverlapping } from '@rotaloom/test/concurrency';
import {
  assignDocument,
  createComplianceType,
  submitUpload,
} from '@rotaloom/test/documents';
import { startTestServer } from '@rotaloom/test/testServer';
import { expect, test } from 'vitest';

const server = await startTestServer();

test('a new type warns 30 days ahead, needs no expiry and can be overridden', async () => {
  const agency = await createAgency(server);
  expect(
    await agency.admin.post('/compliance-types', { name: 'First aid' }),
  ).toMatchObject({
    status: 201,
    body: {
      orgId: agency.id,
      name: 'First aid',
      warnDays: 30,
      expiryRequired: false,
      cannotBeOverridden: false,
    },
  });
});

test('a new type cannot repeat a name in another letter case', async () => {
  const agency = await createAgency(server);
  await createComplianceType(agency, { name: 'First aid' });
  expect(
    await agency.admin.post('/compliance-types', { name: 'first AID' }),
  ).toMatchObject({
    status: 409,
    body: { errors: { name: 'You already have a type with this name.' } },
  });
});

test('a type cannot be renamed to the name of another', async () => {
  const agency = await createAgency(server);
  await createComplianceType(agency, { name: 'First aid' });
  const { id } = await createComplianceType(agency, { name: 'DBS' });
  expect(
    await agency.admin.patch(`/compliance-types/${id}`, { name: 'First aid' }),
  ).toMatchObject({
    status: 409,
    body: { code: 'type_name_taken' },
  });
});

test('an update changes only the fields that it names', async () => {
  const agency = await createAgency(server);
  const type = await createComplianceType(agency, {
    warnDays: 60,
    expiryRequired: true,
  });
  await agency.admin.patch(`/compliance-types/${type.id}`, {
    cannotBeOverridden: true,
  });
  expect((await agency.admin.get('/compliance-types')).body).toMatchObject({
    items: [{ ...type, cannotBeOverridden: true }],
  });
});

test('an update is audited with what changed', async () => {
  const agency = await createAgency(server);
  const type = await createComplianceType(agency);
  await agency.admin.patch(`/compliance-types/${type.id}`, {
    name: 'First aid',
    warnDays: 14,
    cannotBeOverridden: true,
  });
  const { items } = await agency.admin.call(auditEndpoints.list);
  expect(items[0]?.text).toBe(
    'Ada Admin changed the compliance type First aid: warns 14 days before expiry and cannot be overridden',
  );
});

test('deleting a type stops asking for it', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { typeId } = await assignDocument(agency, worker);
  await agency.admin.delete(`/compliance-types/${typeId}`);
  expect((await worker.get('/documents')).body).toMatchObject({ items: [] });
});

test('a type with an upload cannot be deleted', async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const document = await assignDocument(agency, worker);
  await submitUpload(worker, document.id);
  expect(
    await agency.admin.delete(`/compliance-types/${document.typeId}`),
  ).toMatchObject({ status: 409, body: { code: 'type_in_use' } });
});

test("a type created with jobIds is assigned to those jobs' workers", async () => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { id } = await createComplianceType(agency, { jobIds: [agency.jobId] });
  expect((await worker.get('/documents')).body.items).toMatchObject([
    { typeId: id, status: 'missing' },
  ]);
});

test("clearing a type's jobIds keeps the job's other requirements", async () => {
  const agency = await createAgency(server);
  const jobIds = [agency.jobId];
  await createComplianceType(agency, { name: 'DBS', jobIds });
  const { id } = await createComplianceType(agency, { jobIds });
  await agency.admin.patch(`/compliance-types/${id}`, { jobIds: [] });
  expect(
    (await agency.admin.get('/compliance-types')).body.items,
  ).toMatchObject([
    { name: 'DBS', jobIds },
    { name: 'First aid', jobIds: [] },
  ]);
});

test('two concurrent new types cannot exceed the limit', async () => {
  const { id: orgId, admin } = await createAgency(server);
  const rows = Array.from({ length: MAX_COMPLIANCE_TYPES - 1 }, (_, index) => ({
    orgId,
    name: `Type ${index}`,
    warnDays: 30,
  }));
  await server.db.insertInto('complianceTypes').values(rows).execute();
  expect(
    await runOverlapping(
      server,
      () => admin.post('/compliance-types', { name: 'First aid' }),
      () => admin.post('/compliance-types', { name: 'Food hygiene' }),
    ),
  ).toMatchObject([{ status: 201 }, { body: { code: 'too_many_types' } }]);
});
