import { expect, type Locator, type Page } from '@playwright/test';
import { createAgency, generateEmail, type Agency } from '../support/agency';
import { createOfferedAssignment, createShift } from '../support/scheduling';
import { createAgreedSwap, createSwapFixture } from '../support/swaps';
import { getVisibleText, openApp } from './appSession';
import { test } from './fixtures';

const MAX_TAB_PRESSES = 60;

test.use({ viewport: { width: 1440, height: 900 } });

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function containsFocus(locator: Locator): Promise<boolean> {
  return locator.evaluate((element) =>
    element.contains(document.activeElement),
  );
}

async function focusWithTab(target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (
    let count = 0;
    count < MAX_TAB_PRESSES && !(await containsFocus(target));
    count++
  )
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
}

/** Reaches `target` with Tab, requires a visible focus ring on it, and presses Enter. */
async function activateControl(target: Locator): Promise<void> {
  await focusWithTab(target);
  await expect(target).toHaveCSS('outline', 'rgb(29, 78, 216) solid 2px');
  await target.page().keyboard.press('Enter');
}

async function typeText(field: Locator, text: string): Promise<void> {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
}

async function openNextWeeksShift(page: Page, agency: Agency): Promise<void> {
  await openApp(page, agency.admin);
  await activateControl(page.getByRole('tab', { name: 'Rota' }));
  await activateControl(getButton(page, 'Next week'));
  await activateControl(getButton(page, /1 open/));
}

test.describe('with the keyboard alone,', () => {
  test('a user signs in', async ({ page, server }) => {
    const email = generateEmail();
    const codeField = page.getByLabel('Code', { exact: true });
    await page.goto('/app');

    await typeText(page.getByLabel('E-mail address'), `${email}\n`);
    await expect(codeField).toBeVisible();
    await typeText(codeField, `${server.mail.findSignInCode(email)}\n`);

    await expect(getButton(page, 'Create organisation')).toBeVisible();
  });

  test('a manager assigns and publishes a shift, and the worker accepts it', async ({
    page,
    server,
  }) => {
    const agency = await createAgency(server);
    const worker = await agency.addMember({ displayName: 'Ann Reid' });
    await createShift(agency);

    await openNextWeeksShift(page, agency);
    for (const name of ['Assign Ann Reid', 'Done', 'Publish to 1', 'Publish'])
      await activateControl(getButton(page, name));
    await expect(getButton(page, /1\/1 offered/)).toBeVisible();
    await openApp(page, worker);
    await activateControl(getButton(page, /^Accept/));

    await expect(getVisibleText(page, 'Accepted')).toBeVisible();
  });

  test('a worker offers a shift to a colleague', async ({ page, server }) => {
    const { initiator, target } = await createSwapFixture(server);
    await openApp(page, initiator);

    await activateControl(page.getByRole('tab', { name: 'Shifts' }));
    for (const name of [
      /Carer · £12.00/,
      'Swap',
      `Offer to ${target.displayName}`,
    ])
      await activateControl(getButton(page, name));

    await expect(getButton(page, 'Cancel swap')).toBeVisible();
  });

  test('a manager rejects a swap with a reason', async ({ page, server }) => {
    const { manager, initiator, target, assignment } =
      await createSwapFixture(server);
    await createAgreedSwap(initiator, assignment, target);
    await openApp(page, manager);

    await activateControl(page.getByRole('tab', { name: 'Approvals' }));
    await activateControl(getButton(page, 'Reject'));
    await typeText(page.getByLabel('Reason'), 'Ben needs an induction');
    await activateControl(getButton(page, 'Reject swap'));

    await expect(getVisibleText(page, 'No swaps to approve')).toBeVisible();
  });

  test('an Admin invites a worker, choosing a job from a picker', async ({
    page,
    server,
  }) => {
    const { admin } = await createAgency(server);
    await openApp(page, admin, '/app/people');

    await activateControl(getButton(page, /^Invite/));
    await typeText(page.getByLabel('E-mail address'), 'ann@example.test');
    await typeText(page.getByLabel('Name'), 'Ann Reid');
    await activateControl(getButton(page, /^Qualified jobs/));
    await activateControl(page.getByRole('checkbox', { name: 'Carer' }));
    await activateControl(getButton(page, /^Done/));
    await activateControl(getButton(page, 'Send invitation'));

    await expect(getButton(page, /Ann Reid/)).toContainText('Carer');
  });
});

test.describe('a modal sheet', () => {
  test.beforeEach(async ({ page, server }) => {
    const { admin } = await createAgency(server);
    await openApp(page, admin, '/app/locations');
    await activateControl(getButton(page, 'Add location'));
    await expect(getButton(page, 'Close')).toBeFocused();
  });

  test('wraps Tab from its last control to its first', async ({ page }) => {
    await focusWithTab(getButton(page, 'Save'));
    await page.keyboard.press('Tab');
    await expect(getButton(page, 'Close')).toBeFocused();
  });

  test('wraps Shift+Tab from its first control to its last', async ({
    page,
  }) => {
    await page.keyboard.press('Shift+Tab');
    await expect(getButton(page, 'Save')).toBeFocused();
  });

  test('returns the focus to its trigger on closing', async ({ page }) => {
    await activateControl(getButton(page, 'Cancel'));
    await expect(getButton(page, 'Add location')).toBeFocused();
  });

  test("separates the focus ring from its blue button's fill", async ({
    page,
  }) => {
    await focusWithTab(getButton(page, 'Save'));
    await expect(getButton(page, 'Save')).toHaveCSS(
      'box-shadow',
      'rgb(255, 255, 255) 0px 0px 0px 4px inset',
    );
  });
});

test('a screen that scrolls but has no control is a tab stop', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const { shiftId } = await createOfferedAssignment(agency, worker, {
    notes: 'Use the side door.\n'.repeat(60),
  });
  await openApp(page, worker, `/app/shifts/${shiftId}`);
  await focusWithTab(
    page.locator('[tabindex="0"]', { hasText: 'Use the side door.' }),
  );
});

test.describe('the panel beside the rota', () => {
  test.beforeEach(async ({ page, server }) => {
    const agency = await createAgency(server);
    await createShift(agency);
    await openNextWeeksShift(page, agency);
  });

  test('takes the focus on opening', async ({ page }) => {
    await expect(page.getByRole('dialog')).toBeFocused();
  });

  test('closes on Escape and returns the focus to the shift', async ({
    page,
  }) => {
    await focusWithTab(page.getByRole('searchbox'));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, /1 open/)).toBeFocused();
  });

  test('stays open when Escape closes a sheet above it', async ({ page }) => {
    await activateControl(page.getByRole('tab', { name: 'Details' }));
    await activateControl(getButton(page, 'Edit'));
    await expect(
      page.getByRole('dialog', { name: 'Edit shift' }),
    ).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Edit')).toBeFocused();
  });
});
