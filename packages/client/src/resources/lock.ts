import {
  type GuestPin,
  type GuestPinRequest,
  guestPinSchema,
  type LockAccess,
  type LockActivity,
  lockAccessSchema,
  lockActivitySchema,
} from '@casita/contracts';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { restartQueries } from '../cache-updates';
import { useClient } from '../client-provider';
import { getErrorCode, type HttpClient, RequestError } from '../http-client';
import { queryKeys } from '../query-keys';
import { type PagedList, type Resource, usePagedList, useResource } from './resource';

// No hook in this file returns a PIN or key, so neither enters the query or mutation cache.
const guestPinSummarySchema = guestPinSchema.omit({ pin: true });
export type GuestPinSummary = Omit<GuestPin, 'pin'>;

/** Returns null when the resident has no access to the lock. */
export async function fetchLockAccess(
  http: HttpClient,
  lockId: string,
): Promise<LockAccess | null> {
  try {
    return await http.fetchJson(lockAccessSchema, 'GET', `/lock/${lockId}/access`);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

export async function fetchGuestPinDigits(
  http: HttpClient,
  lockId: string,
  guestPinId: string,
): Promise<string> {
  const guestPins = await http.fetchJson(
    guestPinSchema.array(),
    'GET',
    `/lock/${lockId}/guest-pins`,
  );
  const guestPin = guestPins.find(({ id }) => id === guestPinId);
  if (!guestPin)
    throw new RequestError('not_found', `guest PIN ${guestPinId} has expired or was revoked`);
  return guestPin.pin;
}

export function useGuestPins(lockId: string): Resource<GuestPinSummary[]> {
  return useResource([...queryKeys.guestPins, lockId], (http) =>
    http.fetchJson(guestPinSummarySchema.array(), 'GET', `/lock/${lockId}/guest-pins`),
  );
}

export function useCreateGuestPin(
  lockId: string,
): UseMutationResult<GuestPinSummary, Error, GuestPinRequest> {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: (request) =>
      http.fetchJson(guestPinSummarySchema, 'POST', `/lock/${lockId}/guest-pins`, request),
    onSuccess: () => restartQueries(queryClient, { queryKey: queryKeys.guestPins }),
  });
}

export function useRevokeGuestPin(lockId: string): UseMutationResult<unknown, Error, string> {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: (guestPinId) =>
      http.sendRequest('DELETE', `/lock/${lockId}/guest-pins/${guestPinId}`),
    onSuccess: () => restartQueries(queryClient, { queryKey: queryKeys.guestPins }),
  });
}

export function useLockActivity(lockId: string): PagedList<LockActivity> {
  return usePagedList(
    [...queryKeys.lockActivity, lockId],
    lockActivitySchema,
    `/lock/${lockId}/activity`,
  );
}
