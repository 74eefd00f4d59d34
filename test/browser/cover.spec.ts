import { expect } from '@playwright/test';
import { createAgency } from '../support/agency';
import { getMember } from '../support/people';
import { createAcceptedAssignment, getAssignment } from '../support/scheduling';
import { listAcceptedMemberIds } from '../support/swaps';
import { openApp } from './appSession';
import { test } from './fixtures';

test('a dropout shows live on Home, one tap posts it, and a colleague covers it', async ({
  openDevice,
  page: managerPage,
  server,
}) => {
  const agency = await createAgency(server);
  const manager = await agency.addMember({ role: 'manager', jobIds: [] });
  const assignee = await agency.addMember({ displayName: 'Ann Reid' });
  const replacement = await agency.addMember({ displayName: 'Bo Costa' });
  const assignment = await createAcceptedAssignment(agency, assignee, {
    start: '2027-01-08T16:00:00.000Z',
  });
  await openApp(managerPage, manager);
  await expect(managerPage.getByText('No cover needed')).toBeVisible();
  const assigneePage = await openDevice();
  await openApp(assigneePage, assignee, `/app/shifts/${assignment.shiftId}`);
  const replacementPage = await openDevice();
  await openApp(replacementPage, replacement, '/app/board');

  await assigneePage.getByRole('button', { name: 'Can’t make it' }).click();
  await assigneePage.getByLabel('Reason').fill('Unwell');
  await assigneePage.getByRole('button', { name: 'Give up shift' }).click();
  await expect(managerPage.getByTestId('cover-shift')).toContainText(
    'Dropped out: Unwell',
  );

  await managerPage.getByRole('button', { name: 'Post to board' }).click();
  await expect(managerPage.getByTestId('cover-shift')).toContainText(
    'On the board, first come',
  );
  await replacementPage
    .getByRole('button', { name: 'Take', exact: true })
    .click();

  await expect(managerPage.getByText('No cover needed')).toBeVisible();
  await expect(managerPage.getByText(/^Bo Costa/).first()).toBeVisible();
  expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
    replacement.id,
  ]);
});

test('approving time off shows the conflicting shift and releases it', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const assignment = await createAcceptedAssignment(agency, worker);

  await openApp(page, worker, '/app/time-off');
  await page.getByRole('button', { name: 'Ask for time off' }).click();
  await page.getByLabel('First day').fill('2027-01-12');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByTestId('time-off')).toContainText('Waiting');

  await openApp(page, agency.admin);
  await page.getByRole('button', { name: '1 To approve' }).click();
  await expect(page.getByTestId('time-off')).toContainText(
    'Approving frees 1 shift',
  );
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('No time off to approve')).toBeVisible();
  expect(await getAssignment(agency, assignment)).toMatchObject({
    status: 'cancelled',
  });
});

test('a worker sets the same unavailable time on two weekdays', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();

  await openApp(page, worker, '/app/availability');
  await page.getByRole('button', { name: /Monday/ }).click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByLabel('Until').fill('15:00');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Not 09:00–15:00')).toHaveCount(2);
  expect((await getMember(agency, worker)).unavailable).toEqual([
    { weekday: 1, start: '09:00', end: '15:00' },
    { weekday: 3, start: '09:00', end: '15:00' },
  ]);
});
