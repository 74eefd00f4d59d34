import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createOfflineCache } from '@/services/offlineCache';
import { createQueryClient } from '@/services/queryClient';
import { useSession } from './AuthContext';

function RestoreGuard({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

/** Each session has its own client, so a late response never reaches the next user. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { userId } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [offlineCache] = useState(() =>
    createOfflineCache(userId, queryClient),
  );

  useEffect(() => {
    offlineCache.setWritable(true);
    return () => {
      offlineCache.setWritable(false);
      queryClient.clear();
    };
  }, [offlineCache, queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={offlineCache.persistOptions}
    >
      <RestoreGuard>{children}</RestoreGuard>
    </PersistQueryClientProvider>
  );
}
