import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

export interface StoredSession {
  token: string;
  userId: string;
  email: string;
}

const SESSION_KEY = 'rotaloom.session';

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
  if (Platform.OS !== 'web') return SecureStore.setItemAsync(SESSION_KEY, json);
  (isPersistent ? localStorage : sessionStorage).setItem(SESSION_KEY, json);
}

export async function deleteSession(): Promise<void> {
  if (Platform.OS !== 'web') return SecureStore.deleteItemAsync(SESSION_KEY);
  sessionStorage.removeItem(SESSION_KEY);
  localStorage.removeItem(SESSION_KEY);
}
