import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { autoFillEndpoints } from '@rotaloom/core/contract/autoFills';
import { createUser } from '../support/agency';
import { openApp } from './appSession';
import { test } from './demoFixture';
import { DRAFT_WEEK_START, resolveDemoPath } from './demoRoutes';
import { SCREEN_PATHS } from './screenPaths';

// Pairing each scheme with one layout covers both of each in half the scans.
const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 1440, height: 900 } },
  { colorScheme: 'dark', viewport: { width: 360, height: 760 } },
] as const;

/** Between them, these use every kind of field and modal in the kit. */
const SHEETS = [
  { path: 'rota', trigger: 'Rota actions' },
  { path: 'week', trigger: 'choose a week' },
  { path: 'cover', trigger: /^Assign/ },
  { path: 'templates/:templateId', trigger: 'Add shift' },
  { path: 'time-off/team', trigger: 'Record time off' },
  { path: 'people/:memberId', trigger: /^Edit/ },
  { path: 'approvals?tab=swaps', trigger: 'Reject' },
  { path: 'jobs', trigger: 'Add job' },
  { path: 'settings/organisation', trigger: 'Time zone' },
];

/** A picker above a sheet, and a confirmation above a sheet. */
const STACKED_SHEETS = [
  { path: 'locations', trigger: 'Add location', innerTrigger: /^Time zone/ },
  {
    path: 'compliance-types',
    trigger: /^Food hygiene/,
    innerTrigger: /^Delete/,
  },
];

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
}

/** Navigates through the history, because reloading the app for every screen is slow. */
async function showScreen(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/app/${path}`);
  await waitUntilLoaded(page);
  await expect(
    page.getByRole('heading', { name: /^(Not available|Couldn’t load this)$/ }),
  ).toHaveCount(0);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each scan, to support frames. The app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const display of DISPLAYS) {
  test.describe(`axe, ${display.colorScheme} at ${display.viewport.width} points,`, () => {
    test.use({ ...display, contextOptions: { reducedMotion: 'reduce' } });

    test.beforeAll(async ({ demo }) => {
      const admin = await demo.signIn('admin');
      await admin.call(autoFillEndpoints.create, {
        body: { weekStart: DRAFT_WEEK_START },
      });
    });

    for (const login of ['admin', 'worker'] as const) {
      test(`finds nothing serious on the ${login}'s screens`, async ({
        page,
        demo,
      }) => {
        test.slow();
        await openApp(page, await demo.signIn(login));
        await waitUntilLoaded(page);
        for (const path of SCREEN_PATHS[login]) {
          await showScreen(page, await resolveDemoPath(demo.services.db, path));
          expect
            .soft(await listSeriousViolations(page), `/app/${path}`)
            .toEqual([]);
        }
      });
    }

    test('finds nothing serious in sheets and dialogs', async ({
      page,
      demo,
    }) => {
      await openApp(page, await demo.signIn('admin'));
      await waitUntilLoaded(page);
      for (const { path, trigger } of SHEETS) {
        await showScreen(page, await resolveDemoPath(demo.services.db, path));
        await page.getByRole('button', { name: trigger }).first().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await waitUntilLoaded(page);
        expect
          .soft(await listSeriousViolations(page), `/app/${path}`)
          .toEqual([]);
      }
    });

    test('finds nothing serious in stacked sheets', async ({ page, demo }) => {
      await openApp(page, await demo.signIn('admin'));
      await waitUntilLoaded(page);
      for (const { path, trigger, innerTrigger } of STACKED_SHEETS) {
        await showScreen(page, path);
        await page.getByRole('button', { name: trigger }).first().click();
        await page
          .getByRole('dialog')
          .getByRole('button', { name: innerTrigger })
          .click();
        await expect(page.locator('[aria-modal][aria-hidden]')).toHaveCount(1);
        await expect(page.getByRole('dialog')).toBeVisible();
        expect
          .soft(await listSeriousViolations(page), `/app/${path}`)
          .toEqual([]);
      }
    });

    test('finds nothing serious on Sign-in', async ({ page }) => {
      await page.goto('/app');
      await expect(page.getByLabel('E-mail address')).toBeVisible();
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('finds nothing serious for a user with no organisation', async ({
      page,
      demo,
    }) => {
      await openApp(page, await createUser(demo));
      await expect(
        page.getByRole('button', { name: 'Create organisation' }),
      ).toBeVisible();
      expect(await listSeriousViolations(page)).toEqual([]);
    });
  });
}
