import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

export interface StoredSession {
  token: string;
  userId: string;
  email: string;
}

const SESSION_KEY = 'rotaloom.session';
const UNREVOKED_TOKENS_KEY = 'rotaloom.unrevokedTokens';
// Keeps tokens out of iOS backups, which can be restored to another device.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** An unreadable session, such as one encrypted with a lost keystore key, counts as signed out. */
export async function loadSession(): Promise<StoredSession | null> {
  try {
    const json =
      Platform.OS === 'web'
        ? (sessionStorage.getItem(SESSION_KEY) ??
          localStorage.getItem(SESSION_KEY))
        : await SecureStore.getItemAsync(SESSION_KEY);
    return json ? JSON.parse(json) : null;
  } catch {
    return null;
  }
}

/** In a browser the session ends with the tab unless `isPersistent` is true. */
export async function saveSession(
  session: StoredSession,
  isPersistent: boolean,
): Promise<void> {
  const json = JSON.stringify(session);
  if (Platform.OS !== 'web')
    return SecureStore.setItemAsync(SESSION_KEY, json, SECURE_STORE_OPTIONS);
  (isPersistent ? localStorage : sessionStorage).setItem(SESSION_KEY, json);
}

export async function deleteSession(): Promise<void> {
  if (Platform.OS !== 'web') return SecureStore.deleteItemAsync(SESSION_KEY);
  sessionStorage.removeItem(SESSION_KEY);
  localStorage.removeItem(SESSION_KEY);
}

/** Calls `onEnd` with the token of a session that another browser tab ends. */
export function subscribeToSessionEnd(
  onEnd: (token: string) => void,
): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  function handleStorageEvent({ key, oldValue, newValue }: StorageEvent): void {
    if (key === SESSION_KEY && oldValue && !newValue)
      onEnd(JSON.parse(oldValue).token);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

export async function loadUnrevokedTokens(): Promise<string[]> {
  const json =
    Platform.OS === 'web'
      ? sessionStorage.getItem(UNREVOKED_TOKENS_KEY)
      : await SecureStore.getItemAsync(UNREVOKED_TOKENS_KEY).catch(() => null);
  return JSON.parse(json ?? '[]');
}

/** In a browser they last only as long as the tab, because the next user could read `localStorage`. */
export async function saveUnrevokedTokens(tokens: string[]): Promise<void> {
  const json = JSON.stringify(tokens);
  if (Platform.OS === 'web') sessionStorage.setItem(UNREVOKED_TOKENS_KEY, json);
  else
    await SecureStore.setItemAsync(
      UNREVOKED_TOKENS_KEY,
      json,
      SECURE_STORE_OPTIONS,
    );
}
