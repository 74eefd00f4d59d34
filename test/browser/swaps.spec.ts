import { expect, type Page } from '@playwright/test';
import { createAgency, type TestMember } from '../support/agency';
import {
  createAcceptedAssignment,
  createPublishedShift,
  getAssignment,
} from '../support/scheduling';
import {
  acceptSwap,
  createAgreedSwap,
  createSwapFixture,
  listAcceptedMemberIds,
  listSwaps,
  offerSwap,
} from '../support/swaps';
import { clickButton, getVisibleText, openApp } from './appSession';
import { test } from './fixtures';

const SHIFT_CARD_NAME = /Carer · £12.00/;

async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function offerAndAcceptSwap(
  page: Page,
  initiator: TestMember,
  target: TestMember,
): Promise<void> {
  await openApp(page, initiator, '/app/shifts');
  await clickButton(page, SHIFT_CARD_NAME);
  await clickButton(page, 'Swap');
  await clickButton(page, `Offer to ${target.displayName}`);
  await expectText(page, 'Swap offered');

  await openApp(page, target, '/app/board');
  await expectText(page, `${initiator.displayName} is offering you this shift`);
  await clickButton(page, 'Accept');
  await page.getByRole('tab', { name: /My swaps/ }).click();
}

test('acceptance check 6: without approval, an accepted swap moves the shift at once', async ({
  page,
  server,
}) => {
  const { agency, initiator, target, assignment } = await createSwapFixture(
    server,
    { swapNeedsApproval: false },
  );

  await offerAndAcceptSwap(page, initiator, target);

  await expectText(page, 'You took this from Ann Reid');
  expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
    target.id,
  ]);
  expect((await getAssignment(agency, assignment))?.status).toBe('swapped_out');
  await openApp(page, initiator, '/app/shifts');
  await expectText(page, 'Swapped out');
});

test('acceptance check 7: with approval, a swap is pending until a manager approves it', async ({
  page,
  server,
}) => {
  const { agency, manager, initiator, target, assignment } =
    await createSwapFixture(server);

  await offerAndAcceptSwap(page, initiator, target);

  await expectText(page, 'Awaiting approval');
  expect(await listSwaps(initiator, 'mine')).toMatchObject([
    { status: 'pending_manager' },
  ]);
  expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
    initiator.id,
  ]);

  await openApp(page, manager, '/app/approvals');
  await clickButton(page, 'Approve');

  await expectText(page, 'No swaps to approve');
  expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
    target.id,
  ]);
});

test("a manager's reason for rejecting a swap reaches the initiator", async ({
  page,
  server,
}) => {
  const { manager, initiator, target, assignment } =
    await createSwapFixture(server);
  await createAgreedSwap(initiator, assignment, target);

  await openApp(page, manager, '/app/approvals');
  await clickButton(page, 'Reject');
  await page.getByLabel('Reason').fill('Ben needs an induction');
  await clickButton(page, 'Reject swap');
  await expectText(page, 'No swaps to approve');

  await openApp(page, initiator, '/app/board?tab=mine');
  await expectText(page, 'Ben needs an induction');
});

test('two colleagues trade shifts', async ({ page, server }) => {
  const { agency, initiator, target, assignment } = await createSwapFixture(
    server,
    { swapNeedsApproval: false },
  );
  const returnAssignment = await createAcceptedAssignment(agency, target, {
    start: '2027-01-13T09:00:00.000Z',
  });
  await offerSwap(initiator, assignment, target);

  await openApp(page, target, '/app/board?tab=mine');
  await clickButton(page, 'Propose a trade');
  await clickButton(page, /^Offer /);
  await expectText(page, 'You proposed a trade to Ann Reid');
  await openApp(page, initiator, '/app/board?tab=mine');
  await clickButton(page, 'Accept');

  await expectText(page, 'Swapped');
  expect(await listAcceptedMemberIds(agency, assignment.shift)).toEqual([
    target.id,
  ]);
  expect(await listAcceptedMemberIds(agency, returnAssignment.shift)).toEqual([
    initiator.id,
  ]);
});

test('a swap taken offline shows the error when a colleague was first', async ({
  page,
  context,
  server,
}) => {
  const { agency, initiator, target, assignment } =
    await createSwapFixture(server);
  const swap = await offerSwap(initiator, assignment);
  await openApp(page, target, '/app/board');
  await expectText(page, 'From Ann Reid');

  await context.setOffline(true);
  await clickButton(page, 'Take');
  await expectText(page, 'Take pending');
  await acceptSwap(await agency.addMember(), swap);
  await context.setOffline(false);

  await expectText(page, /Someone else took this shift first\.$/);
  await expectText(page, 'Nothing to pick up');
});

test('a shift opened for the first time offline can be posted to the board', async ({
  page,
  context,
  server,
}) => {
  const { initiator } = await createSwapFixture(server, {
    notes: 'Use the side door',
  });
  await openApp(page, initiator, '/app/shifts');
  await expectText(page, 'Accepted');

  await context.setOffline(true);
  await clickButton(page, SHIFT_CARD_NAME);
  await expectText(page, 'Use the side door');
  await clickButton(page, 'Swap');
  await clickButton(page, /Post to the board/);
  await expectText(page, 'Swap pending');
  await context.setOffline(false);

  await expectText(page, 'On the board');
});

test('a manager gives an open shift to a worker who asked for it', async ({
  page,
  server,
}) => {
  const agency = await createAgency(server);
  const worker = await agency.addMember({ displayName: 'Ann Reid' });
  const shift = await createPublishedShift(agency, {
    open: 'manager_picks',
  });

  await openApp(page, worker, '/app/board');
  await clickButton(page, 'Ask for this shift');
  await expectText(page, 'Requested');
  await openApp(page, agency.admin, '/app/approvals?tab=requests');
  await clickButton(page, 'Give shift to Ann Reid');

  await expectText(page, 'No shift requests');
  expect(await listAcceptedMemberIds(agency, shift)).toEqual([worker.id]);
});
