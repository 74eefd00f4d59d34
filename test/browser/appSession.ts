import type { Locator, Page } from '@playwright/test';
import {
  createAgency,
  type ServerHandle,
  type TestUser,
} from '../support/agency';
import { createOfferedAssignment } from '../support/scheduling';

/** Opens `path` in `user`'s organisation, skipping the sign-in screens. */
export async function openApp(
  page: Page,
  {
    credentials: { token, organisationId },
    userId,
    email,
  }: Pick<TestUser, 'credentials' | 'userId' | 'email'>,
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

/** Covered screens stay in the page, hidden, so `getByText` alone can match them too. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens My shifts as the worker of a new agency, who has one offer. */
export async function openOffer(page: Page, server: ServerHandle) {
  const agency = await createAgency(server);
  const worker = await agency.addMember();
  const offer = await createOfferedAssignment(agency, worker);
  await openApp(page, worker, '/app/shifts');
  return { agency, worker, offer };
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
