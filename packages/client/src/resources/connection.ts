import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useClient } from '../client-provider';
import { queryKeys } from '../query-keys';
import type { ConnectionStatus } from '../realtime-connection';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useClient().connection.statusStore);
}

/** The last time, in epoch milliseconds, at which the cache was known to be current. */
export function useLastSyncedAt(): number | undefined {
  return useQuery<number>({ queryKey: queryKeys.lastSyncedAt, queryFn: skipToken }).data;
}
