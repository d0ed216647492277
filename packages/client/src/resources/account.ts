import {
  type PreferencesRequest,
  type PushTokenRequest,
  type Resident,
  residentSchema,
  type SessionSummary,
  sessionSummarySchema,
  type Unit,
} from '@casita/contracts';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { restartQueries } from '../cache-updates';
import { useClient } from '../client-provider';
import type { HttpClient } from '../http-client';
import { queryKeys } from '../query-keys';
import type { ResidentClient } from '../resident-client';
import { fetchResident, fetchUnit } from '../snapshot';
import { type Resource, useResource } from './resource';

export function useResident(): Resource<Resident> {
  return useResource(queryKeys.resident, fetchResident);
}

export function useUnit(): Resource<Unit> {
  return useResource(queryKeys.unit, fetchUnit);
}

export async function savePreferences(
  { http, queryClient }: ResidentClient,
  request: PreferencesRequest,
): Promise<void> {
  queryClient.setQueryData(
    queryKeys.resident,
    await http.fetchJson(residentSchema, 'PUT', '/me/prefs', request),
  );
}

export function useSavePreferences(): UseMutationResult<void, Error, PreferencesRequest> {
  const client = useClient();
  return useMutation({ mutationFn: (request) => savePreferences(client, request) });
}

export async function registerPushToken(
  http: HttpClient,
  request: PushTokenRequest,
): Promise<void> {
  await http.sendRequest('PUT', '/me/push-token', request);
}

export function useSendTestAlert(): UseMutationResult<unknown, Error, void> {
  const { http } = useClient();
  return useMutation({ mutationFn: () => http.sendRequest('POST', '/me/test-alert') });
}

export function useSessions(): Resource<SessionSummary[]> {
  return useResource(queryKeys.sessions, (http) =>
    http.fetchJson(sessionSummarySchema.array(), 'GET', '/me/sessions'),
  );
}

export function useRevokeSession(): UseMutationResult<unknown, Error, string> {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: (sessionId) => http.sendRequest('DELETE', `/me/sessions/${sessionId}`),
    onSuccess: () => restartQueries(queryClient, { queryKey: queryKeys.sessions }),
  });
}
