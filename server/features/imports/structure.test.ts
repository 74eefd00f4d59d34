import { IMPORT_KINDS } from '@rotaloom/core/contract/imports';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import { createAgency, type Agency } from '@rotaloom/test/agency';
import { createComplianceType } from '@rotaloom/test/documents';
import { createShift } from '@rotaloom/test/scheduling';
import { startTestServer } from '@rotaloom/test/testServer';
import { downloadFile, importFile } from '@rotaloom/test/transfer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let agency: Agency;
beforeEach(async () => {
  agency = await createAgency(server);
});

async function findJob(code: string) {
  const { jobs } = await agency.admin.call(jobEndpoints.getTree);
  return jobs.find((job) => job.code === code);
}

test.each(IMPORT_KINDS)(
  'the sample file for %s imports as it is',
  async (kind) => {
    await createComplianceType(agency);
    const result = await importFile(
      agency,
      kind,
      await downloadFile(
        agency.admin,
        `/imports/sample?kind=${kind}&format=xlsx`,
      ),
    );
    expect(result).toMatchObject({ created: 2, problems: [], warnings: [] });
    expect(result.columns.filter((column) => column.field === null)).toEqual(
      [],
    );
  },
);

describe('locations', () => {
  test('a known name updates its location and a new name creates one', async () => {
    await importFile(agency, 'locations', [
      'Name,Address,Time zone',
      'ELM HOUSE,1 Elm Road,',
      'Oak Lodge,,europe/paris',
    ]);
    expect(
      (await agency.admin.call(locationEndpoints.list)).items,
    ).toMatchObject([
      { id: agency.locationId, name: 'Elm House', addressText: '1 Elm Road' },
      { name: 'Oak Lodge', timeZone: 'Europe/Paris' },
    ]);
  });

  test('a new time zone for a location with shifts is a problem', async () => {
    await createShift(agency);
    const { problems } = await importFile(agency, 'locations', [
      'Name,Time zone',
      'Elm House,Europe/Paris',
    ]);
    expect(problems).toEqual([
      {
        row: 2,
        message:
          'Elm House has shifts, so its time zone must stay Europe/London.',
      },
    ]);
  });
});

describe('jobs', () => {
  test('a child inherits from a parent on a later row', async () => {
    await importFile(agency, 'jobs', [
      'Code;Name;Parent;Pay rate;Pay unit',
      'SL;Sleep-in;Nights;;',
      'N;Nights;;68,50;per shift',
    ]);
    expect(await findJob('SL')).toMatchObject({
      depth: 2,
      payRate: null,
      effectiveRate: '68.50',
      effectiveUnit: 'shift',
    });
  });

  test('a known code updates its job', async () => {
    const { outcomes } = await importFile(agency, 'jobs', [
      'Code,Name,Rate',
      'carer,Carer,£12.60',
    ]);
    expect(outcomes).toMatchObject([
      { status: 'updated', details: ['Pay rate: 12.00 → 12.60'] },
    ]);
    expect(await findJob('CARER')).toMatchObject({
      id: agency.jobId,
      payRate: '12.60',
      payUnit: 'hour',
    });
  });

  test.each([
    ['a cycle', ['A,A,B', 'B,B,A'], 2, 'cannot sit under itself'],
    [
      'a fifth level',
      ['B,B,CARER', 'C,C,B', 'D,D,C', 'E,E,D'],
      5,
      'at most 4 levels',
    ],
    ['an unknown parent', ['A,A,Kitchen'], 2, 'No job has this code or name'],
    ['a repeated code', ['A,Cook,', 'a,Chef,'], 3, 'also on row 2'],
  ])(
    'the preview reports %s on its row',
    async (_name, lines, row, message) => {
      const { problems } = await importFile(
        agency,
        'jobs',
        ['Code,Name,Parent', ...lines],
        { dryRun: true },
      );
      expect(problems).toEqual([
        { row, message: expect.stringContaining(message) },
      ]);
    },
  );
});
