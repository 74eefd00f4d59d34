import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import {
  createAgency,
  createUser,
  type ServerHandle,
  type TestUser,
} from '../support/agency';
import {
  generatePeopleCsv,
  parseCsv,
  toBuffer,
  type FileContent,
} from '../support/transfer';
import { clickButton, openApp } from './appSession';
import { test } from './fixtures';

const COMPLIANCE_TYPES = ['Right to work', 'Enhanced DBS'];

test.use({ viewport: { width: 1440, height: 900 } });

/** Returns the Admin of an organisation that holds nothing else. */
async function createEmptyOrganisation(
  server: ServerHandle,
): Promise<TestUser> {
  const user = await createUser(server);
  const { id } = await user.call(organisationEndpoints.create, {
    body: {
      name: 'Harbour Care',
      timeZone: 'Europe/London',
      currency: 'GBP',
      displayName: 'Ada Admin',
    },
  });
  return createUser(server, user.email, id);
}

async function chooseFile(
  page: Page,
  name: string,
  content: FileContent,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: toBuffer(content) });
}

test('an empty organisation imports locations, jobs and 1,500 people with their document dates', async ({
  page,
  server,
}) => {
  test.slow();
  await openApp(page, await createEmptyOrganisation(server), '/app/import');

  await test.step('locations', async () => {
    await chooseFile(page, 'locations.csv', [
      'Our sites',
      '',
      'Name,Address',
      'Elm House,1 Elm Road',
      'Riverside Court,2 Quay Street',
    ]);
    await clickButton(page, 'Import 2 locations');
    await clickButton(page, 'Next: import jobs');
  });

  await test.step('jobs', async () => {
    await chooseFile(page, 'jobs.csv', [
      'Code;Name;Parent;Wage;Unit',
      'CA;Care Assistant;;12,60;hour',
      'SC;Senior Carer;CA;;',
    ]);
    await clickButton(page, 'Column Wage: left out');
    await page.getByRole('radio', { name: 'Pay rate' }).click();
    await expect(page.getByText('12.60 per hour')).toBeVisible();
    await clickButton(page, 'Import 2 jobs');
    await clickButton(page, 'Next: import people');
  });

  await test.step('people', async () => {
    const names = {
      jobs: ['Senior Carer', 'HCA'],
      locations: ['Elm House', 'Riverside Court', 'Oak Lodge'],
      complianceTypes: COMPLIANCE_TYPES,
    };
    await chooseFile(page, 'people.csv', generatePeopleCsv(1500, names));
    for (const name of COMPLIANCE_TYPES) {
      await clickButton(page, `Column ${name}: left out`);
      await page.getByRole('radio', { name: 'a new document' }).click();
      await expect(page.getByText(`${name} expiry`)).toBeVisible();
    }
    await page.getByRole('radio', { name: '1 April 2060' }).click();
    await clickButton(page, 'Fix HCA');
    await page.getByRole('radio', { name: 'Care Assistant' }).click();
    await clickButton(page, 'Add it as new');
    await clickButton(page, 'Import 1,500 people');
    await expect(page.getByText('1,500 people imported')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Send invitations' }),
    ).toBeVisible();
    expect(server.mail.listMessagesTo('worker1@example.test')).toEqual([]);
  });

  await test.step('export', async () => {
    await page.goto('/app/export');
    await page.getByRole('tab', { name: 'CSV' }).click();
    const download = page.waitForEvent('download');
    await clickButton(page, /^People Details/);
    const rows = parseCsv(await readFile(await (await download).path()));
    expect(rows).toHaveLength(1501);
    expect(
      rows.find((row) => row.Email === 'worker1500@example.test'),
    ).toMatchObject({
      Status: 'Active',
      Jobs: 'Care Assistant',
      Locations: 'Oak Lodge',
      'Payroll ID': '001500',
      'Enhanced DBS expiry': '2060-04-12',
    });
  });
});

test('a worker makes a calendar link that works without signing in', async ({
  page,
  server,
  request,
}) => {
  const agency = await createAgency(server);
  await openApp(page, await agency.addMember(), '/app/calendar');
  await clickButton(page, 'Make my link');
  const link = await page.getByText(/shifts\.ics$/).innerText();
  const response = await request.get(new URL(link).pathname);
  expect(await response.text()).toContain('X-WR-CALNAME:Harbour Care shifts');
});
