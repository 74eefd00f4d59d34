import { hasErrorStatus } from './apiErrors';
import type { AuthClient } from './authClient';
import { runWithLock } from './lock';
import { loadUnrevokedTokens, saveUnrevokedTokens } from './sessionStore';

/** Ends the server session of `newToken`, and of each earlier sign-out that did not reach the server. */
export function revokeTokens(
  authClient: AuthClient,
  newToken?: string,
): Promise<void> {
  return runWithLock('rotaloom/revocation', async () => {
    const tokens = new Set(await loadUnrevokedTokens());
    if (newToken) await saveUnrevokedTokens([...tokens.add(newToken)]);
    for (const token of [...tokens]) {
      try {
        await authClient.signOut(token);
      } catch (error) {
        // A 401 means that the session has already ended.
        if (!hasErrorStatus(error, 401)) return;
      }
      tokens.delete(token);
      await saveUnrevokedTokens([...tokens]);
    }
  });
}
