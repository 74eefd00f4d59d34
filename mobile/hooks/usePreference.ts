import { useSession } from '@/contexts/AuthContext';
import { useMembership } from '@/contexts/MembershipContext';
import { getStorageKey } from '@/services/userStorage';
import { useStoredState, type StoredState } from './useStoredState';

/** State kept on this device for the current user and organisation, until sign-out. */
export function usePreference<Value>(
  name: string,
  defaultValue: Value,
): StoredState<Value> {
  return useStoredState(
    getStorageKey('preference', useSession().userId, useMembership().id, name),
    defaultValue,
  );
}
