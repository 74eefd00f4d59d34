import { createAgency, type Agency } from '@rotaloom/test/agency';
import { requireComplianceType } from '@rotaloom/test/documents';
import { startTestServer } from '@rotaloom/test/testServer';
import { generatePeopleCsv, importFile } from '@rotaloom/test/transfer';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { pool, statistics } = server.services;
for (const table of ['locations', 'members', 'documents'])
  await pool.query(`alter table ${table} set (autovacuum_enabled = false)`);

async function getEstimatedRowCount(agency: Agency, table: string) {
  const { rows } = await pool.query(
    `explain (format json) select from ${table} where org_id = '${agency.id}'`,
  );
  return rows[0]['QUERY PLAN'][0].Plan['Plan Rows'];
}

async function createLocations(agency: Agency, count: number) {
  for (let index = 0; index < count; index++)
    await agency.admin.post('/locations', { name: `House ${index}` });
  await statistics.waitUntilIdle();
}

function importPeople(agency: Agency, rowCount: number) {
  const names = {
    jobs: ['Carer'],
    locations: ['Elm House'],
    complianceTypes: [],
  };
  return importFile(agency, 'members', generatePeopleCsv(rowCount, names));
}

test('many single writes refresh the estimate of an organisation', async () => {
  const agency = await createAgency(server);
  await createLocations(agency, 49);
  expect(await getEstimatedRowCount(agency, 'locations')).toBe(50);
});

test('a few writes leave the statistics alone', async () => {
  const agency = await createAgency(server);
  await createLocations(agency, 10);
  expect(await getEstimatedRowCount(agency, 'locations')).toBeLessThan(5);
});

test('a bulk write responds only once the estimate is fresh', async () => {
  const agency = await createAgency(server);
  await importPeople(agency, 1100);
  expect(await getEstimatedRowCount(agency, 'members')).toBe(1101);
});

test('rows inserted inside a CTE count as changes', async () => {
  const agency = await createAgency(server);
  await importPeople(agency, 60);
  await requireComplianceType(server, agency, { name: 'DBS' });
  await statistics.waitUntilIdle();
  expect(await getEstimatedRowCount(agency, 'documents')).toBe(60);
});
