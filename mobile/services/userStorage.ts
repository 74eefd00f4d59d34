import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueuedAction } from './actionQueue';

const STORAGE_KINDS = ['cache', 'queue', 'preference'] as const;
type StorageKind = (typeof STORAGE_KINDS)[number];

/** `scope` starts with the user id. A shorter scope gives a prefix of the longer one's key. */
export function getStorageKey(kind: StorageKind, ...scope: string[]): string {
  return ['rotaloom', kind, ...scope, ''].join('/');
}

async function deleteStoredValues(
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function isInScope(key: string, ...scope: string[]): boolean {
  return STORAGE_KINDS.some((kind) =>
    key.startsWith(getStorageKey(kind, ...scope)),
  );
}

export function deleteCaches(): Promise<void> {
  return deleteStoredValues((key) => key.startsWith(getStorageKey('cache')));
}

export function deleteUserData(userId: string): Promise<void> {
  return deleteStoredValues((key) => isInScope(key, userId));
}

export function deleteQueuesExcept(
  userId: string,
  organisationIds: readonly string[],
): Promise<void> {
  return deleteStoredValues(
    (key) =>
      key.startsWith(getStorageKey('queue', userId)) &&
      !organisationIds.some((organisationId) =>
        isInScope(key, userId, organisationId),
      ),
  );
}

/** Counts across all of the user's organisations. */
export async function countUnsentActions(userId: string): Promise<number> {
  const keys = await AsyncStorage.getAllKeys();
  const queues = await Promise.all(
    keys
      .filter((key) => key.startsWith(getStorageKey('queue', userId)))
      .map((key) => AsyncStorage.getItem(key)),
  );
  return queues
    .flatMap((json): QueuedAction[] => JSON.parse(json ?? '[]'))
    .filter(({ status }) => status !== 'rejected').length;
}
