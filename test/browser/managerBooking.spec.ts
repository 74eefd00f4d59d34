import { expect } from '@playwright/test';
import { createAgency } from '../support/agency';
import { inviteMember } from '../support/people';
import {
  assignMember,
  createAcceptedAssignment,
  createOfferedAssignment,
  DEFAULT_WEEK_START,
  getAssignment,
} from '../support/scheduling';
import { clickButton, openApp } from './appSession';
import { test } from './fixtures';

test('Accept for workers preselects only those who do not use the app', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const { admin, jobId, locationId } = agency;
  const { shift } = await createOfferedAssignment(
    agency,
    await agency.addMember(),
    { headcount: 2 },
  );
  const member = await inviteMember(agency, {
    jobIds: [jobId],
    locationIds: [locationId],
  });
  await admin.post('/members/activate', { memberIds: [member.id] });
  const offer = await assignMember(agency, shift, member);
  await openApp(page, admin, `/app/rota?weekStart=${DEFAULT_WEEK_START}`);
  await expect(page.getByText('Places filled')).toBeVisible();

  await clickButton(page, 'Rota actions');
  await clickButton(page, /^Accept for workers/);
  await clickButton(page, 'Accept 1 shift');

  await expect(page.getByText('1 shift accepted')).toBeVisible();
  expect((await getAssignment(agency, offer))?.status).toBe('accepted');
});

test("a manager records a week's unanswered offers as worked", async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const offer = await createOfferedAssignment(
    agency,
    await agency.addMember(),
    {
      start: '2027-01-05T09:00:00.000Z',
    },
  );
  await openApp(page, agency.admin, '/app/timesheets?weekStart=2027-01-04');

  await clickButton(page, 'Check who worked');
  await clickButton(page, 'Record all as worked');
  await page.getByLabel('Reason').fill('Signed in on paper');
  await clickButton(page, 'Record');

  await expect(page.getByText('1 timesheet added')).toBeVisible();
  expect((await getAssignment(agency, offer))?.status).toBe('accepted');
});

test('a manager takes a worker off the shifts of a job that they lost', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const assignment = await createAcceptedAssignment(agency, worker);
  await agency.admin.patch(`/members/${worker.id}`, { jobIds: [] });
  await openApp(page, agency.admin, `/app/people/${worker.id}`);

  await clickButton(page, 'Take off 1 shift');
  await clickButton(page, 'Take off');

  await expect(page.getByText('Taken off 1 shift')).toBeVisible();
  expect((await getAssignment(agency, assignment))?.status).toBe('cancelled');
});
