import type { Page } from '@playwright/test';
import type { TestUser } from '../support/agency';

/** Opens `path` in `user`'s organisation, skipping the sign-in screens. */
export async function openApp(
  page: Page,
  { credentials: { token, organisationId }, userId, email }: TestUser,
  path = '/app',
): Promise<void> {
  // Storage can be written only from a page of the server's origin.
  await page.goto('/health');
  await page.evaluate(
    (entries) => {
      for (const [key, value] of Object.entries(entries))
        localStorage.setItem(key, JSON.stringify(value));
    },
    {
      'rotaloom.session': { token, userId, email },
      [`rotaloom/preference/${userId}/organisationId/`]: organisationId ?? null,
    },
  );
  await page.goto(path);
}
