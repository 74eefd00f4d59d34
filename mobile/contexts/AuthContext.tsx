import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { deleteCachedFiles } from '@/services/fileTransfer';
import {
  deleteSession,
  loadSession,
  saveSession,
  subscribeToSessionEnd,
  type StoredSession,
} from '@/services/sessionStore';
import { revokeTokens } from '@/services/tokenRevocation';
import { deleteCaches, deleteUserData } from '@/services/userStorage';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type AuthState =
  | { status: 'loading' | 'anonymous' | 'expired' }
  | { status: 'signedIn'; session: StoredSession }
  | { status: 'signedOut'; userId: string };

interface Auth {
  session: StoredSession | null;
  hasSessionExpired: boolean;
  signIn: (email: string, code: string, isPersistent: boolean) => Promise<void>;
  /** Ends the session and deletes the user's cache and queue from this device. */
  signOut: () => void;
  /** Handles a 401 for `token`. The queue is kept for the user's next sign-in. */
  expireSession: (token: string) => void;
}

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const { auth: authClient } = useServices();
  const [state, setState] = useState<AuthState>({ status: 'loading' });

  useEffect(() => {
    void loadSession().then((session) =>
      setState(
        session ? { status: 'signedIn', session } : { status: 'anonymous' },
      ),
    );
  }, []);

  // This runs after the signed-in tree has unmounted, so nothing writes the data back.
  useEffect(() => {
    if (state.status === 'loading' || state.status === 'signedIn') return;
    if (state.status !== 'anonymous') void deleteSession();
    if (state.status === 'signedOut') void deleteUserData(state.userId);
    void deleteCaches();
    deleteCachedFiles();
  }, [state]);

  const expireSession = useCallback((token: string) => {
    // A late 401 for an earlier session must not end the current one.
    setState((current) =>
      current.status === 'signedIn' && current.session.token === token
        ? { status: 'expired' }
        : current,
    );
  }, []);

  useEffect(() => subscribeToSessionEnd(expireSession), [expireSession]);

  // Completes sign-outs that were made offline.
  useEffect(() => {
    function revokeIfActive(isActive: boolean): void {
      if (isActive) void revokeTokens(authClient);
    }
    void revokeTokens(authClient);
    const unsubscribeFromOnline = onlineManager.subscribe(revokeIfActive);
    const unsubscribeFromFocus = focusManager.subscribe(revokeIfActive);
    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
    };
  }, [authClient]);

  const auth = useMemo<Auth>(() => {
    const session = state.status === 'signedIn' ? state.session : null;
    return {
      session,
      hasSessionExpired: state.status === 'expired',
      expireSession,
      async signIn(email, code, isPersistent) {
        const newSession = {
          ...(await authClient.verifyCode(email, code)),
          email,
        };
        await saveSession(newSession, isPersistent);
        setState({ status: 'signedIn', session: newSession });
      },
      signOut() {
        if (!session) return;
        void revokeTokens(authClient, session.token);
        setState({ status: 'signedOut', userId: session.userId });
      },
    };
  }, [state, authClient, expireSession]);

  return state.status === 'loading' ? null : (
    <AuthContext value={auth}>{children}</AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export function useSession(): StoredSession {
  const { session } = useAuth();
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}
