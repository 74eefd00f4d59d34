import { expect } from '@playwright/test';
import { weekOverviewEndpoints } from '@rotaloom/core/contract/weekOverview';
import { openApp } from './appSession';
import { test } from './demoFixture';
import { DRAFT_WEEK_START } from './demoRoutes';

test("an Admin fills and publishes the demo agency's draft week", async ({
  page,
  demo,
}) => {
  const admin = await demo.signIn('admin');

  await openApp(page, admin, `/app/auto-fill?weekStart=${DRAFT_WEEK_START}`);
  await page.getByRole('button', { name: 'Preview a plan' }).click();
  await page
    .getByRole('button', { name: /^Drop / })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Put back / })).toBeVisible();
  await page.getByRole('button', { name: /^Apply \d+$/ }).click();
  await expect(
    page.getByRole('heading', { name: /^\d+ places filled$/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Publish 4 rotas' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(
    page.getByText(/^4 rotas published · \d+ people told$/).first(),
  ).toBeVisible();

  const { items } = await admin.call(weekOverviewEndpoints.list, {
    query: { weekStart: DRAFT_WEEK_START },
  });
  expect(items.map(({ status }) => status)).toEqual(Array(4).fill('published'));
  for (const { offeredCount, headcount } of items)
    expect(offeredCount / headcount).toBeGreaterThan(0.6);
});
