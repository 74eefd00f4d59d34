import type { AuthClient } from '@/services/authClient';
import type { StoredSession } from '@/services/sessionStore';
import { createApiError } from './fakeApiClient';

export const VALID_CODE = '01234567';

export function createSession(email: string): StoredSession {
  return { email, userId: `user:${email}`, token: `token:${email}` };
}

/** An in-memory `AuthClient` that accepts `VALID_CODE` for any address. */
export class FakeAuthClient implements AuthClient {
  readonly codeRecipients: string[] = [];
  readonly revokedTokens: string[] = [];

  async requestCode(email: string): Promise<void> {
    this.codeRecipients.push(email);
  }

  async verifyCode(email: string, code: string): Promise<StoredSession> {
    if (code !== VALID_CODE)
      throw createApiError({
        status: 400,
        code: 'code_invalid',
        detail: 'Code not valid or expired',
      });
    return createSession(email);
  }

  async signOut(token: string): Promise<void> {
    this.revokedTokens.push(token);
  }
}
