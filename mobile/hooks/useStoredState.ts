import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

export interface StoredState<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isLoaded: boolean;
}

/** State that persists in AsyncStorage as JSON. `value` is `defaultValue` until it has loaded. */
export function useStoredState<Value>(
  storageKey: string,
  defaultValue: Value,
): StoredState<Value> {
  const [stored, setStored] = useState<{
    storageKey: string;
    value: Value | null;
  }>();

  useEffect(() => {
    let isCurrent = true;
    void AsyncStorage.getItem(storageKey).then((json) => {
      if (!isCurrent) return;
      const loaded = { storageKey, value: JSON.parse(json ?? 'null') };
      setStored((current) =>
        current?.storageKey === storageKey ? current : loaded,
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [storageKey]);

  const setValue = useCallback(
    (value: Value) => {
      setStored({ storageKey, value });
      void AsyncStorage.setItem(storageKey, JSON.stringify(value));
    },
    [storageKey],
  );

  const isLoaded = stored?.storageKey === storageKey;
  return {
    value: isLoaded ? (stored.value ?? defaultValue) : defaultValue,
    setValue,
    isLoaded,
  };
}
