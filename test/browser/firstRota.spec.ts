import { expect, type Page } from '@playwright/test';
import { generateEmail } from '../support/agency';
import { getVisibleText } from './appSession';
import { signIn, test } from './fixtures';

async function createOrganisation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await page.getByLabel('Organisation name').fill('Harbour Care');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('London');
  await page.getByRole('radio', { name: 'London' }).click();
  await page.getByLabel('Your name').fill('Helen Marsh');
  await page.getByRole('button', { name: 'Create organisation' }).click();
}

async function checkOption(
  page: Page,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByRole('button', { name: fieldLabel }).click();
  await page.getByRole('checkbox', { name: optionLabel }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance check 1: a new user who creates an organisation is its Admin, with 0 of 3 steps done', async ({
  page,
  server,
}) => {
  await signIn(page, server, generateEmail());

  await createOrganisation(page);

  await expect(
    page.getByText('You are an Admin of Harbour Care'),
  ).toBeVisible();
  await expect(getVisibleText(page, '0 of 3 steps done')).toBeVisible();
});

test('a new agency goes from first sign-in to an accepted shift', async ({
  page,
  openDevice,
  server,
}) => {
  const workerEmail = generateEmail();
  const workerPage = await openDevice();

  await test.step('sign in and create the organisation', async () => {
    await signIn(page, server, generateEmail());
    await createOrganisation(page);
  });

  await test.step('add a location', async () => {
    await page.getByRole('button', { name: 'Add a location' }).click();
    await page.getByRole('button', { name: 'Add your first location' }).click();
    await page.getByLabel('Name').fill('Elm House');
    await page.getByLabel('Address').fill('14 Elm Grove, Bristol');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('0 active workers')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('add a job', async () => {
    await page.getByRole('button', { name: 'Add a job' }).click();
    await page.getByRole('button', { name: 'Add your first job' }).click();
    await page.getByLabel('Name').fill('Carer');
    await page.getByLabel('Code').fill('CARER');
    await page.getByLabel('Pay rate').fill('12');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(getVisibleText(page, '£12.00/h')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('invite a worker', async () => {
    await page.getByRole('button', { name: 'Invite people' }).click();
    await page.getByLabel('E-mail address').fill(workerEmail);
    await page.getByLabel('Name').fill('Amara Okafor');
    await checkOption(page, 'Qualified jobs', 'Carer');
    await checkOption(page, 'Home locations', 'Elm House');
    await page.getByRole('button', { name: 'Send invitation' }).click();
    await expect(getVisibleText(page, '3 of 3 steps done')).toBeVisible();
  });

  await test.step('join as the worker', async () => {
    await expect
      .poll(() => server.mail.listMessagesTo(workerEmail))
      .toMatchObject([{ subject: 'Join Harbour Care on Rotaloom' }]);
    await signIn(workerPage, server, workerEmail);
    await workerPage.getByRole('button', { name: 'Join Harbour Care' }).click();
    await workerPage.getByRole('tab', { name: 'Shifts' }).click();
  });

  await test.step("build next week's rota", async () => {
    await page.getByRole('button', { name: 'Build a rota' }).click();
    await page.getByRole('button', { name: 'Next week' }).click();
    await page
      .getByRole('button', { name: 'Add a shift: Carer, Monday' })
      .click();
    await page.getByLabel('Start', { exact: true }).fill('09:00');
    await page.getByLabel('End', { exact: true }).fill('17:00');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Add shift' })
      .click();
  });

  await test.step('assign and publish', async () => {
    await page.getByRole('button', { name: '1 open' }).click();
    await page.getByRole('button', { name: 'Assign Amara Okafor' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Publish to 1' }).click();
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(page.getByText('1/1 offered')).toBeVisible();
  });

  await test.step('accept as the worker', async () => {
    await workerPage.getByRole('button', { name: /^Accept/ }).click();
    await expect(getVisibleText(workerPage, 'Accepted')).toBeVisible();
    await expect(page.getByText('1/1 accepted')).toBeVisible();
  });
});
